import type {Page} from 'playwright-core';

import {LANGUAGES} from '@gilnoon/domain';

import type {LaunchOptions} from '../../dev/preview/phone/PreviewHandle';
import {PHONE_SIZES} from '../../dev/preview/phoneSizes';
import {PhoneDriver} from './PhoneDriver';
import type {ScreenState} from './ScreenState';
import {type Variant, formatVariant, hasVariant} from './variants';

/** Resolves when the document has stopped changing. */
async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let previousMarkup;
    while (previousMarkup !== document.body.innerHTML) {
      previousMarkup = document.body.innerHTML;
      // A layout callback runs in a task after the frame that measured it, and renders in the next.
      for (let frameCount = 0; frameCount < 3; frameCount++) {
        await new Promise(requestAnimationFrame);
      }
    }
  });
}

async function applyVariant(
  page: Page,
  {theme, scalePercent, size}: Variant,
): Promise<void> {
  const [width, height] = size.split('x').map(Number);
  await page.setViewportSize({width, height});
  await page.evaluate(changes => window.preview.updateSettings(changes), {
    theme,
    textScale: scalePercent / 100,
  });
  await waitForStableLayout(page);
}

async function reinstallApp(
  page: Page,
  options: LaunchOptions,
): Promise<PhoneDriver> {
  await page.setViewportSize(PHONE_SIZES['390x844']);
  await page.evaluate(
    launchOptions => window.preview.reinstall(launchOptions),
    options,
  );
  const phone = new PhoneDriver(page, options.language);
  await phone.waitForLaunch();
  return phone;
}

/**
 * Shows `state` on the phone `page` in each of `variants`. Returns one line for
 * each layout finding, uncaught exception and failure to reach the state.
 */
export async function auditState(
  page: Page,
  state: ScreenState,
  variants: Variant[],
  saveScreenshot?: (variant: Variant) => Promise<void>,
): Promise<string[]> {
  const {
    conditions,
    settings,
    hasTiles,
    arrange,
    expectedFindings = [],
  } = state;
  const faults: string[] = [];
  const recordException = (error: Error): number =>
    faults.push(`uncaught ${error.stack}`);
  page.on('pageerror', recordException);
  for (const language of LANGUAGES) {
    const shownVariants = variants.filter(
      variant => variant.language === language && hasVariant(state, variant),
    );
    if (shownVariants.length === 0) {
      continue;
    }
    try {
      const isBaseMapDrawn = saveScreenshot !== undefined;
      await arrange(
        await reinstallApp(page, {
          language,
          conditions,
          settings,
          hasTiles,
          isBaseMapDrawn,
        }),
      );
      for (const variant of shownVariants) {
        await applyVariant(page, variant);
        await saveScreenshot?.(variant);
        const findings = await page.evaluate(() => window.auditLayout());
        faults.push(
          ...findings
            .filter(({kind}) => !expectedFindings.includes(kind))
            .map(
              ({kind, subject, detail}) =>
                `${formatVariant(variant)}: ${kind}: "${subject}" ${detail}`,
            ),
        );
      }
    } catch (error) {
      const pageText = (await page.innerText('body')).replace(/\s+/g, ' ');
      faults.push(
        `${language}: ${(error as Error).message.trim()}\nThe page shows: ${pageText}`,
      );
    }
  }
  page.off('pageerror', recordException);
  return faults;
}

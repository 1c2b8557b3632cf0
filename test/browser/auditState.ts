import type {BrowserContext, Page} from 'playwright-core';

import {LANGUAGES, type Language} from '@gilnoon/domain';

import {getPhoneUrl} from '../../dev/preview/phone/PreviewHandle';
import {PHONE_SIZES} from '../../dev/preview/phoneSizes';
import {PhoneDriver} from './PhoneDriver';
import type {ScreenState} from './ScreenState';
import {type Variant, formatVariant, hasVariant} from './variants';

/** Resolves after the first animation frame that changes nothing in the document. */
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

async function arrangeState(
  page: Page,
  {conditions, settings, hasTiles, arrange}: ScreenState,
  language: Language,
): Promise<void> {
  await page.setViewportSize(PHONE_SIZES['390x844']);
  await page.goto(getPhoneUrl({language, conditions, settings, hasTiles}));
  const phone = new PhoneDriver(page, language);
  await phone.waitForLaunch();
  await arrange(phone);
}

/**
 * Shows `state` in each of `variants` and calls `onShown` for it. Returns one line
 * for each layout finding, uncaught exception and failure to reach the state.
 */
export async function auditState(
  context: BrowserContext,
  state: ScreenState,
  variants: Variant[],
  onShown?: (page: Page, variant: Variant) => Promise<void>,
): Promise<string[]> {
  const faults: string[] = [];
  for (const language of LANGUAGES) {
    const shownVariants = variants.filter(
      variant => variant.language === language && hasVariant(state, variant),
    );
    if (shownVariants.length === 0) {
      continue;
    }
    const page = await context.newPage();
    page.on('pageerror', error =>
      faults.push(`${language}: uncaught ${error.stack}`),
    );
    try {
      await arrangeState(page, state, language);
      for (const variant of shownVariants) {
        await applyVariant(page, variant);
        await onShown?.(page, variant);
        const findings = await page.evaluate(() =>
          window.preview.auditLayout(),
        );
        faults.push(
          ...findings
            .filter(({kind}) => !state.expectedFindings?.includes(kind))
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
    await page.close();
  }
  return faults;
}

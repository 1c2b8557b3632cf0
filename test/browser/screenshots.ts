import {Command, InvalidArgumentError, Option} from 'commander';
import path from 'node:path';
import type {Page} from 'playwright-core';

import {LANGUAGES, SETTING_RANGES, THEME_NAMES} from '@gilnoon/domain';

import {UserError} from '../../server/src/UserError';
import {runCommand} from '../../server/src/runCommand';
import {listScreenStates} from './ScreenState';
import {auditState} from './auditState';
import {openPreview} from './openPreview';
import {startPreviewServer} from './startPreviewServer';
import {
  FULL_MATRIX,
  type Variant,
  type VariantMatrix,
  hasVariant,
  formatVariant,
  listVariants,
} from './variants';

interface Options extends Partial<Omit<VariantMatrix, 'scalePercent'>> {
  state?: string[];
  scale?: number[];
  all?: boolean;
  auditOnly?: boolean;
  pixelRatio: string;
  output: string;
}

const DEFAULT_MATRIX: VariantMatrix = {
  language: ['en'],
  theme: ['dark'],
  scalePercent: [100],
  size: ['390x844'],
};

function collectScale(text: string, scales: number[] = []): number[] {
  const {min, max} = SETTING_RANGES.textScale;
  const percent = Number(text);
  if (!(percent >= min * 100 && percent <= max * 100)) {
    throw new InvalidArgumentError(
      `Expected a percentage from ${min * 100} to ${max * 100}.`,
    );
  }
  return [...scales, percent];
}

function collectSize(text: string, sizes: string[] = []): string[] {
  if (!/^\d+x\d+$/.test(text)) {
    throw new InvalidArgumentError('Expected WIDTHxHEIGHT, such as 360x640.');
  }
  return [...sizes, text];
}

const command = new Command('npm run screenshots --')
  .description(
    'Renders screen states in Chromium and prints the findings of the layout audit.',
  )
  .option(
    '--state <prefix...>',
    'states whose name starts with a prefix (default: all)',
  )
  .addOption(
    new Option('--theme <name...>', 'default: dark').choices(THEME_NAMES),
  )
  .option('--scale <percent...>', 'text scale (default: 100)', collectScale)
  .addOption(
    new Option('--language <code...>', 'default: en').choices(LANGUAGES),
  )
  .option('--size <WIDTHxHEIGHT...>', 'default: 390x844', collectSize)
  .option('--all', 'default to every theme, scale, language and size')
  .option('--audit-only', 'write no images')
  .addOption(
    new Option('--pixel-ratio <ratio>', 'image pixels per point')
      .choices(['1', '2', '3'])
      .default('1'),
  )
  .option('--output <directory>', 'output directory', 'build/screenshots');

async function saveScreenshot(page: Page, imagePath: string): Promise<void> {
  await page
    .locator('[data-testid="base-map"][aria-busy="true"]:visible')
    .first()
    .waitFor({state: 'hidden'});
  await page.screenshot({path: imagePath});
}

runCommand(async () => {
  const options = command.parse().opts<Options>();
  const allStates = listScreenStates();
  const states = allStates.filter(
    ([name]) => options.state?.some(prefix => name.startsWith(prefix)) ?? true,
  );
  if (states.length === 0) {
    throw new UserError(
      `--state matches none of: ${allStates.map(([name]) => name).join(', ')}`,
    );
  }
  const defaults = options.all ? FULL_MATRIX : DEFAULT_MATRIX;
  const variants = listVariants({
    ...defaults,
    ...options,
    scalePercent: options.scale ?? defaults.scalePercent,
  });

  const server = await startPreviewServer();
  const preview = await openPreview(server.url, Number(options.pixelRatio));
  const page = await preview.openPhonePage();
  let shownCount = 0;
  let faultCount = 0;
  for (const [name, state] of states) {
    const saveVariant = (variant: Variant): Promise<void> =>
      saveScreenshot(
        page,
        path.join(options.output, `${name}-${formatVariant(variant)}.png`),
      );
    const faults = await auditState(
      page,
      state,
      variants,
      options.auditOnly ? undefined : saveVariant,
    );
    shownCount += variants.filter(variant => hasVariant(state, variant)).length;
    console.log([name, ...faults].join('\n  '));
    faultCount += faults.length;
  }
  await preview.close();
  server.close();

  const destination = options.auditOnly
    ? ''
    : ` Images are in ${options.output}.`;
  console.log(
    `${states.length} states, ${shownCount} variants, ${faultCount} findings.${destination}`,
  );
  process.exitCode = faultCount === 0 ? 0 : 1;
});

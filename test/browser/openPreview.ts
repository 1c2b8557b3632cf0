import type {BrowserContext, Page} from 'playwright-core';

import {getPhoneUrl} from '../../dev/preview/phone/PreviewHandle';
import {launchChromium} from './launchChromium';

const ACTION_TIMEOUT_MS = 60_000;

export interface PreviewSession {
  context: BrowserContext;
  /** Opens phone.html without the control panel, so that the phone's clock stands still. */
  openPhonePage(): Promise<Page>;
  close(): Promise<void>;
}

/** Opens Chromium on the preview that is served at `previewUrl`. */
export async function openPreview(
  previewUrl: string,
  deviceScaleFactor = 1,
): Promise<PreviewSession> {
  const browser = await launchChromium();
  const context = await browser.newContext({
    baseURL: previewUrl,
    deviceScaleFactor,
    locale: 'en-US',
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  return {
    context,
    async openPhonePage() {
      const page = await context.newPage();
      await page.goto(getPhoneUrl({language: 'en', isBaseMapDrawn: false}));
      await page.waitForFunction(() => window.preview !== undefined);
      return page;
    },
    close: () => browser.close(),
  };
}

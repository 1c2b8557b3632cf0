import type {BrowserContext, Page} from 'playwright-core';

import {getPhoneUrl} from '../../dev/preview/phone/PreviewHandle';
import {launchChromium} from './launchChromium';
import {startPreviewServer} from './startPreviewServer';

const ACTION_TIMEOUT_MS = 15_000;

export interface PreviewSession {
  context: BrowserContext;
  /** Opens phone.html without the control panel, so that the phone's clock stands still. */
  openPhonePage(): Promise<Page>;
  close(): Promise<void>;
}

/** Builds the preview and opens Chromium on it. Without `serverUrl`, the app uses the stand-in backend. */
export async function openPreview({
  serverUrl,
  deviceScaleFactor = 1,
}: {
  serverUrl?: string;
  deviceScaleFactor?: number;
} = {}): Promise<PreviewSession> {
  const browser = await launchChromium();
  const server = await startPreviewServer(serverUrl).catch(async error => {
    await browser.close();
    throw error;
  });
  const context = await browser.newContext({
    baseURL: server.url,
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
    async close() {
      await browser.close();
      server.close();
    },
  };
}

import { randomInt } from 'node:crypto';

import { expect, test as baseTest } from '@playwright/test';

import { parseServerInfo } from '../../test/harness/server';
import { type CaptureScreen, createScreenCapture } from './capture';
import { type Community, createCommunity } from './community';
import { createPhone, type Phone } from './phone';
import { LONG_TEXT, type SampleText, TYPICAL_TEXT } from './sample-text';

/** Chromium's own log of the requests that tests cause to fail. */
const EXPECTED_NETWORK_ERROR = /ERR_INTERNET_DISCONNECTED|responded with a status of (401|404|409)/;

export interface PreviewOptions {
  hasLongText: boolean;
}

interface PreviewFixtures {
  captureScreen: CaptureScreen;
  community: Community;
  phone: Phone;
  text: SampleText;
}

export const test = baseTest.extend<PreviewOptions & PreviewFixtures>({
  hasLongText: [false, { option: true }],
  text: ({ hasLongText }, provide) => provide(hasLongText ? LONG_TEXT : TYPICAL_TEXT),
  // The server limits wrong PINs per address.
  extraHTTPHeaders: ({ extraHTTPHeaders }, provide) =>
    provide({ ...extraHTTPHeaders, 'X-Forwarded-For': `10.0.${randomInt(256)}.${randomInt(256)}` }),
  community: async ({ text }, provide) =>
    provide(await createCommunity(parseServerInfo(process.env.SERVER_INFO ?? ''), text)),
  captureScreen: async ({ page, hasLongText }, provide) =>
    provide(await createScreenCapture(page, hasLongText)),

  /** Opens the preview, and fails the test on any console error. */
  phone: async ({ page, community, text }, provide) => {
    const previewUrl = process.env.PREVIEW_URL ?? '';
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      const isAssetRequest = message.location().url.startsWith(`${previewUrl}/assets`);
      const isExpected = !isAssetRequest && EXPECTED_NETWORK_ERROR.test(message.text());
      if (message.type() === 'error' && !isExpected) errors.push(message.text());
    });

    // Waits out the blocker before each action. Playwright's own retries would scroll the page.
    const touchBlocker = page.getByTestId('touch-blocker').filter({ visible: true }).first();
    await page.addLocatorHandler(touchBlocker, () => touchBlocker.waitFor({ state: 'hidden' }));

    await page.goto(previewUrl);
    await provide(createPhone(page, community, text.ownLabel));
    expect(errors).toEqual([]);
  },
});

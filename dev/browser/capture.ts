import path from 'node:path';

import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const STABLE_FRAME_COUNT = 8;

const LARGE_PHONE = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 26 },
  keyboardHeight: 336,
};
const SMALL_PHONE = {
  width: 320,
  height: 568,
  insets: { top: 20, bottom: 0 },
  keyboardHeight: 216,
};

const TYPICAL_TEXT_VARIANTS = [
  { ...LARGE_PHONE, colorScheme: 'dark', fontScale: 1 },
  { ...SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  { ...LARGE_PHONE, colorScheme: 'light', fontScale: 1 },
] as const;

const LONG_TEXT_VARIANTS = [
  { ...SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  { ...SMALL_PHONE, colorScheme: 'light', fontScale: 2 },
  { ...LARGE_PHONE, colorScheme: 'dark', fontScale: 2 },
] as const;

/** Saves the current screen in each variant. With `hasKeyboard`, the viewport ends above it. */
export type CaptureScreen = (name: string, options?: { hasKeyboard: boolean }) => Promise<void>;

/** Resolves once nothing but a spinner has moved for several frames. */
const waitForStableLayout = (page: Page): Promise<void> =>
  page.evaluate(async (requiredFrameCount) => {
    let previousLayout = '';
    let frameCount = 0;
    while (frameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const elements = [...document.querySelectorAll('div:not([role=progressbar] *)')];
      const layout = JSON.stringify(elements.map((element) => element.getBoundingClientRect()));
      frameCount = layout === previousLayout ? frameCount + 1 : 0;
      previousLayout = layout;
    }
  }, STABLE_FRAME_COUNT);

export const createScreenCapture = async (
  page: Page,
  hasLongText: boolean
): Promise<CaptureScreen> => {
  const devTools = await page.context().newCDPSession(page);

  return async (name, options) => {
    for (const variant of hasLongText ? LONG_TEXT_VARIANTS : TYPICAL_TEXT_VARIANTS) {
      const { width, height, insets, keyboardHeight, colorScheme, fontScale } = variant;
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize({
        width,
        height: options?.hasKeyboard ? height - keyboardHeight : height,
      });
      await waitForStableLayout(page);
      await page.emulateMedia({ colorScheme });
      await page.evaluate((scale) => window.preview.setFontScale(scale), fontScale);
      await waitForStableLayout(page);

      const variantName = `${width}x${height}-${colorScheme}-${fontScale * 100}${hasLongText ? '-long-text' : ''}`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`) });
    }
  };
};

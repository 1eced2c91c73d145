import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import type { PreviewOptions } from './browser/fixtures';

const findChromium = (): string =>
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig<PreviewOptions>({
  testDir: 'browser',
  outputDir: '../.cache/playwright',
  globalSetup: './browser/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    contextOptions: { reducedMotion: 'reduce' },
    timezoneId: 'Africa/Johannesburg',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  projects: [
    { name: 'typical-text' },
    { name: 'long-text', testMatch: 'screenshots/*.spec.ts', use: { hasLongText: true } },
  ],
});

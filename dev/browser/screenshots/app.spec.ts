import { test } from '../fixtures';

test.beforeEach(({ phone }) => phone.signIn());

test('unknown route', async ({ captureScreen, page, phone }) => {
  await page.goto(new URL('/unknown', page.url()).href);
  await phone.expectText("This page doesn't exist");
  await captureScreen('app-unknown-route');
});

test('lock screen', async ({ captureScreen, page }) => {
  await page.evaluate(() => window.preview.services.stores.device.setState({ isLocked: true }));
  await captureScreen('app-locked');
});

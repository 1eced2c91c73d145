import { test } from '../fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.signIn();
  await phone.pressButton('Settings');
});

test('sheets', async ({ captureScreen, page, phone }) => {
  await captureScreen('settings');

  await phone.pressButton(/Theme/);
  await captureScreen('settings-theme');
  await page.getByRole('radio', { name: 'System' }).click();

  await phone.pressButton('Sign out');
  await captureScreen('settings-sign-out');
  await phone.pressButton('Stay on duty');

  await phone.pressButton(/Guard label/);
  await page.getByRole('textbox').click();
  await captureScreen('settings-label', { hasKeyboard: true });
});

test('alarm test and drill', async ({ captureScreen, page, phone }) => {
  await page.evaluate(() => window.preview.services.stores.alarm.setState({ isTestPlaying: true }));
  await captureScreen('settings-test-playing');
  await page.evaluate(() =>
    window.preview.services.stores.alarm.setState({ isTestPlaying: false })
  );

  await phone.pressButton('Start full alarm drill');
  await captureScreen('settings-drill-pending');

  await phone.expectText('This is only a drill');
  await captureScreen('alarm-drill');

  await phone.pressButton('End drill');
  await captureScreen('settings-drill-arrived');

  await page.evaluate(() => window.preview.services.stores.drill.setState({ status: 'missed' }));
  await captureScreen('settings-drill-missed');
});

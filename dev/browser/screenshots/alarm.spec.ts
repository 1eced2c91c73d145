import { test } from '../fixtures';

test.beforeEach(({ phone }) => phone.signIn());

test('one SOS', async ({ captureScreen, community, page, phone }) => {
  await community.triggerSos();
  await phone.expectText('Silence');
  await captureScreen('alarm-sounding');

  await phone.pressButton('Silence');
  await captureScreen('alarm-silenced');

  await page.evaluate(() =>
    window.preview.services.stores.alarm.setState(({ currentAlarm }) => ({
      currentAlarm: currentAlarm && { ...currentAlarm, status: 'timedOut' },
    }))
  );
  await captureScreen('alarm-timed-out');
});

test('three queued, without a distance', async ({ captureScreen, community, phone }) => {
  await phone.setPermissions({ id: 'location', state: 'denied' });
  await Promise.all([community.triggerSos(), community.triggerSos(), community.triggerSos()]);
  await phone.expectText('1 of 3');
  await captureScreen('alarm-queued-no-distance');
});

test('a push alone', async ({ captureScreen, context, page, phone, text }) => {
  await context.setOffline(true);
  await page.evaluate(
    (personName) =>
      window.preview.platform.pushGateway.emitMessage({ sosId: 'pushed', personName }),
    text.personName
  );
  await captureScreen('alarm-name-only');

  await phone.pressButton('View');
  await captureScreen('detail-name-only');
});

test('no map key', async ({ captureScreen, community, page, phone }) => {
  await page.evaluate(() => {
    window.preview.platform.MapView = null;
  });
  await community.triggerSos();
  await phone.expectText('Silence');
  await captureScreen('alarm-no-map');

  await phone.pressButton('View');
  await captureScreen('detail-no-map');
});

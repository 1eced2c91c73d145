import { test } from '../fixtures';

test('permission gate', async ({ captureScreen, phone }) => {
  await phone.signIn();
  await phone.pressButton('Settings');
  await phone.pressButton(/Permissions/);
  await captureScreen('permissions-all-granted');

  await phone.setPermissions(
    { id: 'doNotDisturb', state: 'denied' },
    { id: 'location', state: 'denied' }
  );
  await captureScreen('permissions-two-missing');

  await phone.setPermissions(
    { id: 'doNotDisturb', state: 'alarmsBlocked' },
    { id: 'location', state: 'servicesOff' }
  );
  await captureScreen('permissions-services-off');

  await phone.setPermissions(
    { id: 'doNotDisturb', state: 'granted' },
    { id: 'location', state: 'approximate' }
  );
  await captureScreen('permissions-approximate');

  await phone.setPermissions({ id: 'location', state: 'denied' });
  await captureScreen('permissions-location-denied');

  const ids = ['notifications', 'doNotDisturb', 'fullScreenAlarm', 'battery', 'location'] as const;
  await phone.setPermissions(...ids.map((id) => ({ id, state: 'denied' as const })));
  await captureScreen('permissions-all-missing');
});

test('an iPhone build without critical alerts', async ({ captureScreen, page, phone }) => {
  await phone.signIn();
  await page.evaluate(() => {
    const { platform, services } = window.preview;
    platform.permissions.getStatuses = async () => services.stores.device.getState().permissions;
    services.stores.device.setState({
      runsInBackground: false,
      permissions: [
        { id: 'notifications', state: 'granted' },
        { id: 'criticalAlerts', state: 'unavailable' },
        { id: 'location', state: 'granted' },
      ],
    });
  });
  await captureScreen('duty-keep-open');

  await phone.pressButton('Settings');
  await phone.pressButton(/Permissions/);
  await captureScreen('permissions-critical-alerts-unavailable');
});

import { resolveSos, updateFlags } from '@/api/sos';

import { NO_POSITION } from '../community';
import { test } from '../fixtures';

test.beforeEach(({ phone }) => phone.signIn());

test('no alerts', async ({ captureScreen, context, page, phone }) => {
  await captureScreen('duty-empty');

  await page.evaluate(() =>
    window.preview.services.stores.connection.setState({ status: 'connecting' })
  );
  await captureScreen('duty-first-load');

  await context.setOffline(true);
  await phone.expectText('Offline: alerts may be delayed');
  await captureScreen('duty-offline-without-cache');
});

test('list and map', async ({ captureScreen, community, context, page, phone, text }) => {
  const cancelledSosId = await community.triggerSos({ personName: 'Sam Reid' });
  const resolvedSosId = await community.triggerSos({ personName: 'Amara Okafor' });
  await phone.dismissAlarms(2);
  await community.integration.cancelSos(cancelledSosId);
  await resolveSos(
    await community.addResponder(resolvedSosId, text.otherLabel),
    resolvedSosId,
    null
  );
  await phone.expectText('No active alerts');
  await captureScreen('duty-recent-events');

  const sosId = await community.triggerSos({
    personName: 'Peter Vos',
    locationDescription: 'Clubhouse',
    lat: -25.9991,
    lng: 28.0297,
  });
  await community.addResponder(sosId, 'Patrol 2');
  await updateFlags(await community.addResponder(sosId, 'Gate 1'), sosId, {
    medicalNeeded: true,
    policeNeeded: true,
  });
  await phone.dismissAlarms(1);
  await phone.expectText('Police');
  await phone.expectText('4 phones on duty');
  await captureScreen('duty-one-alert');

  await community.triggerSos();
  await phone.dismissAlarms(1);
  await captureScreen('duty-list');

  await page.getByRole('tab', { name: 'Map' }).click();
  await captureScreen('duty-map');

  await page.getByRole('img', { name: 'Peter Vos' }).click();
  await captureScreen('duty-map-selected-pin');

  await page.getByRole('tab', { name: 'List' }).click();
  await phone.setPermissions({ id: 'location', state: 'denied' });
  await context.setOffline(true);
  await phone.expectText('Offline: alerts may be delayed');
  await page.evaluate(
    (id) => window.preview.services.actions.setFlag(id, 'policeNeeded', false),
    sosId
  );
  await captureScreen('duty-offline-location-denied');
});

test('50 alerts', async ({ captureScreen, community, page, phone }) => {
  for (let index = 1; index < 50; index += 1) {
    await community.triggerSos({
      personName: `Resident ${index}`,
      lat: -25.9962 + Math.sin(index) * index * 0.0002,
      lng: 28.0305 + Math.cos(index) * index * 0.0002,
    });
  }
  await community.triggerSos(NO_POSITION);
  await phone.dismissAlarms(50);
  await captureScreen('duty-50-alerts');

  await page.getByRole('tab', { name: 'Map' }).click();
  await captureScreen('duty-50-alerts-map');
});

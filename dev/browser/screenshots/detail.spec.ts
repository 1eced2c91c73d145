import type { Route } from '@playwright/test';

import { resolveSos, sendPosition, setResponderState, updateFlags } from '@/api/sos';

import { NEARBY_POSITION, NO_POSITION, PERSON_POSITION } from '../community';
import { test } from '../fixtures';

const NOTE = 'Resident is safe. Side gate was forced; police are taking a statement.';

test.beforeEach(({ phone }) => phone.signIn());

test('a response', async ({ captureScreen, community, page, phone, text }) => {
  const sosId = await community.triggerSos();
  await phone.pressButton('View');
  await captureScreen('detail-no-responders');

  const otherGuard = await community.addResponder(sosId, text.otherLabel, NEARBY_POSITION);
  await phone.expectText('m away');
  await captureScreen('detail-not-responding');

  await phone.pressButton('Resolve');
  await captureScreen('detail-resolve');

  await page.getByLabel('Note').fill(NOTE);
  await captureScreen('detail-resolve-keyboard', { hasKeyboard: true });

  await page.getByLabel('Note').clear();
  await phone.pressButton('Keep active');
  await phone.pressButton("I'm responding");
  await page.getByRole('switch', { name: 'Medical needed' }).click();
  await captureScreen('detail-responding');

  await sendPosition(otherGuard, sosId, { ...PERSON_POSITION, lng: 28.0329 });
  await setResponderState(otherGuard, sosId, 'arrived');
  await updateFlags(otherGuard, sosId, { medicalNeeded: false, policeNeeded: true });
  await phone.pressButton('Arrived');
  await captureScreen('detail-arrived');

  await resolveSos(otherGuard, sosId, NOTE);
  await phone.expectText('Timeline');
  await captureScreen('detail-resolved');
});

test('offline', async ({ captureScreen, community, context, page, phone, text }) => {
  const sosId = await community.triggerSos();
  await phone.pressButton("I'm responding");
  await updateFlags(await community.addResponder(sosId, text.otherLabel, NEARBY_POSITION), sosId, {
    medicalNeeded: true,
  });
  await page.getByRole('switch', { checked: true }).waitFor();

  await context.setOffline(true);
  await phone.expectText('Offline: alerts may be delayed');
  await phone.advanceServerClock(150_000);
  await page.getByRole('switch', { name: 'Police needed' }).click();
  await phone.expectText('Location last updated 2 min ago');
  await captureScreen('detail-offline-stale');

  await phone.pressButton('Resolve');
  await page.getByLabel('Note').fill(NOTE);
  await phone.pressButton('Resolve');
  await captureScreen('detail-resolved-not-sent');

  await community.integration.cancelSos(sosId);
  await context.setOffline(false);
  await phone.expectText('1 more message');
  await captureScreen('app-refusal-toast');

  await phone.pressButton('Dismiss');
  await phone.pressButton('Dismiss');
  await captureScreen('detail-cancelled');
});

test('cancelled while a note is typed', async ({ captureScreen, community, page, phone }) => {
  const sosId = await community.triggerSos();
  await phone.pressButton('View');
  await phone.pressButton('Resolve');
  await page.getByLabel('Note').fill(NOTE);
  await community.integration.cancelSos(sosId);
  await phone.expectText('Cancelled by sender');
  await captureScreen('detail-cancelled-with-draft');
});

test('10 responders', async ({ captureScreen, community, page, phone }) => {
  const sosId = await community.triggerSos();
  await phone.pressButton('View');
  for (let index = 1; index < 10; index += 1) {
    await community.addResponder(sosId, `Patrol ${index}`, {
      lat: PERSON_POSITION.lat + Math.sin(index) * 0.001,
      lng: PERSON_POSITION.lng + Math.cos(index) * index * 0.0004,
    });
  }
  await community.addResponder(sosId, 'Control room');
  await page.getByText('Control room').scrollIntoViewIfNeeded();
  await captureScreen('detail-10-responders');
});

test('no location', async ({ captureScreen, community, phone }) => {
  await community.triggerSos({ ...NO_POSITION, locationDescription: undefined });
  await phone.pressButton('View');
  await captureScreen('detail-no-location');
});

test('no navigation app', async ({ captureScreen, community, page, phone }) => {
  await community.triggerSos();
  await page.evaluate(() => {
    window.preview.platform.externalApps.hasNavigationApp = false;
  });
  await phone.pressButton('View');
  await phone.pressButton('Directions');
  await captureScreen('detail-no-navigation-app');
});

test('a link to an unknown SOS', async ({ captureScreen, page, phone }) => {
  const pendingRoute = new Promise<Route>((resolve) => {
    void page.route(
      (url) => url.pathname === '/sos/unknown' && url.origin !== new URL(page.url()).origin,
      resolve
    );
  });
  await page.goto(new URL('/sos/unknown', page.url()).href);
  const route = await pendingRoute;
  await captureScreen('detail-loading');

  await route.continue();
  await phone.expectText('SOS not found');
  await captureScreen('detail-not-found');
});

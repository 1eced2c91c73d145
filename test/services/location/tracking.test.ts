import { PERSON_POSITION } from '../../harness/community';
import { community } from '../../setup/community';
import { HOUR_MS } from '../support/durations';
import { createDeferred } from '../support/promises';
import {
  getPositionNorthOfPerson,
  GUARD_POSITION,
  setUpAlarm,
  setUpResponder,
  setUpViewer,
} from '../support/scenarios';

describe('the foreground watch', () => {
  it('does not run before sign-in', async () => {
    const phone = await community.addPhone();

    expect(phone.platform.locationProvider.isWatching).toBe(false);
  });

  it('starts at sign-in', async () => {
    const phone = await community.addGuard();

    expect(phone.platform.locationProvider.isWatching).toBe(true);
  });

  it('stops in the background', async () => {
    const phone = await community.addGuard();

    await phone.setForeground(false);

    expect(phone.platform.locationProvider.isWatching).toBe(false);
  });

  it('discards its fix when it stops, so that no alarm shows an old distance', async () => {
    const phone = await community.addGuard();
    phone.platform.locationProvider.emitFix(GUARD_POSITION);

    await phone.setForeground(false);

    expect(phone.stores.location.getState().position).toBeNull();
  });
});

describe('the background task', () => {
  it('stops at once on a Resolve that is still queued', async () => {
    const { phone, sosId } = await setUpResponder();
    await phone.goOffline();

    phone.services.actions.resolveEvent(sosId, '');
    await community.waitUntilIdle();

    expect(phone.platform.locationProvider.backgroundMode).toBe('off');
  });

  it('starts in the foreground after a start in the background was rejected', async () => {
    const { phone } = await setUpResponder();
    await phone.restart(({ appLifecycle, locationProvider }) => {
      const { setBackgroundMode } = locationProvider;
      appLifecycle.setForeground(false);
      locationProvider.setBackgroundMode = async (mode) => {
        if (!appLifecycle.isForeground()) throw new Error('Cannot start in the background');
        await setBackgroundMode(mode);
      };
    });

    await phone.setForeground(true);

    expect(phone.platform.locationProvider.backgroundMode).toBe('responding');
  });
});

describe("an iPhone's standby session", () => {
  it('runs on duty', async () => {
    const phone = await community.addGuard({ os: 'ios' });

    expect(phone.platform.locationProvider.backgroundMode).toBe('standby');
    expect(phone.stores.device.getState().runsInBackground).toBe(true);
  });

  it('continues after a response ends', async () => {
    const { phone, sosId } = await setUpResponder({ os: 'ios' });

    await community.cancelSos(sosId);

    expect(phone.platform.locationProvider.backgroundMode).toBe('standby');
  });

  it('stops at sign-out', async () => {
    const phone = await community.addGuard({ os: 'ios' });

    phone.services.session.signOut();
    await community.waitUntilIdle();

    expect(phone.platform.locationProvider.backgroundMode).toBe('off');
  });

  it('is reported as missing without location permission', async () => {
    const phone = await community.addGuard({
      os: 'ios',
      configurePlatform: ({ permissions }) =>
        permissions.setStatus({ id: 'location', state: 'denied' }),
    });

    expect(phone.stores.device.getState().runsInBackground).toBe(false);
  });
});

describe('Directions', () => {
  it("opens the person's newest position", async () => {
    const { phone, sosId } = await setUpViewer();
    await community.movePerson(sosId, getPositionNorthOfPerson(80));

    await expect(phone.services.openDirections(sosId)).resolves.toBe('opened');

    expect(phone.platform.externalApps.destinations).toEqual([getPositionNorthOfPerson(80)]);
  });

  it('opens a valid fix that follows one dated next year', async () => {
    const { phone, sosId } = await setUpViewer();
    const recordedAt = new Date(Date.now() + 365 * 24 * HOUR_MS).toISOString();
    await community.movePerson(sosId, { ...getPositionNorthOfPerson(900), recordedAt });
    await community.movePerson(sosId, getPositionNorthOfPerson(80));

    await phone.services.openDirections(sosId);

    expect(phone.platform.externalApps.destinations).toEqual([getPositionNorthOfPerson(80)]);
  });

  it('reports an SOS without a location', async () => {
    const phone = await community.addGuard();
    const sosId = await community.triggerSos({ lat: null, lng: null, accuracyM: null });

    await expect(phone.services.openDirections(sosId)).resolves.toBe('noLocation');
  });

  it('reports a phone without a navigation app', async () => {
    const { phone, sosId } = await setUpViewer();
    phone.platform.externalApps.hasNavigationApp = false;

    await expect(phone.services.openDirections(sosId)).resolves.toBe('noNavigationApp');
  });

  describe('while the background task is starting', () => {
    const setUpStartingTask = async () => {
      const { phone, sosId } = await setUpAlarm();
      const taskStart = createDeferred();
      phone.platform.locationProvider.setBackgroundMode = () => taskStart.promise;
      phone.services.alarm.respondToAlarm(sosId);
      void phone.services.openDirections(sosId);
      await community.waitUntilIdle();
      return { destinations: phone.platform.externalApps.destinations, taskStart };
    };

    it('waits for it', async () => {
      const { destinations, taskStart } = await setUpStartingTask();
      expect(destinations).toEqual([]);

      taskStart.resolve();
      await community.waitUntilIdle();

      expect(destinations).toEqual([PERSON_POSITION]);
    });

    it('waits no longer than 2 s', async () => {
      const { destinations } = await setUpStartingTask();

      await community.advanceTime(2000);

      expect(destinations).toEqual([PERSON_POSITION]);
    });
  });
});

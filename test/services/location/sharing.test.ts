import { POSITION_ROUTE } from '../../harness/network';
import type { TestPhone } from '../../harness/phone';
import { community } from '../../setup/community';
import { HOUR_MS, MINUTE_MS } from '../support/durations';
import { getDisplayedEvent, getRequestBodies } from '../support/phone-state';
import { createPendingPromise } from '../support/promises';
import {
  getPositionNorthOfPerson,
  GUARD_POSITION,
  resolveByOtherGuard,
  type Scenario,
  setUpAlarm,
  setUpResponder,
  setUpViewer,
} from '../support/scenarios';

const getUploadTimes = (phone: TestPhone) =>
  phone.network.getRequests(POSITION_ROUTE).map(({ time }) => time);

const moveGuard = async (phone: TestPhone, distanceFromPersonM: number) => {
  phone.platform.locationProvider.emitFix(getPositionNorthOfPerson(distanceFromPersonM));
  await community.waitUntilIdle();
};

describe('a guard who is not responding', () => {
  it('uploads no position', async () => {
    const { phone } = await setUpViewer({ os: 'ios' });

    await moveGuard(phone, 500);
    await community.advanceTime(MINUTE_MS);

    expect(getUploadTimes(phone)).toEqual([]);
  });
});

describe('a responding guard', () => {
  it('shares the current position at once', async () => {
    const { sosId } = await setUpResponder();

    expect((await community.getSosEvent(sosId)).responders).toMatchObject([GUARD_POSITION]);
  });

  it('uploads every 10 s while stationary', async () => {
    const { phone } = await setUpResponder();

    await community.advanceTime(35_000);

    expect(getUploadTimes(phone)).toEqual([10_000, 20_000, 30_000]);
  });

  it('uploads after 20 m, and counts the next 10 s from then', async () => {
    const { phone } = await setUpResponder();

    for (const distanceM of [490, 481, 479]) {
      await community.advanceTime(1000);
      await moveGuard(phone, distanceM);
    }
    await community.advanceTime(10_000);

    expect(getUploadTimes(phone)).toEqual([3000, 13_000]);
  });

  it('keeps sharing in the background', async () => {
    const { phone } = await setUpResponder();

    await phone.setForeground(false);
    await community.advanceTime(10_000);

    expect(phone.platform.locationProvider.backgroundMode).toBe('responding');
    expect(getUploadTimes(phone)).toEqual([10_000]);
  });

  it('resumes sharing after a restart', async () => {
    const { phone } = await setUpResponder();

    await phone.restart();
    await moveGuard(phone, 300);

    expect(phone.platform.locationProvider.backgroundMode).toBe('responding');
    expect(getRequestBodies(phone, POSITION_ROUTE)).toEqual([getPositionNorthOfPerson(300)]);
  });

  it('is recorded at once, with no position, when the GPS calls never settle', async () => {
    const { phone, sosId } = await setUpAlarm({
      configurePlatform: ({ locationProvider }) => {
        locationProvider.setForegroundWatch = createPendingPromise;
        locationProvider.setBackgroundMode = createPendingPromise;
      },
    });

    phone.services.alarm.respondToAlarm(sosId);

    expect((await community.getSosEvent(sosId)).responders).toMatchObject([
      { state: 'responding', lat: null, lng: null },
    ]);
  });

  it('does not repeat a fix that is older than 2 minutes', async () => {
    const { phone } = await setUpResponder();
    await community.advanceTime(2 * MINUTE_MS);
    phone.network.clearRequests();

    await community.advanceTime(MINUTE_MS);

    expect(getUploadTimes(phone)).toEqual([]);
  });

  it('uploads at once when GPS recovers', async () => {
    const { phone } = await setUpResponder();
    await community.advanceTime(3 * MINUTE_MS + 1000);
    phone.network.clearRequests();

    await moveGuard(phone, 499);

    expect(getUploadTimes(phone)).toHaveLength(1);
  });

  it('replays the actions and then only the newest position after 10 minutes offline', async () => {
    const { phone, sosId } = await setUpAlarm();
    await phone.goOffline();
    phone.services.alarm.respondToAlarm(sosId);
    for (let minuteCount = 1; minuteCount <= 10; minuteCount += 1) {
      await community.advanceTime(MINUTE_MS);
      await moveGuard(phone, 500 - 40 * minuteCount);
    }
    phone.services.actions.setFlag(sosId, 'policeNeeded', true);
    await community.waitUntilIdle();
    phone.network.clearRequests();

    await phone.goOnline();

    expect(getRequestBodies(phone, /\/(responder|flags|location)$/)).toEqual([
      { state: 'responding' },
      { policeNeeded: true },
      getPositionNorthOfPerson(100),
    ]);
  });

  it('applies a closure from the response to a position upload', async () => {
    const { phone, sosId } = await setUpResponder();
    phone.getSocket().stall();
    await community.cancelSos(sosId);

    await moveGuard(phone, 400);

    expect(getDisplayedEvent(phone, sosId)?.status).toBe('cancelled');
  });
});

describe('a guard who responds to two events', () => {
  const setUpTwoResponses = async () => {
    const { phone, sosId: firstId } = await setUpResponder();
    const secondId = await community.triggerSos();
    phone.services.alarm.respondToAlarm(secondId);
    return { phone, firstId, secondId };
  };

  it('shares with both', async () => {
    const { phone, firstId, secondId } = await setUpTwoResponses();

    await moveGuard(phone, 300);

    const expectedResponders = [getPositionNorthOfPerson(300)];
    expect((await community.getSosEvent(firstId)).responders).toMatchObject(expectedResponders);
    expect((await community.getSosEvent(secondId)).responders).toMatchObject(expectedResponders);
  });

  it('keeps sharing with one when the other closes', async () => {
    const { phone, firstId, secondId } = await setUpTwoResponses();
    await community.cancelSos(firstId);
    phone.network.clearRequests();

    await moveGuard(phone, 300);

    expect(phone.network.getRequests()).toMatchObject([
      { route: `POST /sos/${secondId}/location` },
    ]);
  });
});

describe('a guard who has arrived', () => {
  it('shares for 2 more minutes', async () => {
    const { phone, sosId } = await setUpResponder();
    phone.services.actions.markArrived(sosId);
    await community.advanceTime(119_000);
    phone.network.clearRequests();

    await moveGuard(phone, 0);

    expect(getUploadTimes(phone)).toEqual([119_000]);
  });

  it.each([3 * HOUR_MS, -3 * HOUR_MS])(
    'shares for 2 minutes when the clock jumps by %i ms before a restart',
    async (clockOffsetMs) => {
      const { phone, sosId } = await setUpResponder();
      phone.services.actions.markArrived(sosId);
      await community.advanceTime(MINUTE_MS);
      phone.device.clockOffsetMs = clockOffsetMs;

      await phone.restart();
      expect(phone.platform.locationProvider.backgroundMode).toBe('responding');
      await community.advanceTime(MINUTE_MS);

      expect(phone.platform.locationProvider.backgroundMode).toBe('off');
    }
  );
});

describe.each<[string, (scenario: Scenario) => unknown]>([
  ["the guard's Resolve", ({ phone, sosId }) => phone.services.actions.resolveEvent(sosId, '')],
  ["another guard's Resolve", ({ sosId }) => resolveByOtherGuard(sosId)],
  ['a cancellation', ({ sosId }) => community.cancelSos(sosId)],
  ['withdrawal', ({ phone, sosId }) => phone.services.actions.withdrawResponse(sosId)],
  ['sign-out', ({ phone }) => phone.services.session.signOut()],
  ['a revocation', () => community.revokePin()],
  [
    'arrival + 121 s',
    async ({ phone, sosId }) => {
      phone.services.actions.markArrived(sosId);
      await community.advanceTime(121_000);
    },
  ],
  [
    'an arrival that reaches the server 121 s late',
    async ({ phone, sosId }) => {
      await phone.goOffline();
      phone.services.actions.markArrived(sosId);
      await community.advanceTime(121_000);
      await phone.goOnline();
    },
  ],
])('a fix after %s', (_name, endSharing) => {
  const setUpEndedSharing = async () => {
    const scenario = await setUpResponder();
    await endSharing(scenario);
    await community.waitUntilIdle();
    scenario.phone.network.clearRequests();
    return scenario.phone;
  };

  it('is not sent, and the location task is stopped', async () => {
    const phone = await setUpEndedSharing();

    await moveGuard(phone, 100);
    await community.advanceTime(11_000);

    expect(getUploadTimes(phone)).toEqual([]);
    expect(phone.platform.locationProvider.backgroundMode).toBe('off');
  });

  it('is not sent after a restart, and the restored location task is stopped', async () => {
    const phone = await setUpEndedSharing();

    await phone.restart(({ locationProvider }) => {
      locationProvider.backgroundMode = 'responding';
    });
    await moveGuard(phone, 100);

    expect(getUploadTimes(phone)).toEqual([]);
    expect(phone.platform.locationProvider.backgroundMode).toBe('off');
  });
});

import { POLL_ROUTE, SOCKET_ROUTE } from '../../harness/network';
import { community } from '../../setup/community';
import { HOUR_MS, MINUTE_MS } from '../support/durations';
import { getAlarmedIds, getConnectionStatus } from '../support/phone-state';

const getIntervalsMs = (requests: { time: number }[]) =>
  requests.map(
    ({ time }, index) => (requests[index + 1]?.time ?? community.clock.getMonotonicTime()) - time
  );

describe('a healthy socket', () => {
  it('delivers an SOS without a poll', async () => {
    const phone = await community.addGuard();
    phone.network.clearRequests();

    const sosId = await community.triggerSos();

    expect(getAlarmedIds(phone)).toEqual([sosId]);
    expect(phone.network.getRequests(POLL_ROUTE)).toEqual([]);
  });

  it('needs no request while heartbeats arrive', async () => {
    const phone = await community.addGuard();
    phone.network.clearRequests();

    await community.advanceTime(10 * MINUTE_MS);

    expect(phone.network.getRequests()).toEqual([]);
    expect(getConnectionStatus(phone)).toBe('online');
  });

  it('records each heartbeat as the last sync', async () => {
    const phone = await community.addGuard();

    await community.advanceTime(34_000);

    expect(phone.stores.sync.getState().lastSyncTime).toBe(community.clock.getWallTime() - 4000);
  });

  it('stays online when a manual refresh fails', async () => {
    const phone = await community.addGuard();
    phone.network.addFault({ type: 'refuse' });

    await phone.services.refreshEvents();

    expect(getConnectionStatus(phone)).toBe('online');
  });
});

describe('a half-open socket', () => {
  it('still alarms within 16 s', async () => {
    const phone = await community.addGuard();
    phone.getSocket().stall();
    const sosId = await community.triggerSos();
    expect(getAlarmedIds(phone)).toEqual([]);

    await community.advanceTime(16_000);

    expect(getAlarmedIds(phone)).toEqual([sosId]);
  });

  it('stops counting as online after 15 s', async () => {
    const phone = await community.addGuard();
    phone.getSocket().stall();
    phone.network.addFault({ type: 'stall' });

    await community.advanceTime(14_999);
    expect(getConnectionStatus(phone)).toBe('online');
    await community.advanceTime(1);
    expect(getConnectionStatus(phone)).not.toBe('online');
  });

  it('does not delay an alarm once the app returns to the foreground', async () => {
    const phone = await community.addGuard();
    await phone.setForeground(false);
    phone.getSocket().stall();
    const sosId = await community.triggerSos();

    await phone.setForeground(true);

    expect(getAlarmedIds(phone)).toEqual([sosId]);
  });

  it('is replaced at once on a network change', async () => {
    const phone = await community.addGuard();
    phone.getSocket().stall();

    phone.platform.networkMonitor.emitChange();
    const sosId = await community.triggerSos();

    expect(getAlarmedIds(phone)).toEqual([sosId]);
    expect(phone.proxy.getSocketCount()).toBe(1);
  });
});

describe('reconnecting', () => {
  it.each([1000, 1001, 1006, 1008, 1013, 4400, 4408])('follows close code %i', async (code) => {
    const phone = await community.addGuard();

    phone.getSocket().close(code);
    await community.advanceTime(1000);

    expect(phone.getSocket().isSubscribed()).toBe(true);
  });

  it('stops the polling', async () => {
    const phone = await community.addGuard();
    await phone.goOffline();
    await phone.goOnline();
    phone.network.clearRequests();

    await community.advanceTime(MINUTE_MS);

    expect(phone.network.getRequests()).toEqual([]);
  });

  it('continues for an hour of upgrades that never complete, one socket at a time', async () => {
    const phone = await community.addGuard();
    await phone.goOffline({ type: 'stall' });
    const socketCounts = [];

    for (let elapsedMs = 0; elapsedMs < HOUR_MS; elapsedMs += 5000) {
      await community.advanceTime(5000);
      socketCounts.push(phone.proxy.getSocketCount());
    }

    const attemptIntervalsMs = getIntervalsMs(phone.network.getRequests(SOCKET_ROUTE));
    expect(Math.max(...attemptIntervalsMs)).toBeLessThanOrEqual(15_000);
    expect(Math.max(...socketCounts)).toBe(1);
  });

  it('backs off with jitter to between 2.5 s and 5 s', async () => {
    const phone = await community.addGuard();
    await phone.goOffline();
    await community.advanceTime(10_000);
    phone.network.clearRequests();

    await community.advanceTime(MINUTE_MS);

    const intervalsMs = getIntervalsMs(phone.network.getRequests(SOCKET_ROUTE)).slice(0, -1);
    expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(2500);
    expect(Math.max(...intervalsMs)).toBeLessThanOrEqual(5000);
    expect(new Set(intervalsMs).size).toBeGreaterThan(1);
  });

  it('happens at once on a network change after an hour offline', async () => {
    const phone = await community.addGuard();
    await phone.goOffline();
    await community.advanceTime(HOUR_MS);

    await phone.goOnline();

    expect(phone.getSocket().isSubscribed()).toBe(true);
    expect(getConnectionStatus(phone)).toBe('online');
  });

  it('happens within 5 s without a network change after an hour offline', async () => {
    const phone = await community.addGuard();
    await phone.goOffline();
    await community.advanceTime(HOUR_MS);

    phone.network.clearFaults();
    await community.advanceTime(5000);

    expect(phone.getSocket().isSubscribed()).toBe(true);
    expect(getConnectionStatus(phone)).toBe('online');
  });

  it('happens at once on a network change while earlier attempts are stalled', async () => {
    const phone = await community.addGuard();
    await phone.goOffline({ type: 'stall' });
    await community.advanceTime(2000);
    const sosId = await community.triggerSos();

    await phone.goOnline();

    expect(getAlarmedIds(phone)).toEqual([sosId]);
  });

  it('happens at once on a return to the foreground', async () => {
    const phone = await community.addGuard();
    await phone.setForeground(false);
    await phone.goOffline();
    await community.advanceTime(MINUTE_MS);
    phone.network.clearFaults();

    await phone.setForeground(true);

    expect(phone.getSocket().isSubscribed()).toBe(true);
  });
});

describe('a network change', () => {
  it('leaves the app online while the server responds', async () => {
    const phone = await community.addGuard();

    phone.platform.networkMonitor.emitChange();
    await community.waitUntilIdle();

    expect(getConnectionStatus(phone)).toBe('online');
  });

  it('leaves the app offline while the server does not respond', async () => {
    const phone = await community.addGuard();
    await phone.goOffline();

    phone.platform.networkMonitor.emitChange();
    await community.waitUntilIdle();

    expect(getConnectionStatus(phone)).toBe('offline');
  });
});

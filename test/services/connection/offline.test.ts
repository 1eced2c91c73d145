import { PERSON_NAME } from '../../harness/community';
import { createHtmlFault, type Fault } from '../../harness/network';
import { community } from '../../setup/community';
import { HOUR_MS } from '../support/durations';
import {
  getConnectionStatus,
  getDisplayedEvent,
  getQueuedActions,
  getSession,
  getSignInState,
} from '../support/phone-state';
import { setUpViewer } from '../support/scenarios';

describe('offline', () => {
  it('keeps the cached events across a restart', async () => {
    const { phone, sosId } = await setUpViewer();
    await phone.goOffline();

    await phone.restart();

    expect(getDisplayedEvent(phone, sosId)).toMatchObject({ personName: PERSON_NAME });
    expect(getConnectionStatus(phone)).toBe('offline');
  });

  it('keeps the last sync time across a restart', async () => {
    const phone = await community.addGuard();
    const syncTime = community.clock.getWallTime();
    await phone.goOffline();
    await community.advanceTime(30_000);

    await phone.restart();

    expect(phone.stores.sync.getState().lastSyncTime).toBe(syncTime);
  });
});

const createJsonFault = (status: number): Fault => ({
  type: 'respond',
  status,
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify({ status, title: 'Blocked', detail: 'Blocked', code: 'blocked' }),
});

describe.each<[string, Fault]>([
  ['HTML with 200', createHtmlFault(200)],
  ['HTML with 401', createHtmlFault(401)],
  ['HTML with 403', createHtmlFault(403)],
  ['HTML with 404', createHtmlFault(404)],
  ['its own JSON with 200', createJsonFault(200)],
  ['its own JSON with 403', createJsonFault(403)],
])('behind a captive portal that answers %s', (_description, fault) => {
  it('is offline and keeps the session, the cache and the queue', async () => {
    const { phone, sosId } = await setUpViewer();

    await phone.goOffline(fault);
    phone.services.actions.setFlag(sosId, 'policeNeeded', true);
    await community.advanceTime(11_000);

    expect(getConnectionStatus(phone)).toBe('offline');
    expect(getSession(phone).isSignedIn).toBe(true);
    expect(getDisplayedEvent(phone, sosId)?.status).toBe('active');
    expect(getQueuedActions(phone)).toHaveLength(1);
  });

  it('reports no connection at sign-in and counts no failed attempt', async () => {
    const phone = await community.addPhone();
    await phone.goOffline(fault);

    await phone.signIn(community.pin);

    expect(getSignInState(phone).isServerReachable).toBe(false);
    expect(getSession(phone).isSignedIn).toBe(false);
    expect(phone.stores.lockout.getState().failedAttempts).toBe(0);
  });
});

describe.each([3 * HOUR_MS, -3 * HOUR_MS])('with a clock error of %i ms', (clockOffsetMs) => {
  it("follows the server's time", async () => {
    const phone = await community.addGuard({ clockOffsetMs });

    await community.advanceTime(4000);

    expect(phone.services.serverClock.getTime()).toBe(community.clock.getWallTime());
  });

  it("follows the server's time after a restart offline", async () => {
    const phone = await community.addGuard({ clockOffsetMs });
    await phone.goOffline();
    await community.advanceTime(4000);

    await phone.restart();

    expect(phone.services.serverClock.getTime()).toBe(community.clock.getWallTime());
  });

  it("follows the server's time when the error appears while offline", async () => {
    const phone = await community.addGuard();
    await phone.goOffline();

    phone.device.clockOffsetMs = clockOffsetMs;
    await community.advanceTime(4000);

    expect(phone.services.serverClock.getTime()).toBe(community.clock.getWallTime());
  });
});

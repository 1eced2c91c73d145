import { PERSON_NAME } from '../../harness/community';
import { ACTION_ROUTE, POSITION_ROUTE, SOCKET_ROUTE } from '../../harness/network';
import type { TestPhone } from '../../harness/phone';
import { community } from '../../setup/community';
import { getQueuedActions, getSignInState } from '../support/phone-state';
import {
  getPositionNorthOfPerson,
  type Scenario,
  setUpResponder,
  setUpViewer,
} from '../support/scenarios';

/** A request that never reached the server has the status undefined. */
const getServerStatuses = (phone: TestPhone, route: RegExp) =>
  phone.network.getRequests(route).map(({ serverStatus }) => serverStatus);

describe.each<[string, RegExp, number, (scenario: Scenario) => unknown]>([
  [
    'action',
    ACTION_ROUTE,
    200,
    ({ phone, sosId }) => phone.services.actions.setFlag(sosId, 'policeNeeded', true),
  ],
  [
    'position upload',
    POSITION_ROUTE,
    204,
    ({ phone }) => phone.platform.locationProvider.emitFix(getPositionNorthOfPerson(100)),
  ],
  ['receipt', /\/receipt$/, 204, () => community.triggerSos()],
  [
    'event lookup',
    /^GET \/sos\/unknown$/,
    404,
    ({ phone }) =>
      phone.platform.pushGateway.emitMessage({ sosId: 'unknown', personName: PERSON_NAME }),
  ],
  ['history request', /status=closed$/, 200, ({ phone }) => void phone.services.refreshEvents()],
  [
    'session update',
    /^PATCH \/sessions\/me$/,
    200,
    ({ phone }) => phone.services.session.setDeviceLabel('North gate'),
  ],
])('a stalled %s', (_name, route, expectedStatus, startRequest) => {
  const setUpStalledRequest = async () => {
    const { phone, sosId } = await setUpResponder();
    phone.network.addFault({ type: 'stall' }, { route, count: 1 });
    await startRequest({ phone, sosId });
    await community.waitUntilIdle();
    phone.network.clearRequests();
    return phone;
  };

  it('is retried at once on a network change', async () => {
    const phone = await setUpStalledRequest();

    await phone.goOnline();

    expect(getServerStatuses(phone, route)).toContain(expectedStatus);
  });

  it('is retried at once when the connection returns without a network change', async () => {
    const phone = await setUpStalledRequest();
    await phone.goOffline();
    phone.network.clearFaults();
    phone.network.addFault({ type: 'refuse' }, { route: SOCKET_ROUTE });

    await community.advanceTime(5000);

    expect(getServerStatuses(phone, route)).toContain(expectedStatus);
  });
});

describe('a network change', () => {
  it('retries a stalled sign-out at once', async () => {
    const phone = await community.addGuard();
    await phone.goOffline({ type: 'stall' });
    phone.services.session.signOut();
    await community.waitUntilIdle();

    await phone.goOnline();

    expect(await community.getActiveSessions()).toEqual([]);
  });

  it("retries PIN entry's stalled health check at once", async () => {
    const phone = await community.addPhone();
    await phone.goOffline({ type: 'stall' });
    await community.advanceTime(16_000);

    await phone.goOnline();

    expect(getSignInState(phone).isServerReachable).toBe(true);
  });

  it('does not abort a sign-in, which is not idempotent', async () => {
    const phone = await community.addPhone();
    phone.network.addFault({ type: 'delayResponse', delayMs: 2000 }, { route: /^POST/ });
    const failure = phone.services.session.signIn(community.pin, '');
    await community.waitUntilIdle();

    await phone.goOnline();
    await community.advanceTime(2000);

    await expect(failure).resolves.toBeNull();
  });
});

describe('a slow action', () => {
  it('is confirmed while the socket reconnects every 2 s', async () => {
    const { phone, sosId } = await setUpViewer();
    phone.network.addFault({ type: 'delayResponse', delayMs: 5000 }, { route: ACTION_ROUTE });

    phone.services.actions.setFlag(sosId, 'policeNeeded', true);
    for (let closeCount = 0; closeCount < 5; closeCount += 1) {
      await community.advanceTime(2000);
      phone.getSocket().close();
    }

    expect(getQueuedActions(phone)).toEqual([]);
  });
});

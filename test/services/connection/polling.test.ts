import {
  createHtmlFault,
  createProblemFault,
  type Fault,
  POLL_ROUTE,
  SOCKET_ROUTE,
} from '../../harness/network';
import type { TestPhone } from '../../harness/phone';
import { community } from '../../setup/community';
import { MINUTE_MS } from '../support/durations';
import { getAlarmedIds, getConnectionStatus, getDisplayedEvent } from '../support/phone-state';
import { getPositionNorthOfPerson, resolveByOtherGuard, setUpViewer } from '../support/scenarios';

const addGuardWithoutSocket = async (fault: Fault = { type: 'refuse' }) => {
  const phone = await community.addPhone();
  phone.network.addFault(fault, { route: SOCKET_ROUTE });
  await phone.signIn(community.pin);
  return phone;
};

describe.each<[string, Fault]>([
  ['rejects', createHtmlFault(403)],
  ['resets', { type: 'refuse' }],
  ['stalls', { type: 'stall' }],
])('behind a proxy that %s every upgrade and passes HTTP', (_description, fault) => {
  it('alarms within 6 s', async () => {
    const phone = await addGuardWithoutSocket(fault);
    await community.advanceTime(MINUTE_MS);

    const sosId = await community.triggerSos();
    await community.advanceTime(6000);

    expect(getAlarmedIds(phone)).toEqual([sosId]);
  });

  it('stays online throughout', async () => {
    const phone = await addGuardWithoutSocket(fault);
    const statuses = new Set([getConnectionStatus(phone)]);
    phone.stores.connection.subscribe(({ status }) => statuses.add(status));

    await community.advanceTime(MINUTE_MS);

    expect([...statuses]).toEqual(['online']);
  });
});

describe('while the socket is down', () => {
  it.each([POLL_ROUTE, /^GET \/sessions\/me$/])('polls %s at once and every 5 s', async (route) => {
    const phone = await community.addGuard();
    phone.network.clearRequests();

    await phone.goOffline();
    await community.advanceTime(16_000);

    const pollTimes = phone.network.getRequests(route).map(({ time }) => time);
    expect(pollTimes).toEqual([0, 5000, 10_000, 15_000]);
  });

  it('goes offline when a poll has had no response for 10 s', async () => {
    const phone = await community.addGuard();
    await phone.goOffline({ type: 'stall' });

    await community.advanceTime(9999);
    expect(getConnectionStatus(phone)).toBe('connecting');
    await community.advanceTime(1);
    expect(getConnectionStatus(phone)).toBe('offline');
  });

  it('stays online when an earlier poll times out after a later one has succeeded', async () => {
    const phone = await addGuardWithoutSocket();
    phone.network.addFault({ type: 'stall' }, { route: POLL_ROUTE, count: 1 });
    await community.advanceTime(10_000);
    phone.network.addFault({ type: 'stall' }, { route: POLL_ROUTE });

    await community.advanceTime(5000);

    expect(getConnectionStatus(phone)).toBe('online');
  });

  it('alarms on a network where every response takes 9 s', async () => {
    const phone = await addGuardWithoutSocket();
    phone.network.addFault({ type: 'delayResponse', delayMs: 9000 });

    const sosId = await community.triggerSos();
    await community.advanceTime(14_000);

    expect(getAlarmedIds(phone)).toEqual([sosId]);
  });

  it('fetches the final state of an event that left the active list', async () => {
    const phone = await addGuardWithoutSocket();
    const sosId = await community.triggerSos();
    await community.advanceTime(5000);

    await resolveByOtherGuard(sosId);
    await community.advanceTime(5000);

    expect(getDisplayedEvent(phone, sosId)).toMatchObject({
      status: 'resolved',
      resolvedByLabel: 'Patrol',
    });
  });
});

describe('an SOS created during an outage', () => {
  it.each<[string, Fault]>([
    ['500', createProblemFault(500, 'internal_error')],
    ['503', createProblemFault(503, 'unavailable')],
    ["a gateway's 502", createHtmlFault(502)],
    ['truncated JSON', { type: 'respond', status: 200, headers: {}, body: '{"events":[' }],
  ])('alarms at the retry, offline until then, if the first poll gets %s', async (_name, fault) => {
    const phone = await community.addGuard();
    await phone.goOffline();
    const sosId = await community.triggerSos();
    phone.network.clearFaults();
    phone.network.addFault(fault, { route: SOCKET_ROUTE });
    phone.network.addFault(fault, { route: POLL_ROUTE, count: 1 });

    await community.advanceTime(9999);
    expect(getConnectionStatus(phone)).toBe('offline');
    await community.advanceTime(1);

    expect(getAlarmedIds(phone)).toEqual([sosId]);
    expect(getConnectionStatus(phone)).toBe('online');
  });
});

describe('a slow poll response that arrives after a newer socket message', () => {
  const RESPONSE_DELAY_MS = 3000;

  const startSlowPoll = async (phone: TestPhone) => {
    phone.network.addFault(
      { type: 'delayResponse', delayMs: RESPONSE_DELAY_MS },
      { route: POLL_ROUTE }
    );
    void phone.services.refreshEvents();
    await community.waitUntilIdle();
  };

  it('does not replace the newer version', async () => {
    const { phone, sosId } = await setUpViewer();
    await startSlowPoll(phone);
    const newPosition = getPositionNorthOfPerson(50);

    await community.movePerson(sosId, newPosition);
    await community.advanceTime(RESPONSE_DELAY_MS);

    expect(getDisplayedEvent(phone, sosId)).toMatchObject(newPosition);
  });

  it('leaves a closed event closed and silent', async () => {
    const { phone, sosId } = await setUpViewer();
    await startSlowPoll(phone);

    await community.cancelSos(sosId);
    await community.advanceTime(RESPONSE_DELAY_MS);

    expect(getDisplayedEvent(phone, sosId)?.status).toBe('cancelled');
    expect(getAlarmedIds(phone)).toEqual([sosId]);
  });

  it('does not stop the alarm of a new event that it lacks', async () => {
    const phone = await community.addGuard();
    await startSlowPoll(phone);

    await community.triggerSos();
    await community.advanceTime(RESPONSE_DELAY_MS);

    expect(phone.platform.siren).toMatchObject({ isPlaying: true, startDurationsMs: [180_000] });
  });
});

import { PERSON_NAME } from '../../harness/community';
import { SOCKET_ROUTE } from '../../harness/network';
import type { TestPhone } from '../../harness/phone';
import { community } from '../../setup/community';
import { HOUR_MS, MINUTE_MS } from '../support/durations';
import { getAlarmedIds, getDisplayedEvent } from '../support/phone-state';
import { setUpViewer } from '../support/scenarios';

describe('the number of phones on duty', () => {
  it('is known after sign-in', async () => {
    await community.addGuard();

    const phone = await community.addGuard();

    expect(phone.stores.connection.getState().onDutyCount).toBe(2);
  });

  it('follows the heartbeat', async () => {
    const phone = await community.addGuard();
    const serverTime = new Date(community.clock.getWallTime()).toISOString();

    phone.getSocket().sendMessage({ type: 'heartbeat', onDutyCount: 7, serverTime });
    await community.waitUntilIdle();

    expect(phone.stores.connection.getState().onDutyCount).toBe(7);
  });

  it('follows the polls while the socket is down', async () => {
    const phone = await community.addGuard();
    phone.network.addFault({ type: 'refuse' }, { route: SOCKET_ROUTE });
    phone.getSocket().close();

    await community.addGuard();
    await community.advanceTime(5000);

    expect(phone.stores.connection.getState().onDutyCount).toBe(2);
  });
});

describe('an event that began and ended while the phone was offline', () => {
  const closeEventDuringOutage = async (phone: TestPhone) => {
    await phone.goOffline();
    const sosId = await community.triggerSos();
    await community.cancelSos(sosId);
    await phone.goOnline();
    return sosId;
  };

  it('enters the history without an alarm', async () => {
    const phone = await community.addGuard();

    const sosId = await closeEventDuringOutage(phone);

    expect(getDisplayedEvent(phone, sosId)?.status).toBe('cancelled');
    expect(getAlarmedIds(phone)).toEqual([]);
  });

  it('enters the history when the app returns to the foreground', async () => {
    const phone = await community.addGuard();
    await phone.setForeground(false);
    const sosId = await closeEventDuringOutage(phone);

    await phone.setForeground(true);

    expect(getDisplayedEvent(phone, sosId)?.status).toBe('cancelled');
  });
});

describe('after 12 hours', () => {
  it('removes a closed event from the history and from storage', async () => {
    const { phone, sosId } = await setUpViewer();
    await community.cancelSos(sosId);

    await community.advanceTime(12 * HOUR_MS - 1);
    expect(getDisplayedEvent(phone, sosId)).toBeDefined();
    await community.advanceTime(MINUTE_MS);

    expect(getDisplayedEvent(phone, sosId)).toBeUndefined();
    expect([...phone.device.storageEntries.values()].join()).not.toContain(PERSON_NAME);
  });

  it('keeps an active event and its acknowledgement', async () => {
    const { phone, sosId } = await setUpViewer();
    await phone.kill();
    await community.advanceTime(13 * HOUR_MS);

    await phone.restart();

    expect(getDisplayedEvent(phone, sosId)?.status).toBe('active');
    expect(getAlarmedIds(phone)).toEqual([]);
  });
});

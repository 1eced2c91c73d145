import { PERSON_NAME, PERSON_POSITION } from '../../harness/community';
import { createHtmlFault } from '../../harness/network';
import { community } from '../../setup/community';
import { HOUR_MS } from '../support/durations';
import { getAlarmedIds, getCurrentAlarm, getDisplayedEvent } from '../support/phone-state';
import { setUpAlarm } from '../support/scenarios';

describe('a new SOS', () => {
  it.each(['android', 'ios'] as const)('alarms on %s in the background', async (os) => {
    const phone = await community.addGuard({ os });
    await phone.setForeground(false);

    const sosId = await community.triggerSos();

    expect(phone.platform.siren).toMatchObject({ isPlaying: true, startDurationsMs: [180_000] });
    expect(phone.platform.notifier.displayedAlarms.get(sosId)).toMatchObject({
      title: `SOS: ${PERSON_NAME}`,
      durationMs: 180_000,
    });
    expect(getCurrentAlarm(phone)).toMatchObject({ id: sosId, status: 'sounding' });
  });

  it('alarms without a GPS fix', async () => {
    const phone = await community.addGuard();

    const sosId = await community.triggerSos({ lat: null, lng: null, accuracyM: null });

    expect(getAlarmedIds(phone)).toEqual([sosId]);
  });

  it('names the location description in its notification', async () => {
    const phone = await community.addGuard();

    await community.triggerSos({ locationDescription: 'House 14' });

    expect(phone.platform.notifier.alarmLog[0]?.body).toContain('House 14');
  });

  it('alarms at sign-in if it was created before', async () => {
    const sosId = await community.triggerSos();

    const phone = await community.addGuard();

    expect(getAlarmedIds(phone)).toEqual([sosId]);
  });

  it('alarms at start-up if it was created while the app was not running', async () => {
    const phone = await community.addGuard();
    await phone.kill();
    const sosId = await community.triggerSos();
    await community.advanceTime(HOUR_MS);

    await phone.restart();

    expect(getAlarmedIds(phone)).toEqual([sosId]);
    expect(phone.platform.siren.startDurationsMs).toEqual([180_000]);
  });

  it.each([
    ['push', 'socket', 'poll'],
    ['push', 'poll', 'socket'],
    ['socket', 'push', 'poll'],
    ['socket', 'poll', 'push'],
    ['poll', 'push', 'socket'],
    ['poll', 'socket', 'push'],
  ] as const)('alarms once when it arrives by %s, %s and %s', async (...channels) => {
    const phone = await community.addGuard();
    phone.getSocket().stall();
    const sosId = await community.triggerSos();
    const deliveries = {
      push: () => phone.platform.pushGateway.emitMessage({ sosId, personName: PERSON_NAME }),
      socket: () => phone.getSocket().resume(),
      poll: () => void phone.services.refreshEvents(),
    };

    for (const channel of channels) {
      deliveries[channel]();
      await community.waitUntilIdle();
      expect(getAlarmedIds(phone)).toEqual([sosId]);
    }

    expect(phone.platform.siren).toMatchObject({ isPlaying: true, startDurationsMs: [180_000] });
    expect(phone.stores.alarm.getState().queueLength).toBe(1);
  });
});

describe('a restart', () => {
  it('opens the Alarm screen from stored state, with no payload and no network', async () => {
    const { phone, sosId } = await setUpAlarm();
    await phone.goOffline();

    await phone.restart();

    expect(getCurrentAlarm(phone)).toMatchObject({ id: sosId, status: 'sounding' });
    expect(phone.platform.siren.isPlaying).toBe(true);
    expect([...phone.platform.notifier.displayedAlarms.keys()]).toEqual([sosId]);
  });

  it.each(['respondToAlarm', 'viewAlarm', 'silenceAlarm'] as const)(
    'does not repeat an alarm after %s',
    async (control) => {
      const { phone, sosId } = await setUpAlarm();

      phone.services.alarm[control](sosId);
      await phone.restart();

      expect(phone.platform.siren.startDurationsMs).toEqual([]);
      expect(getCurrentAlarm(phone)).toBeNull();
    }
  );
});

describe('a push', () => {
  const setUpPushOnlyAlarm = async () => {
    const phone = await community.addGuard({ os: 'ios' });
    await phone.goOffline();
    const sosId = await community.triggerSos();
    phone.platform.pushGateway.emitMessage({ sosId, personName: PERSON_NAME });
    return { phone, sosId };
  };

  it('alarms with only a name', async () => {
    const { phone, sosId } = await setUpPushOnlyAlarm();

    expect(getCurrentAlarm(phone)).toMatchObject({ id: sosId, personName: PERSON_NAME });
    expect(phone.platform.siren.isPlaying).toBe(true);
  });

  it('keeps alarming after a restart offline', async () => {
    const { phone, sosId } = await setUpPushOnlyAlarm();

    await phone.restart();

    expect(getAlarmedIds(phone)).toEqual([sosId]);
  });

  it('makes the app fetch the event', async () => {
    const phone = await community.addGuard({ os: 'ios' });
    phone.getSocket().stall();
    const sosId = await community.triggerSos();

    phone.platform.pushGateway.emitMessage({ sosId, personName: PERSON_NAME });
    await community.waitUntilIdle();

    expect(getDisplayedEvent(phone, sosId)).toMatchObject(PERSON_POSITION);
  });

  it('does not alarm again when it repeats after the acknowledgement', async () => {
    const { phone, sosId } = await setUpPushOnlyAlarm();
    phone.services.alarm.silenceAlarm(sosId);
    const message = { sosId, personName: PERSON_NAME };

    phone.platform.pushGateway.playScript([{ delayMs: 30_000, message }]);
    await community.advanceTime(30_000);
    await phone.goOnline();

    expect(getAlarmedIds(phone)).toEqual([sosId]);
  });

  it('stays acknowledged when another event arrives before its own', async () => {
    const { phone, sosId } = await setUpPushOnlyAlarm();
    phone.services.alarm.viewAlarm(sosId);
    const otherId = await community.triggerSos();
    phone.network.clearFaults();

    await phone.services.fetchEvent(otherId);
    phone.services.alarm.viewAlarm(otherId);
    await phone.goOnline();

    expect(getAlarmedIds(phone)).toEqual([sosId, otherId]);
  });

  it('lets the guard respond before the event is known', async () => {
    const { phone, sosId } = await setUpPushOnlyAlarm();

    phone.services.alarm.respondToAlarm(sosId);
    await phone.goOnline();

    expect((await community.getSosEvent(sosId)).responders).toHaveLength(1);
  });

  it('starts no siren if its SOS is known to be cancelled', async () => {
    const { phone, sosId } = await setUpAlarm({ os: 'ios' });
    await community.cancelSos(sosId);
    await phone.goOffline();
    await phone.restart();

    phone.platform.pushGateway.emitMessage({ sosId, personName: PERSON_NAME });

    expect(phone.platform.siren.startDurationsMs).toEqual([]);
  });

  it('stops alarming when the fetched event is cancelled', async () => {
    const phone = await community.addGuard({ os: 'ios' });
    phone.getSocket().stall();
    const sosId = await community.triggerSos();
    await community.cancelSos(sosId);

    phone.platform.pushGateway.emitMessage({ sosId, personName: PERSON_NAME });
    expect(phone.platform.siren.isPlaying).toBe(true);
    await community.waitUntilIdle();

    expect(phone.platform.siren.isPlaying).toBe(false);
  });

  it('stops alarming when the server returns 404 for its SOS', async () => {
    const phone = await community.addGuard({ os: 'ios' });

    phone.platform.pushGateway.emitMessage({ sosId: 'unknown', personName: PERSON_NAME });
    await community.waitUntilIdle();

    expect(phone.platform.siren.isPlaying).toBe(false);
    expect(getCurrentAlarm(phone)).toBeNull();
  });

  it("keeps alarming when a proxy answers the event's request with 404", async () => {
    const phone = await community.addGuard({ os: 'ios' });
    await phone.goOffline(createHtmlFault(404));
    const sosId = await community.triggerSos();

    phone.platform.pushGateway.emitMessage({ sosId, personName: PERSON_NAME });
    await community.waitUntilIdle();

    expect(phone.platform.siren.isPlaying).toBe(true);
  });
});

describe('the receipt', () => {
  it('reaches the server when the alarm sounds', async () => {
    const { sosId } = await setUpAlarm();

    expect((await community.getSosEvent(sosId)).alertedCount).toBe(1);
  });

  it('survives an outage and a restart', async () => {
    const phone = await community.addGuard();
    phone.network.addFault({ type: 'refuse' });
    const sosId = await community.triggerSos();
    phone.services.alarm.viewAlarm(sosId);
    await phone.restart();

    await phone.goOnline();

    expect((await community.getSosEvent(sosId)).alertedCount).toBe(1);
  });

  it('is not blocked by that of an unknown SOS', async () => {
    const phone = await community.addGuard({ os: 'ios' });
    phone.platform.pushGateway.emitMessage({ sosId: 'unknown', personName: PERSON_NAME });

    const sosId = await community.triggerSos();

    expect((await community.getSosEvent(sosId)).alertedCount).toBe(1);
  });
});

import { PERSON_NAME } from '../../harness/community';
import type { TestPhone } from '../../harness/phone';
import { community } from '../../setup/community';
import { MINUTE_MS } from '../support/durations';
import {
  getAlarmedIds,
  getCurrentAlarm,
  getDisplayedNotices,
  getRequestedScreens,
} from '../support/phone-state';
import { setUpAlarm } from '../support/scenarios';

const triggerTwoEvents = async () => {
  const olderId = await community.triggerSos();
  await community.advanceTime(1000);
  return { olderId, newerId: await community.triggerSos() };
};

const setUpTwoAlarms = async () => {
  const phone = await community.addGuard();
  return { phone, ...(await triggerTwoEvents()) };
};

describe('several SOS events', () => {
  it('sound one at a time', async () => {
    const { phone, olderId } = await setUpTwoAlarms();

    expect(getAlarmedIds(phone)).toEqual([olderId]);
    expect(phone.stores.alarm.getState().queueLength).toBe(2);
  });

  it('sound oldest first when they arrive together', async () => {
    const { olderId } = await triggerTwoEvents();

    const phone = await community.addGuard();

    expect(getAlarmedIds(phone)).toEqual([olderId]);
  });

  it.each(['respondToAlarm', 'viewAlarm', 'silenceAlarm'] as const)(
    'sound the next one after %s',
    async (control) => {
      const { phone, olderId, newerId } = await setUpTwoAlarms();

      phone.services.alarm[control](olderId);
      await community.waitUntilIdle();

      expect(phone.platform.siren.isPlaying).toBe(true);
      expect([...phone.platform.notifier.displayedAlarms.keys()]).toEqual([newerId]);
    }
  );

  it('sound the next one when the first is cancelled', async () => {
    const { phone, olderId, newerId } = await setUpTwoAlarms();

    await community.cancelSos(olderId);

    expect(getCurrentAlarm(phone)).toMatchObject({ id: newerId, status: 'sounding' });
    expect(phone.platform.siren.isPlaying).toBe(true);
  });

  it('get 3 minutes each', async () => {
    const { phone } = await setUpTwoAlarms();

    await community.advanceTime(6 * MINUTE_MS - 1001);
    expect(phone.platform.siren.isPlaying).toBe(true);
    await community.advanceTime(1);
    expect(phone.platform.siren.isPlaying).toBe(false);
  });

  it('skip one that closes while it is queued', async () => {
    const { phone, olderId, newerId } = await setUpTwoAlarms();

    await community.cancelSos(newerId);
    phone.services.alarm.viewAlarm(olderId);

    expect(getAlarmedIds(phone)).toEqual([olderId]);
  });

  it('replace a silenced Alarm screen', async () => {
    const { phone, sosId } = await setUpAlarm();
    phone.services.alarm.silenceAlarm(sosId);

    const nextId = await community.triggerSos();

    expect(getCurrentAlarm(phone)).toMatchObject({ id: nextId, status: 'sounding' });
    expect(phone.platform.siren.startDurationsMs).toEqual([180_000, 180_000]);
  });

  it("keep sounding when another event's notice is tapped", async () => {
    const { phone, olderId, newerId } = await setUpTwoAlarms();
    await community.advanceTime(3 * MINUTE_MS);

    phone.platform.notifier.emitEvent({ type: 'openSos', sosId: olderId });

    expect(getCurrentAlarm(phone)).toMatchObject({ id: newerId, status: 'sounding' });
  });
});

describe('the closure of the current alarm while the guard responds to another SOS', () => {
  const setUpClosure = async () => {
    const { phone, olderId, newerId } = await setUpTwoAlarms();
    phone.services.alarm.respondToAlarm(olderId);
    await community.cancelSos(newerId);
    return { phone, olderId, newerId };
  };

  it('keeps the detail of the active SOS', async () => {
    const { phone, olderId } = await setUpClosure();

    expect(getRequestedScreens(phone)).toEqual([{ screen: 'sos', sosId: olderId }]);
  });

  it('posts a silent notice in the foreground', async () => {
    const { phone, newerId } = await setUpClosure();

    expect(getDisplayedNotices(phone)).toMatchObject([
      { body: 'Cancelled by sender', isAudible: false, sosId: newerId },
    ]);
  });
});

describe('an older SOS that arrives after a newer one', () => {
  const setUpReorderedAlarms = async () => {
    const phone = await community.addGuard({ os: 'ios' });
    await phone.goOffline();
    const { olderId, newerId } = await triggerTwoEvents();
    phone.platform.pushGateway.emitMessage({ sosId: newerId, personName: PERSON_NAME });
    await phone.goOnline();
    return { phone, olderId, newerId };
  };

  it('waits until the newer one is acknowledged', async () => {
    const { phone, olderId, newerId } = await setUpReorderedAlarms();
    expect(getAlarmedIds(phone)).toEqual([newerId]);

    phone.services.alarm.viewAlarm(newerId);

    expect(getAlarmedIds(phone)).toEqual([newerId, olderId]);
  });

  it('has the only alarm notification after a restart', async () => {
    const { phone, olderId } = await setUpReorderedAlarms();

    await phone.restart();

    expect([...phone.platform.notifier.displayedAlarms.keys()]).toEqual([olderId]);
  });
});

describe.each<[string, (phone: TestPhone, alarmId: string) => void]>([
  ['the screen', (phone, alarmId) => phone.services.alarm.silenceAlarm(alarmId)],
  [
    'the notification',
    (phone, alarmId) => phone.platform.notifier.emitEvent({ type: 'silenceAlarm', alarmId }),
  ],
])('Silence on %s', (_name, tapSilence) => {
  it('does not dismiss two alarms on a double tap', async () => {
    const { phone, olderId, newerId } = await setUpTwoAlarms();

    tapSilence(phone, olderId);
    await community.advanceTime(300);
    tapSilence(phone, newerId);

    expect(getCurrentAlarm(phone)).toMatchObject({ id: newerId, status: 'sounding' });
  });

  it('works on the next alarm after a second', async () => {
    const { phone, olderId, newerId } = await setUpTwoAlarms();

    tapSilence(phone, olderId);
    await community.advanceTime(1000);
    tapSilence(phone, newerId);

    expect(getCurrentAlarm(phone)).toMatchObject({ id: newerId, status: 'silenced' });
  });

  it('does not apply to the next alarm when it arrives late', async () => {
    const { phone, olderId, newerId } = await setUpTwoAlarms();
    await community.cancelSos(olderId);
    await community.advanceTime(1000);

    tapSilence(phone, olderId);

    expect(getCurrentAlarm(phone)).toMatchObject({ id: newerId, status: 'sounding' });
  });
});

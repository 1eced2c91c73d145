import { PERSON_NAME } from '../../harness/community';
import type { TestPhone } from '../../harness/phone';
import { community } from '../../setup/community';
import { HOUR_MS, MINUTE_MS } from '../support/durations';
import { getCurrentAlarm, getDisplayedNotices, getRequestedScreens } from '../support/phone-state';
import { createDeferred } from '../support/promises';
import {
  addOtherResponder,
  getPositionNorthOfPerson,
  resolveByOtherGuard,
  type Scenario,
  setUpAlarm,
} from '../support/scenarios';

const EXITS: [string, (scenario: Scenario) => unknown][] = [
  ["I'm responding", ({ phone, sosId }) => phone.services.alarm.respondToAlarm(sosId)],
  ['View', ({ phone, sosId }) => phone.services.alarm.viewAlarm(sosId)],
  ['Silence', ({ phone, sosId }) => phone.services.alarm.silenceAlarm(sosId)],
  [
    "the notification's Silence",
    ({ phone, sosId }) =>
      phone.platform.notifier.emitEvent({ type: 'silenceAlarm', alarmId: sosId }),
  ],
  ['a cancellation', ({ sosId }) => community.cancelSos(sosId)],
  ["another guard's Resolve", ({ sosId }) => resolveByOtherGuard(sosId)],
  ['a revocation', () => community.revokePin()],
  ['sign-out', ({ phone }) => phone.services.session.signOut()],
  ['the 3-minute limit', () => community.advanceTime(3 * MINUTE_MS)],
];

/** Makes the siren and the notification start only when the returned function is called. */
const deferOutputs = ({ platform: { notifier, siren } }: TestPhone) => {
  const { promise, resolve } = createDeferred();
  const { start } = siren;
  const { showAlarm } = notifier;
  siren.start = (durationMs) => promise.then(() => start(durationMs));
  notifier.showAlarm = (notification) => promise.then(() => showAlarm(notification));
  return resolve;
};

describe.each(EXITS)('%s', (_name, exitAlarm) => {
  it('stops the siren and removes the notification', async () => {
    const { phone, sosId } = await setUpAlarm();

    await exitAlarm({ phone, sosId });
    await community.waitUntilIdle();

    expect(phone.platform.siren.isPlaying).toBe(false);
    expect(phone.platform.notifier.displayedAlarms.size).toBe(0);
  });

  it('stops a siren and a notification that are still starting', async () => {
    const phone = await community.addGuard();
    const finishStarting = deferOutputs(phone);
    const sosId = await community.triggerSos();

    await exitAlarm({ phone, sosId });
    await community.waitUntilIdle();
    finishStarting();
    await community.waitUntilIdle();

    expect(phone.platform.siren).toMatchObject({ isPlaying: false, startDurationsMs: [180_000] });
    expect(phone.platform.notifier.displayedAlarms.size).toBe(0);
  });
});

describe('the Alarm screen', () => {
  it.each(['respondToAlarm', 'viewAlarm'] as const)(
    'is replaced by the detail on %s',
    async (control) => {
      const { phone, sosId } = await setUpAlarm();

      phone.services.alarm[control](sosId);

      expect(getCurrentAlarm(phone)).toBeNull();
      expect(getRequestedScreens(phone)).toEqual([{ screen: 'sos', sosId }]);
    }
  );

  it("creates a responder on I'm responding", async () => {
    const { phone, sosId } = await setUpAlarm();

    phone.services.alarm.respondToAlarm(sosId);

    expect((await community.getSosEvent(sosId)).responders).toMatchObject([
      { label: 'Gate 2', state: 'responding' },
    ]);
  });

  it('creates no responder on View', async () => {
    const { phone, sosId } = await setUpAlarm();

    phone.services.alarm.viewAlarm(sosId);

    expect((await community.getSosEvent(sosId)).responders).toEqual([]);
  });

  it('stays after Silence while the event changes', async () => {
    const { phone, sosId } = await setUpAlarm();

    phone.services.alarm.silenceAlarm(sosId);
    await community.movePerson(sosId, getPositionNorthOfPerson(50));

    expect(getCurrentAlarm(phone)).toMatchObject({ id: sosId, status: 'silenced' });
    expect(phone.platform.siren.isPlaying).toBe(false);
  });

  it('closes on Close', async () => {
    const { phone, sosId } = await setUpAlarm();
    phone.services.alarm.silenceAlarm(sosId);

    phone.services.alarm.closeAlarm(sosId);

    expect(getCurrentAlarm(phone)).toBeNull();
    expect(getRequestedScreens(phone)).toEqual([]);
  });

  it("keeps sounding on another guard's response", async () => {
    const { phone, sosId } = await setUpAlarm();

    await addOtherResponder(sosId);

    expect(phone.platform.siren).toMatchObject({ isPlaying: true, startDurationsMs: [180_000] });
  });

  it('is replaced by the detail when its SOS closes', async () => {
    const { phone, sosId } = await setUpAlarm();

    await community.cancelSos(sosId);

    expect(getCurrentAlarm(phone)).toBeNull();
    expect(getRequestedScreens(phone)).toEqual([{ screen: 'sos', sosId }]);
  });

  it('posts a silent notice when its SOS closes in the background', async () => {
    const { phone, sosId } = await setUpAlarm();
    await phone.setForeground(false);

    await community.cancelSos(sosId);

    expect(getDisplayedNotices(phone)).toMatchObject([
      { body: 'Cancelled by sender', isAudible: false, sosId },
    ]);
  });
});

describe('the siren duration', () => {
  it.each([0, 3 * HOUR_MS, -3 * HOUR_MS])(
    'is 3 minutes when the clock jumps by %i ms',
    async (clockOffsetMs) => {
      const { phone } = await setUpAlarm();
      phone.device.clockOffsetMs = clockOffsetMs;

      await community.advanceTime(3 * MINUTE_MS - 1);
      expect(phone.platform.siren.isPlaying).toBe(true);
      await community.advanceTime(1);
      expect(phone.platform.siren.isPlaying).toBe(false);
    }
  );

  it('resumes after a restart, without the time that the app was not running', async () => {
    const { phone } = await setUpAlarm();
    await community.advanceTime(MINUTE_MS);
    await phone.kill();
    await community.advanceTime(HOUR_MS);

    await phone.restart();
    await community.advanceTime(2 * MINUTE_MS);

    expect(phone.platform.siren).toMatchObject({ isPlaying: false, startDurationsMs: [120_000] });
  });
});

describe('a timed-out alarm', () => {
  const setUpTimedOutAlarm = async () => {
    const scenario = await setUpAlarm();
    await community.advanceTime(3 * MINUTE_MS);
    return scenario;
  };

  it('keeps its screen', async () => {
    const { phone, sosId } = await setUpTimedOutAlarm();

    expect(getCurrentAlarm(phone)).toMatchObject({ id: sosId, status: 'timedOut' });
  });

  it('posts a notice', async () => {
    const { phone, sosId } = await setUpTimedOutAlarm();

    expect(getDisplayedNotices(phone)).toMatchObject([
      { title: `Missed SOS: ${PERSON_NAME}`, sosId },
    ]);
  });

  it('does not sound again after a restart', async () => {
    const { phone } = await setUpTimedOutAlarm();

    await phone.restart();

    expect(phone.platform.siren.startDurationsMs).toEqual([]);
  });

  it('opens the detail when its notice is tapped', async () => {
    const { phone, sosId } = await setUpTimedOutAlarm();

    phone.platform.notifier.emitEvent({ type: 'openSos', sosId });

    expect(getCurrentAlarm(phone)).toBeNull();
    expect(getRequestedScreens(phone)).toEqual([{ screen: 'sos', sosId }]);
  });

  it('removes its notice once acknowledged', async () => {
    const { phone, sosId } = await setUpTimedOutAlarm();

    phone.services.alarm.viewAlarm(sosId);

    expect(getDisplayedNotices(phone)).toEqual([]);
  });
});

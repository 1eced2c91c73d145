import { PERSON_NAME } from '../../harness/community';
import type { TestPhone } from '../../harness/phone';
import { community } from '../../setup/community';
import { HOUR_MS, MINUTE_MS } from '../support/durations';
import { getDisplayedNotices } from '../support/phone-state';
import {
  addOtherResponder,
  getPositionNorthOfPerson,
  GUARD_POSITION,
  resolveByOtherGuard,
  type Scenario,
  setUpAlarm,
  setUpViewer,
} from '../support/scenarios';

const REMINDER_TITLE = `Nobody is responding to ${PERSON_NAME}`;

const getReminderCount = (phone: TestPhone) =>
  phone.platform.notifier.noticeLog.filter(({ title }) => title === REMINDER_TITLE).length;

describe('reminders of an SOS that nobody responds to', () => {
  it('begin 2 minutes after the acknowledgement, audibly and without the siren', async () => {
    const { phone, sosId } = await setUpViewer();

    await community.advanceTime(2 * MINUTE_MS - 1);
    expect(getReminderCount(phone)).toBe(0);
    await community.advanceTime(1);

    expect(getDisplayedNotices(phone)).toMatchObject([
      { title: REMINDER_TITLE, isAudible: true, sosId },
    ]);
    expect(phone.platform.siren).toMatchObject({ warningCount: 1, isPlaying: false });
  });

  it('begin 2 minutes after the siren times out', async () => {
    const { phone } = await setUpAlarm();

    await community.advanceTime(5 * MINUTE_MS - 1);
    expect(getReminderCount(phone)).toBe(0);
    await community.advanceTime(1);
    expect(getReminderCount(phone)).toBe(1);
  });

  it('repeat every 2 minutes, five times at most', async () => {
    const { phone } = await setUpViewer();

    for (const expectedCount of [1, 2, 3, 4, 5, 5, 5]) {
      await community.advanceTime(2 * MINUTE_MS);
      expect(getReminderCount(phone)).toBe(expectedCount);
    }
  });

  it('are not postponed by changes to the event', async () => {
    const { phone, sosId } = await setUpViewer();

    await community.advanceTime(MINUTE_MS);
    await community.movePerson(sosId, getPositionNorthOfPerson(50));
    await community.advanceTime(MINUTE_MS);

    expect(getReminderCount(phone)).toBe(1);
  });

  it('are counted for each SOS', async () => {
    const { phone } = await setUpViewer();
    phone.services.alarm.viewAlarm(await community.triggerSos());

    await community.advanceTime(20 * MINUTE_MS);

    expect(getReminderCount(phone)).toBe(10);
  });

  it.each<[string, (scenario: Scenario) => unknown]>([
    ['this guard responds', ({ phone, sosId }) => phone.services.actions.startResponding(sosId)],
    ['another guard responds', ({ sosId }) => addOtherResponder(sosId)],
    ['the SOS is cancelled', ({ sosId }) => community.cancelSos(sosId)],
    ['the SOS is resolved', ({ sosId }) => resolveByOtherGuard(sosId)],
  ])('stop and are removed when %s', async (_name, endReminders) => {
    const { phone, sosId } = await setUpViewer();
    await community.advanceTime(3 * MINUTE_MS);

    await endReminders({ phone, sosId });
    await community.advanceTime(90_000);

    expect(getReminderCount(phone)).toBe(1);
    expect(getDisplayedNotices(phone)).toEqual([]);
  });

  it.each<[string, (scenario: Scenario) => void]>([
    ['withdraws', ({ phone, sosId }) => phone.services.actions.withdrawResponse(sosId)],
    ['signs out', ({ phone }) => phone.services.session.signOut()],
  ])('start again when the last responder %s', async (_name, leaveEvent) => {
    const { phone, sosId } = await setUpViewer();
    await community.advanceTime(15 * MINUTE_MS);
    const otherPhone = await addOtherResponder(sosId);

    leaveEvent({ phone: otherPhone, sosId });
    await otherPhone.setForeground(false);
    await community.advanceTime(15 * MINUTE_MS);

    expect(getReminderCount(phone)).toBe(10);
  });
});

describe('a responder', () => {
  it('stops counting after 2 minutes without an update', async () => {
    const { phone, sosId } = await setUpViewer();
    const otherPhone = await addOtherResponder(sosId);
    await otherPhone.kill();

    await community.advanceTime(4 * MINUTE_MS - 1);
    expect(getReminderCount(phone)).toBe(0);
    await community.advanceTime(1);
    expect(getReminderCount(phone)).toBe(1);
  });

  it('stops counting on time when the clock is set back before a restart', async () => {
    const { phone, sosId } = await setUpViewer();
    await addOtherResponder(sosId);
    phone.device.clockOffsetMs = -3 * HOUR_MS;

    await phone.restart();
    await community.advanceTime(4 * MINUTE_MS);

    expect(getReminderCount(phone)).toBe(1);
  });

  it('counts while sending positions, even without moving', async () => {
    const { phone, sosId } = await setUpViewer();
    const otherPhone = await addOtherResponder(sosId);

    for (let minuteCount = 0; minuteCount < 5; minuteCount += 1) {
      otherPhone.platform.locationProvider.emitFix(GUARD_POSITION);
      await community.advanceTime(MINUTE_MS);
    }

    expect(getReminderCount(phone)).toBe(0);
  });

  it('counts without updates after arriving', async () => {
    const { phone, sosId } = await setUpViewer();
    const otherPhone = await addOtherResponder(sosId);

    otherPhone.services.actions.markArrived(sosId);
    await community.advanceTime(10 * MINUTE_MS);

    expect(getReminderCount(phone)).toBe(0);
  });

  it('counts without updates on their own phone', async () => {
    const { phone, sosId } = await setUpAlarm();

    phone.services.alarm.respondToAlarm(sosId);
    await community.advanceTime(10 * MINUTE_MS);

    expect(getReminderCount(phone)).toBe(0);
  });
});

describe('a restart', () => {
  it('makes no sound, even when a reminder is overdue', async () => {
    const { phone } = await setUpViewer();
    await phone.kill();
    await community.advanceTime(5 * MINUTE_MS);

    await phone.restart();
    await community.advanceTime(MINUTE_MS);

    expect(phone.platform.siren).toMatchObject({ warningCount: 0, startDurationsMs: [] });
    expect(phone.platform.notifier.noticeLog).toEqual([]);
  });

  it('continues the count of reminders', async () => {
    const { phone } = await setUpViewer();
    await community.advanceTime(7 * MINUTE_MS);

    await phone.restart();
    await community.advanceTime(20 * MINUTE_MS);

    expect(getReminderCount(phone)).toBe(2);
  });
});

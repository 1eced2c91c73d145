import { PERSON_NAME } from '../../harness/community';
import type { TestPhone } from '../../harness/phone';
import { waitUntil } from '../../harness/wait-until';
import { community } from '../../setup/community';
import { MINUTE_MS } from '../support/durations';
import { getAlarmedIds, getCurrentAlarm, getDisplayedNotices } from '../support/phone-state';
import { type Scenario, setUpViewer } from '../support/scenarios';

const getDrillStatus = (phone: TestPhone) => phone.stores.drill.getState().status;

/** The test server fires a drill at once. The stalled socket holds it until `deliverDrill`. */
const setUpPendingDrill = async () => {
  const phone = await community.addGuard();
  phone.getSocket().stall();
  await phone.services.requestDrill();
  return phone;
};

const deliverDrill = async (phone: TestPhone) => {
  phone.getSocket().resume();
  await waitUntil(() => getDrillStatus(phone) === 'arrived');
  await community.waitUntilIdle();
};

describe('a drill', () => {
  it('is pending and silent until the server sends it', async () => {
    const phone = await setUpPendingDrill();

    await community.advanceTime(10_000);

    expect(getDrillStatus(phone)).toBe('pending');
    expect(phone.platform.siren.isPlaying).toBe(false);
  });

  it('sounds the siren and is marked as a drill', async () => {
    const phone = await setUpPendingDrill();

    await deliverDrill(phone);

    expect(phone.platform.siren.isPlaying).toBe(true);
    expect(getCurrentAlarm(phone)?.kind).toBe('drill');
    expect(phone.platform.notifier.alarmLog).toMatchObject([
      { title: 'Drill: this is not a real SOS' },
    ]);
  });

  it('reaches no other phone', async () => {
    const otherPhone = await community.addGuard();

    await deliverDrill(await setUpPendingDrill());
    await otherPhone.services.refreshEvents();

    expect(getAlarmedIds(otherPhone)).toEqual([]);
  });

  it('arrives by poll', async () => {
    const phone = await setUpPendingDrill();

    await waitUntil(async () => {
      await phone.services.refreshEvents();
      return getDrillStatus(phone) === 'arrived';
    });

    expect(phone.platform.siren.isPlaying).toBe(true);
  });

  it('is not reported as missed after it has arrived', async () => {
    const phone = await setUpPendingDrill();
    await deliverDrill(phone);

    await community.advanceTime(MINUTE_MS);

    expect(getDrillStatus(phone)).toBe('arrived');
    expect(getDisplayedNotices(phone)).toEqual([]);
  });

  it('does not sound again when a poll repeats it after a restart', async () => {
    const phone = await setUpPendingDrill();
    await deliverDrill(phone);

    await phone.restart();

    expect(getAlarmedIds(phone)).toEqual([]);
  });

  it('leaves no alarm notification when the app restarts while it sounds', async () => {
    const phone = await setUpPendingDrill();
    await deliverDrill(phone);

    await phone.restart();

    expect(phone.platform.notifier.displayedAlarms.size).toBe(0);
  });

  it('does not sound again when its push arrives after a later drill', async () => {
    const phone = await community.addGuard({ os: 'ios' });

    for (const drillId of ['first', 'second', 'first']) {
      phone.platform.pushGateway.emitMessage({ drillId });
      phone.services.alarm.closeAlarm(drillId);
    }

    expect(getAlarmedIds(phone)).toEqual(['first', 'second']);
  });

  it('does not sound after sign-out', async () => {
    const phone = await community.addGuard({ os: 'ios' });
    phone.services.session.signOut();

    phone.platform.pushGateway.emitMessage({ drillId: 'late' });

    expect(getAlarmedIds(phone)).toEqual([]);
  });

  it('is reported audibly, with what to check, when it does not arrive', async () => {
    const phone = await setUpPendingDrill();
    await phone.goOffline();

    await community.advanceTime(30_000);

    expect(getDrillStatus(phone)).toBe('missed');
    expect(getDisplayedNotices(phone)).toMatchObject([
      {
        title: 'The drill did not arrive',
        body: "Check this phone's connection and permissions, then try again.",
        isAudible: true,
      },
    ]);
  });

  it('is not queued offline', async () => {
    const phone = await community.addGuard();
    await phone.goOffline();

    await phone.services.requestDrill();
    await phone.goOnline();

    expect(getDrillStatus(phone)).toBe('notStarted');
    expect(phone.network.getRequests(/drill$/)).toHaveLength(1);
  });
});

describe('a real SOS', () => {
  it('replaces a sounding drill', async () => {
    const phone = await setUpPendingDrill();
    await deliverDrill(phone);

    const sosId = await community.triggerSos();

    expect(getCurrentAlarm(phone)).toMatchObject({ id: sosId, status: 'sounding' });
    expect([...phone.platform.notifier.displayedAlarms.keys()]).toEqual([sosId]);
  });

  it.each<[string, (scenario: Scenario) => void]>([
    ['sounding', () => undefined],
    ['silenced', ({ phone, sosId }) => phone.services.alarm.silenceAlarm(sosId)],
    ['responded to', ({ phone, sosId }) => phone.services.alarm.respondToAlarm(sosId)],
  ])('that is %s is not interrupted by a drill requested before it', async (_name, handleAlarm) => {
    const phone = await setUpPendingDrill();
    const sosId = await community.triggerSos();
    phone.platform.pushGateway.emitMessage({ sosId, personName: PERSON_NAME });
    handleAlarm({ phone, sosId });

    await deliverDrill(phone);

    expect(getAlarmedIds(phone)).toEqual([sosId]);
  });

  it('does not suppress a drill requested after it', async () => {
    const { phone } = await setUpViewer();

    await phone.services.requestDrill();
    await deliverDrill(phone);

    expect(getCurrentAlarm(phone)).toMatchObject({ kind: 'drill', status: 'sounding' });
  });
});

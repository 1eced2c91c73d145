import { PERSON_NAME } from '../../harness/community';
import { community } from '../../setup/community';
import { getDisplayedNotices } from '../support/phone-state';
import {
  getPositionNorthOfPerson,
  resolveByOtherGuard,
  type Scenario,
  setUpResponder,
  setUpViewer,
} from '../support/scenarios';

const openNavigationApp = async ({ phone, sosId }: Scenario) => {
  await phone.services.openDirections(sosId);
  await phone.setForeground(false);
};

const setUpNavigatingResponder = async () => {
  const scenario = await setUpResponder();
  await openNavigationApp(scenario);
  return { ...scenario, notices: scenario.phone.platform.notifier.noticeLog };
};

describe('a responder in the navigation app', () => {
  it('is notified audibly of a cancellation', async () => {
    const { notices, sosId } = await setUpNavigatingResponder();

    await community.cancelSos(sosId);

    expect(notices).toMatchObject([
      { title: `SOS cancelled: ${PERSON_NAME}`, isAudible: true, sosId },
    ]);
  });

  it('is notified audibly of a resolution, with the label', async () => {
    const { notices, sosId } = await setUpNavigatingResponder();

    await resolveByOtherGuard(sosId);

    expect(notices).toMatchObject([{ body: 'Resolved by Patrol', isAudible: true }]);
  });

  it('is notified once of a closure during an outage', async () => {
    const { notices, phone, sosId } = await setUpNavigatingResponder();
    await phone.goOffline();
    await community.cancelSos(sosId);
    await community.advanceTime(20_000);

    await phone.goOnline();

    expect(notices).toMatchObject([{ body: 'Cancelled by sender' }]);
  });

  it('is notified of a closure that happened while the app was not running', async () => {
    const { phone, sosId } = await setUpNavigatingResponder();
    await phone.kill();
    await community.cancelSos(sosId);

    await phone.restart(({ appLifecycle }) => appLifecycle.setForeground(false));

    expect(getDisplayedNotices(phone)).toMatchObject([{ body: 'Cancelled by sender' }]);
  });

  it.each([
    ['medicalNeeded', 'Medical needed'],
    ['policeNeeded', 'Police needed'],
  ] as const)('is notified when %s is set, and not when it is cleared', async (flag, label) => {
    const { notices, sosId } = await setUpNavigatingResponder();
    const otherPhone = await community.addGuard();

    for (const value of [true, false]) {
      otherPhone.services.actions.setFlag(sosId, flag, value);
      await community.advanceTime(20_000);
    }

    expect(notices).toMatchObject([{ title: `${label}: ${PERSON_NAME}`, isAudible: true }]);
  });

  it('is not notified of their own actions when the server confirms them', async () => {
    const { phone, sosId } = await setUpResponder();
    await phone.goOffline();
    phone.services.actions.setFlag(sosId, 'policeNeeded', true);
    phone.services.actions.resolveEvent(sosId, '');
    await openNavigationApp({ phone, sosId });

    await phone.goOnline();

    expect(phone.platform.notifier.noticeLog).toEqual([]);
  });

  it('is notified once when the person is more than 100 m from the destination', async () => {
    const { notices, sosId } = await setUpNavigatingResponder();

    await community.movePerson(sosId, getPositionNorthOfPerson(99));
    expect(notices).toEqual([]);
    await community.movePerson(sosId, getPositionNorthOfPerson(101));
    expect(notices).toMatchObject([{ title: `${PERSON_NAME} has moved`, isAudible: true }]);
    await community.movePerson(sosId, getPositionNorthOfPerson(150));
    expect(notices).toHaveLength(1);
  });

  it('is notified of movement from the destination that Directions opened last', async () => {
    const { notices, phone, sosId } = await setUpNavigatingResponder();
    await community.movePerson(sosId, getPositionNorthOfPerson(150));
    await phone.setForeground(true);
    await openNavigationApp({ phone, sosId });

    await community.movePerson(sosId, getPositionNorthOfPerson(240));
    expect(notices).toHaveLength(1);
    await community.movePerson(sosId, getPositionNorthOfPerson(260));
    expect(notices).toHaveLength(2);
  });
});

describe('movement of the person', () => {
  it.each(['markArrived', 'withdrawResponse'] as const)(
    'is not reported after %s',
    async (action) => {
      const { notices, phone, sosId } = await setUpNavigatingResponder();
      await phone.setForeground(true);
      phone.services.actions[action](sosId);
      await phone.setForeground(false);

      await community.movePerson(sosId, getPositionNorthOfPerson(150));

      expect(notices).toEqual([]);
    }
  );

  it('is reported after a withdrawal from another SOS', async () => {
    const { phone, sosId } = await setUpResponder();
    const otherId = await community.triggerSos();
    phone.services.alarm.respondToAlarm(otherId);
    await phone.services.openDirections(sosId);
    phone.services.actions.withdrawResponse(otherId);
    await phone.setForeground(false);

    await community.movePerson(sosId, getPositionNorthOfPerson(150));

    expect(getDisplayedNotices(phone)).toMatchObject([{ title: `${PERSON_NAME} has moved` }]);
  });
});

describe('a cancellation', () => {
  it("is reported to a guard who opened Directions without I'm responding", async () => {
    const { phone, sosId } = await setUpViewer();
    await openNavigationApp({ phone, sosId });

    await community.cancelSos(sosId);

    expect(getDisplayedNotices(phone)).toHaveLength(1);
  });

  it('posts no notice to a responder who has the app in the foreground', async () => {
    const { phone, sosId } = await setUpResponder();

    await community.cancelSos(sosId);
    await phone.setForeground(false);

    expect(getDisplayedNotices(phone)).toEqual([]);
  });

  it('posts no notice to a guard who only viewed the event', async () => {
    const { phone, sosId } = await setUpViewer();
    await phone.setForeground(false);

    await community.cancelSos(sosId);

    expect(getDisplayedNotices(phone)).toEqual([]);
  });
});

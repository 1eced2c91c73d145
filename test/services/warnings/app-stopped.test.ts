import { createFakeDutyService } from '../../../dev/fakes/duty-service';
import type { FakePlatform } from '../../../dev/fakes/platform';
import type { TestPhone } from '../../harness/phone';
import { community } from '../../setup/community';
import { MINUTE_MS } from '../support/durations';
import { getDisplayedNotices } from '../support/phone-state';
import { createPendingPromise } from '../support/promises';

const getScheduledNotices = (phone: TestPhone) => [
  ...phone.platform.notifier.scheduledNotices.values(),
];

const displayScheduledNotices = (phone: TestPhone) => {
  const { displayedNotices, scheduledNotices } = phone.platform.notifier;
  for (const [id, { notice }] of scheduledNotices) displayedNotices.set(id, notice);
  scheduledNotices.clear();
};

describe('the app-stopped warning', () => {
  it('is scheduled, audible, at sign-in', async () => {
    const phone = await community.addPhone();
    expect(getScheduledNotices(phone)).toEqual([]);

    await phone.signIn(community.pin);

    expect(getScheduledNotices(phone)).toMatchObject([
      { notice: { title: 'Watchpost has stopped', isAudible: true } },
    ]);
  });

  it('stays between 1 and 3 minutes ahead while the app runs', async () => {
    const phone = await community.addGuard();
    await phone.setForeground(false);

    for (let elapsedMs = 7000; elapsedMs < 10 * MINUTE_MS; elapsedMs += 7000) {
      await community.advanceTime(7000);
      const dueTime = getScheduledNotices(phone)[0]?.dueTime;
      expect(dueTime).toBeGreaterThan(elapsedMs + MINUTE_MS);
      expect(dueTime).toBeLessThanOrEqual(elapsedMs + 3 * MINUTE_MS);
    }
  });

  it('is postponed by a process that starts in the background', async () => {
    const phone = await community.addGuard();

    await phone.restart(({ appLifecycle }) => appLifecycle.setForeground(false));
    await community.advanceTime(5 * MINUTE_MS);

    expect(getScheduledNotices(phone)[0]?.dueTime).toBeGreaterThan(6 * MINUTE_MS);
  });

  it('stays displayed until a process that was frozen has run for another minute', async () => {
    const phone = await community.addGuard();
    await phone.setForeground(false);
    await community.advanceTime(MINUTE_MS - 1);

    // Only the wall clock moves while the process is frozen.
    phone.device.clockOffsetMs = 2 * MINUTE_MS;
    displayScheduledNotices(phone);

    await community.advanceTime(MINUTE_MS);
    expect(getDisplayedNotices(phone)).toHaveLength(1);
    await community.advanceTime(1);
    expect(getDisplayedNotices(phone)).toEqual([]);
  });

  it('is scheduled again after a failure', async () => {
    const phone = await community.addPhone();
    jest
      .spyOn(phone.platform.notifier, 'scheduleNotice')
      .mockRejectedValueOnce(new Error('Native error'));

    await phone.signIn(community.pin);
    await community.advanceTime(1000);

    expect(getScheduledNotices(phone)).toHaveLength(1);
  });

  it('is cancelled at sign-out', async () => {
    const phone = await community.addGuard();

    phone.services.session.signOut();
    await community.advanceTime(2 * MINUTE_MS);

    expect(getScheduledNotices(phone)).toEqual([]);
  });

  it('is not used on an iPhone that push can reach', async () => {
    const phone = await community.addGuard({ os: 'ios' });

    await community.advanceTime(2 * MINUTE_MS);

    expect(getScheduledNotices(phone)).toEqual([]);
  });

  it('is used on an iPhone that push cannot reach', async () => {
    const phone = await community.addGuard({
      os: 'ios',
      configurePlatform: ({ pushGateway }) => {
        pushGateway.register = createPendingPromise;
      },
    });

    expect(getScheduledNotices(phone)).toHaveLength(1);
  });
});

describe('in the background, where Android refuses to start the duty service', () => {
  const refuseDutyService = (platform: FakePlatform) => {
    platform.appLifecycle.setForeground(false);
    platform.dutyService = createFakeDutyService();
    platform.dutyService.start = () => Promise.reject(new Error('Not allowed in the background'));
  };

  const setUpDisplayedWarning = async () => {
    const phone = await community.addGuard();
    displayScheduledNotices(phone);
    await phone.restart(refuseDutyService);
    return phone;
  };

  it('a new process leaves the displayed warning', async () => {
    const phone = await setUpDisplayedWarning();

    await community.advanceTime(2 * MINUTE_MS);

    expect(getDisplayedNotices(phone)).toMatchObject([{ title: 'Watchpost has stopped' }]);
  });

  it('opening the app removes the displayed warning', async () => {
    const phone = await setUpDisplayedWarning();

    await phone.setForeground(true);

    expect(getDisplayedNotices(phone)).toEqual([]);
    expect(getScheduledNotices(phone)).toHaveLength(1);
  });

  it('a sign-in still schedules the warning', async () => {
    const phone = await community.addGuard({ configurePlatform: refuseDutyService });

    expect(getScheduledNotices(phone)).toHaveLength(1);
  });
});

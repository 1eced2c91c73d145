import { createFakeDutyService } from '../../../dev/fakes/duty-service';
import { COMMUNITY_NAME } from '../../harness/community';
import { community } from '../../setup/community';

describe("Android's duty service", () => {
  it('does not run before sign-in', async () => {
    const phone = await community.addPhone();

    expect(phone.platform.dutyService?.notification).toBeNull();
  });

  it('starts at sign-in with the community name', async () => {
    const phone = await community.addGuard();

    expect(phone.platform.dutyService?.notification?.body).toContain(COMMUNITY_NAME);
  });

  it('stops at sign-out', async () => {
    const phone = await community.addGuard();

    phone.services.session.signOut();
    await community.waitUntilIdle();

    expect(phone.platform.dutyService?.notification).toBeNull();
  });

  it('shows an outage in its notification', async () => {
    const phone = await community.addGuard();

    await phone.goOffline();

    expect(phone.platform.dutyService?.notification?.title).toBe('On duty, offline');
  });

  it('restores its notification after an outage', async () => {
    const phone = await community.addGuard();
    await phone.goOffline();

    await phone.goOnline();

    expect(phone.platform.dutyService?.notification?.title).toBe('On duty');
  });

  it('is reported as missing until a start succeeds', async () => {
    const dutyService = createFakeDutyService();
    const startSpy = jest.spyOn(dutyService, 'start').mockRejectedValue(new Error('Not allowed'));
    const phone = await community.addGuard({
      configurePlatform: (platform) => {
        platform.dutyService = dutyService;
      },
    });
    expect(phone.stores.device.getState().runsInBackground).toBe(false);

    startSpy.mockRestore();
    await community.advanceTime(5000);

    expect(phone.stores.device.getState().runsInBackground).toBe(true);
  });
});

describe('the display', () => {
  it('is kept awake on duty', async () => {
    const phone = await community.addGuard();

    expect(phone.platform.display.isKeptAwake).toBe(true);
  });

  it('is not kept awake after sign-out', async () => {
    const phone = await community.addGuard();

    phone.services.session.signOut();

    expect(phone.platform.display.isKeptAwake).toBe(false);
  });

  describe('over the lock screen', () => {
    const addLockedGuard = () =>
      community.addGuard({
        configurePlatform: ({ display }) => {
          display.isLockScreenActive = true;
        },
      });

    it('detects an unlock that sends no lifecycle event', async () => {
      const phone = await addLockedGuard();
      expect(phone.stores.device.getState().isLocked).toBe(true);

      phone.platform.display.isLockScreenActive = false;
      await community.advanceTime(1000);

      expect(phone.stores.device.getState().isLocked).toBe(false);
    });

    it('detects the result of the unlock prompt at once', async () => {
      const phone = await addLockedGuard();

      phone.services.display.requestUnlock();
      await community.waitUntilIdle();

      expect(phone.stores.device.getState().isLocked).toBe(false);
    });
  });
});

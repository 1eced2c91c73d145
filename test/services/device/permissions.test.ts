import type { PermissionStatus } from '@/platform/permissions';
import { isPermissionMissing } from '@/stores/device';

import type { PhoneOptions, TestPhone } from '../../harness/phone';
import { community } from '../../setup/community';
import { getRequestedScreens, getSignInState } from '../support/phone-state';
import { createPendingPromise } from '../support/promises';
import { setUpAlarm, setUpResponder } from '../support/scenarios';

const LOCATION_DENIED: PermissionStatus = { id: 'location', state: 'denied' };

const createOptions = (status: PermissionStatus): PhoneOptions => ({
  configurePlatform: ({ permissions }) => permissions.setStatus(status),
});

const getMissingPermissions = (phone: TestPhone) =>
  phone.stores.device.getState().permissions.filter(isPermissionMissing);

describe('sign-in', () => {
  it('shows the prompts only after it succeeds', async () => {
    const phone = await community.addPhone();
    expect(phone.platform.permissions.promptCount).toBe(0);

    await phone.signIn(community.pin);

    expect(phone.platform.permissions.promptCount).toBe(1);
  });

  it('does not open the permission gate when every permission is granted', async () => {
    const phone = await community.addGuard();

    expect(getRequestedScreens(phone)).toEqual([]);
  });

  it.each<PermissionStatus>([
    { id: 'notifications', state: 'denied' },
    { id: 'doNotDisturb', state: 'alarmsBlocked' },
    { id: 'battery', state: 'denied' },
    { id: 'location', state: 'servicesOff' },
  ])('opens the permission gate when $id is $state', async (status) => {
    const phone = await community.addGuard(createOptions(status));

    expect(getRequestedScreens(phone)).toEqual([{ screen: 'permissions' }]);
  });

  it('does not open the gate for a permission that cannot be granted', async () => {
    const options = createOptions({ id: 'criticalAlerts', state: 'unavailable' });

    const phone = await community.addGuard({ os: 'ios', ...options });

    expect(getRequestedScreens(phone)).toEqual([]);
  });

  it('completes when the prompts throw', async () => {
    const phone = await community.addPhone();
    jest
      .spyOn(phone.platform.permissions, 'showPrompts')
      .mockRejectedValue(new Error('No activity'));

    await expect(phone.signIn(community.pin)).resolves.toBeNull();
    expect(getSignInState(phone).isSubmitting).toBe(false);
  });

  it('does not delay an alarm while a prompt is pending', async () => {
    const phone = await community.addPhone();
    phone.platform.permissions.showPrompts = createPendingPromise;
    void phone.services.session.signIn(community.pin, '');

    await community.triggerSos();

    expect(phone.platform.siren.isPlaying).toBe(true);
    expect(getSignInState(phone).isSubmitting).toBe(false);
  });
});

describe('the permission statuses', () => {
  it('are read again on a return from the system settings', async () => {
    const phone = await community.addGuard(createOptions(LOCATION_DENIED));
    await phone.setForeground(false);

    phone.platform.permissions.setStatus({ id: 'location', state: 'granted' });
    await phone.setForeground(true);

    expect(getMissingPermissions(phone)).toEqual([]);
  });

  it('are read again after Fix', async () => {
    const phone = await community.addGuard(createOptions(LOCATION_DENIED));

    await phone.services.permissions.requestFix(LOCATION_DENIED);

    expect(phone.platform.permissions.fixRequests).toEqual([LOCATION_DENIED]);
    expect(getMissingPermissions(phone)).toEqual([]);
  });

  it('follow a change in the quick settings within 10 s', async () => {
    const phone = await community.addGuard();

    phone.platform.permissions.setStatus({ id: 'doNotDisturb', state: 'alarmsBlocked' });
    await community.advanceTime(10_000);

    expect(getMissingPermissions(phone)).toMatchObject([{ id: 'doNotDisturb' }]);
  });
});

describe("I'm responding", () => {
  it('stops the siren and opens the gate, with no response, if location is denied', async () => {
    const { phone, sosId } = await setUpAlarm(createOptions(LOCATION_DENIED));
    expect(phone.platform.siren.isPlaying).toBe(true);

    phone.services.alarm.respondToAlarm(sosId);

    expect(phone.platform.siren.isPlaying).toBe(false);
    expect(getRequestedScreens(phone)).toEqual([
      { screen: 'sos', sosId },
      { screen: 'permissions' },
    ]);
    expect((await community.getSosEvent(sosId)).responders).toEqual([]);
  });

  it.each(['approximate', 'servicesOff'] as const)('works if location is %s', async (state) => {
    const { sosId } = await setUpResponder(createOptions({ id: 'location', state }));

    expect((await community.getSosEvent(sosId)).responders).toHaveLength(1);
  });
});

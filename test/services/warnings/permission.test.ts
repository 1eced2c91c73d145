import type { PermissionStatus } from '@/platform/permissions';

import type { TestPhone } from '../../harness/phone';
import { community } from '../../setup/community';
import { MINUTE_MS } from '../support/durations';
import { getDisplayedNotices } from '../support/phone-state';

const ALARMS_BLOCKED: PermissionStatus = { id: 'doNotDisturb', state: 'alarmsBlocked' };

const changePermissionInBackground = async (phone: TestPhone, status: PermissionStatus) => {
  await phone.setForeground(false);
  phone.platform.permissions.setStatus(status);
  await community.advanceTime(MINUTE_MS);
};

describe('the permission warning', () => {
  it.each<PermissionStatus>([
    ALARMS_BLOCKED,
    { id: 'notifications', state: 'denied' },
    { id: 'battery', state: 'denied' },
  ])('sounds within a minute in the background when $id becomes $state', async (status) => {
    const phone = await community.addGuard();

    await changePermissionInBackground(phone, status);

    expect(getDisplayedNotices(phone)).toMatchObject([
      { title: 'You could miss an SOS', isAudible: true },
    ]);
  });

  it('sounds at a restart for a permission that was lost while no process ran', async () => {
    const phone = await community.addGuard();

    await phone.restart(({ appLifecycle, permissions }) => {
      appLifecycle.setForeground(false);
      permissions.setStatus({ id: 'notifications', state: 'denied' });
    });

    expect(phone.platform.siren.warningCount).toBe(1);
  });

  it('does not sound at sign-in for a permission that was lost off duty', async () => {
    const phone = await community.addGuard();
    phone.services.session.signOut();
    await changePermissionInBackground(phone, ALARMS_BLOCKED);

    await phone.signIn(community.pin);

    expect(phone.platform.siren.warningCount).toBe(0);
  });

  it('sounds once', async () => {
    const phone = await community.addGuard();
    await changePermissionInBackground(phone, ALARMS_BLOCKED);

    await changePermissionInBackground(phone, { id: 'location', state: 'approximate' });

    expect(phone.platform.siren.warningCount).toBe(1);
  });

  it('is cleared when the permission is granted again', async () => {
    const phone = await community.addGuard();
    await changePermissionInBackground(phone, ALARMS_BLOCKED);

    await changePermissionInBackground(phone, { id: 'doNotDisturb', state: 'granted' });

    expect(getDisplayedNotices(phone)).toEqual([]);
  });

  it('does not sound for location, which alarms do not need', async () => {
    const phone = await community.addGuard();

    await changePermissionInBackground(phone, { id: 'location', state: 'denied' });

    expect(getDisplayedNotices(phone)).toEqual([]);
  });

  it('does not sound off duty', async () => {
    const phone = await community.addPhone();

    phone.platform.permissions.setStatus(ALARMS_BLOCKED);
    await community.advanceTime(10_000);

    expect(getDisplayedNotices(phone)).toEqual([]);
  });

  it('does not sound at a restart for a permission that was already missing', async () => {
    const phone = await community.addGuard({
      configurePlatform: ({ permissions }) => permissions.setStatus(ALARMS_BLOCKED),
    });

    await phone.restart();

    expect(getDisplayedNotices(phone)).toEqual([]);
  });
});

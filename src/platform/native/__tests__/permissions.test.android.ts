import './install-native-mocks';

import { AndroidImportance, AuthorizationStatus } from '@notifee/react-native';
import { Linking } from 'react-native';

import type { AlarmStatus } from '../../../../modules/guard-alarm';
import type { PermissionStatus } from '../../permissions';
import { CHANNEL_IDS } from '../android/channels';
import { createPermissions } from '../android/permissions';
import {
  createAdapterContext,
  mockGuardAlarm,
  nativeNotifee,
  setNotificationSettings,
} from './native-mocks';

const permissions = createPermissions(createAdapterContext());

const getState = async (id: PermissionStatus['id']) =>
  (await permissions.getStatuses()).find((status) => status.id === id)?.state;

const setAlarmStatus = (overrides: Partial<AlarmStatus>) =>
  mockGuardAlarm.getAlarmStatus.mockResolvedValue({
    areAlarmsBlocked: false,
    canUseFullScreenIntent: true,
    hasNotificationPolicyAccess: true,
    isBackgroundRestricted: false,
    isIgnoringBatteryOptimizations: true,
    ...overrides,
  });

const setChannelStatus = (channelId: string, overrides: object) =>
  mockGuardAlarm.getChannelStatus.mockImplementation(async (id) => ({
    importance: AndroidImportance.HIGH,
    canBypassDnd: true,
    ...(id === channelId && overrides),
  }));

beforeEach(() => {
  setAlarmStatus({});
  setChannelStatus(CHANNEL_IDS.alarm, {});
});

describe('getStatuses', () => {
  it.each([
    ['notifications', 'granted', {}],
    ['battery', 'granted', {}],
    ['battery', 'denied', { isIgnoringBatteryOptimizations: false }],
    ['battery', 'denied', { isBackgroundRestricted: true }],
    ['doNotDisturb', 'granted', {}],
    ['doNotDisturb', 'alarmsBlocked', { areAlarmsBlocked: true }],
    ['fullScreenAlarm', 'granted', {}],
    ['fullScreenAlarm', 'denied', { canUseFullScreenIntent: false }],
  ] as const)('reports %s as %s for %j', async (id, expectedState, alarmStatus) => {
    setAlarmStatus(alarmStatus);

    expect(await getState(id)).toBe(expectedState);
  });

  it('reports disabled notifications', async () => {
    setNotificationSettings({ authorizationStatus: AuthorizationStatus.DENIED });

    expect(await getState('notifications')).toBe('denied');
  });

  it.each([
    [CHANNEL_IDS.alarm, AndroidImportance.DEFAULT],
    [CHANNEL_IDS.warning, AndroidImportance.LOW],
  ])('reports notifications as denied when %s has importance %i', async (id, importance) => {
    setChannelStatus(id, { importance });

    expect(await getState('notifications')).toBe('denied');
  });

  it('reports a channel that cannot bypass Do Not Disturb', async () => {
    setChannelStatus(CHANNEL_IDS.alarm, { canBypassDnd: false });

    expect(await getState('doNotDisturb')).toBe('denied');
  });

  it('recreates the channels once policy access is granted', async () => {
    setChannelStatus(CHANNEL_IDS.alarm, { canBypassDnd: false });
    mockGuardAlarm.createChannel.mockImplementationOnce((id) => {
      setChannelStatus(id, { canBypassDnd: true });
    });

    expect(await getState('doNotDisturb')).toBe('granted');
  });
});

describe('requestFix', () => {
  it.each<[string, boolean, PermissionStatus, Partial<AlarmStatus>]>([
    ['REQUEST_IGNORE_BATTERY_OPTIMIZATIONS', true, { id: 'battery', state: 'denied' }, {}],
    ['MANAGE_APP_USE_FULL_SCREEN_INTENT', true, { id: 'fullScreenAlarm', state: 'denied' }, {}],
    ['LOCATION_SOURCE_SETTINGS', false, { id: 'location', state: 'servicesOff' }, {}],
    [
      'NOTIFICATION_POLICY_ACCESS_SETTINGS',
      false,
      { id: 'doNotDisturb', state: 'denied' },
      { hasNotificationPolicyAccess: false },
    ],
    [
      'ZEN_MODE_PRIORITY_SETTINGS',
      false,
      { id: 'doNotDisturb', state: 'alarmsBlocked' },
      { areAlarmsBlocked: true },
    ],
  ])(
    'opens %s with hasPackageUri=%s for %j',
    async (action, hasPackageUri, status, alarmStatus) => {
      setAlarmStatus(alarmStatus);

      await permissions.requestFix(status);

      expect(mockGuardAlarm.openSystemSettings).toHaveBeenCalledWith(
        `android.settings.${action}`,
        hasPackageUri
      );
    }
  );

  it("opens the app's settings for a background restriction", async () => {
    setAlarmStatus({ isBackgroundRestricted: true });

    await permissions.requestFix({ id: 'battery', state: 'denied' });

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it("opens the app's notification settings when notifications are disabled", async () => {
    setNotificationSettings({ authorizationStatus: AuthorizationStatus.DENIED });

    await permissions.requestFix({ id: 'notifications', state: 'denied' });

    expect(nativeNotifee.openNotificationSettings).toHaveBeenCalledWith(null);
  });

  it.each([
    ['notifications', { importance: AndroidImportance.NONE }],
    ['doNotDisturb', { canBypassDnd: false }],
  ] as const)("opens the channel's settings for %s when it has %j", async (id, channelStatus) => {
    setChannelStatus(CHANNEL_IDS.warning, channelStatus);

    await permissions.requestFix({ id, state: 'denied' });

    expect(nativeNotifee.openNotificationSettings).toHaveBeenCalledWith(CHANNEL_IDS.warning);
  });
});

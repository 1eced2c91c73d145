import notifee, { AndroidImportance, AuthorizationStatus } from '@notifee/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { Linking } from 'react-native';

import { type AlarmStatus, GuardAlarm } from '../../../../modules/guard-alarm';
import type { Permissions } from '../../permissions';
import { getLocationState, requestLocationAccess } from '../location-permission';
import type { AdapterContext } from '../os-adapters';
import { CHANNEL_IDS, createChannels } from './channels';

/** A full-screen intent requires HIGH, and a sound requires DEFAULT. */
const REQUIRED_CHANNELS: { id: string; minImportance: number }[] = [
  { id: CHANNEL_IDS.alarm, minImportance: AndroidImportance.HIGH },
  { id: CHANNEL_IDS.warning, minImportance: AndroidImportance.DEFAULT },
];

const openGlobalSettings = (action: string): Promise<void> =>
  GuardAlarm.openSystemSettings(`android.settings.${action}`, false);

const openPackageSettings = (action: string): Promise<void> =>
  GuardAlarm.openSystemSettings(`android.settings.${action}`, true);

const toPermissionState = (isGranted: boolean): 'granted' | 'denied' =>
  isGranted ? 'granted' : 'denied';

const areNotificationsEnabled = async (): Promise<boolean> =>
  (await notifee.getNotificationSettings()).authorizationStatus === AuthorizationStatus.AUTHORIZED;

const findDowngradedChannelId = async (): Promise<string | undefined> => {
  for (const { id, minImportance } of REQUIRED_CHANNELS) {
    if ((await GuardAlarm.getChannelStatus(id)).importance < minImportance) return id;
  }
  return undefined;
};

const findChannelIdWithoutBypass = async (): Promise<string | undefined> => {
  for (const { id } of REQUIRED_CHANNELS) {
    if (!(await GuardAlarm.getChannelStatus(id)).canBypassDnd) return id;
  }
  return undefined;
};

const openDoNotDisturbSettings = async (status: AlarmStatus): Promise<void> => {
  if (status.areAlarmsBlocked) return openGlobalSettings('ZEN_MODE_PRIORITY_SETTINGS');
  if (!status.hasNotificationPolicyAccess) {
    return openGlobalSettings('NOTIFICATION_POLICY_ACCESS_SETTINGS');
  }
  // Policy access has no effect on a channel that the user has edited.
  return notifee.openNotificationSettings(await findChannelIdWithoutBypass());
};

const requestFix: Permissions['requestFix'] = async ({ id, state }) => {
  switch (id) {
    case 'notifications':
      return notifee.openNotificationSettings(
        (await areNotificationsEnabled()) ? await findDowngradedChannelId() : undefined
      );
    case 'battery':
      return (await GuardAlarm.getAlarmStatus()).isBackgroundRestricted
        ? Linking.openSettings()
        : openPackageSettings('REQUEST_IGNORE_BATTERY_OPTIMIZATIONS');
    case 'doNotDisturb':
      return openDoNotDisturbSettings(await GuardAlarm.getAlarmStatus());
    case 'fullScreenAlarm':
      return openPackageSettings('MANAGE_APP_USE_FULL_SCREEN_INTENT');
    case 'location':
      return state === 'servicesOff'
        ? openGlobalSettings('LOCATION_SOURCE_SETTINGS')
        : requestLocationAccess();
    default:
      throw new Error(`Permission does not exist on Android, id=${id}`);
  }
};

export const createPermissions = ({ t }: AdapterContext): Permissions => ({
  getStatuses: async () => {
    const status = await GuardAlarm.getAlarmStatus();
    // Android ignores a channel's request to bypass Do Not Disturb until policy access is granted.
    if (status.hasNotificationPolicyAccess && (await findChannelIdWithoutBypass())) {
      createChannels(t);
    }
    const canNotify = (await areNotificationsEnabled()) && !(await findDowngradedChannelId());
    const canBypassDnd = !(await findChannelIdWithoutBypass());
    const isUnrestricted = status.isIgnoringBatteryOptimizations && !status.isBackgroundRestricted;
    return [
      { id: 'notifications', state: toPermissionState(canNotify) },
      { id: 'battery', state: toPermissionState(isUnrestricted) },
      {
        id: 'doNotDisturb',
        state: status.areAlarmsBlocked ? 'alarmsBlocked' : toPermissionState(canBypassDnd),
      },
      { id: 'fullScreenAlarm', state: toPermissionState(status.canUseFullScreenIntent) },
      { id: 'location', state: await getLocationState() },
    ];
  },
  showPrompts: async () => {
    await notifee.requestPermission();
    await requestForegroundPermissionsAsync();
  },
  requestFix,
});

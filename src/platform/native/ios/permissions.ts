import notifee, {
  AuthorizationStatus,
  IOSNotificationSetting,
  type NotificationSettings,
} from '@notifee/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { Linking } from 'react-native';

import type { Permissions } from '../../permissions';
import { getLocationState, requestLocationAccess } from '../location-permission';

const CRITICAL_ALERT_STATES = {
  [IOSNotificationSetting.ENABLED]: 'granted',
  [IOSNotificationSetting.DISABLED]: 'denied',
  [IOSNotificationSetting.NOT_SUPPORTED]: 'unavailable',
} as const;

const showNotificationPrompt = async (): Promise<void> => {
  await notifee.requestPermission({ alert: true, sound: true, criticalAlert: true, badge: false });
};

const areNotificationsAudible = ({ authorizationStatus, ios }: NotificationSettings): boolean =>
  authorizationStatus === AuthorizationStatus.AUTHORIZED &&
  (ios.sound === IOSNotificationSetting.ENABLED ||
    ios.criticalAlert === IOSNotificationSetting.ENABLED);

export const permissions: Permissions = {
  getStatuses: async () => {
    const settings = await notifee.getNotificationSettings();
    return [
      { id: 'notifications', state: areNotificationsAudible(settings) ? 'granted' : 'denied' },
      { id: 'criticalAlerts', state: CRITICAL_ALERT_STATES[settings.ios.criticalAlert] },
      { id: 'location', state: await getLocationState() },
    ];
  },
  showPrompts: async () => {
    await showNotificationPrompt();
    await requestForegroundPermissionsAsync();
  },
  requestFix: async ({ id, state }) => {
    // iOS has no public URL for the Location Services page.
    if (state === 'servicesOff') return Linking.openSettings();
    if (id === 'location') return requestLocationAccess();
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus === AuthorizationStatus.NOT_DETERMINED
      ? showNotificationPrompt()
      : Linking.openSettings();
  },
};

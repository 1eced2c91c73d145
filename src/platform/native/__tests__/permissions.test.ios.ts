import './install-native-mocks';

import { AuthorizationStatus, IOSNotificationSetting } from '@notifee/react-native';
import { Linking } from 'react-native';

import { permissions } from '../ios/permissions';
import { nativeNotifee, setNotificationSettings } from './native-mocks';

const { DISABLED, NOT_SUPPORTED } = IOSNotificationSetting;

it.each([
  ['notifications', 'granted', {}],
  ['notifications', 'granted', { sound: DISABLED }],
  ['notifications', 'denied', { sound: DISABLED, criticalAlert: NOT_SUPPORTED }],
  ['notifications', 'denied', { authorizationStatus: AuthorizationStatus.DENIED }],
  ['notifications', 'denied', { authorizationStatus: AuthorizationStatus.PROVISIONAL }],
  ['criticalAlerts', 'granted', {}],
  ['criticalAlerts', 'denied', { criticalAlert: DISABLED }],
  ['criticalAlerts', 'unavailable', { criticalAlert: NOT_SUPPORTED }],
])('reports %s as %s for %j', async (id, state, settings) => {
  setNotificationSettings(settings);

  expect(await permissions.getStatuses()).toContainEqual({ id, state });
});

it('requests critical alerts in the notification prompt', async () => {
  await permissions.showPrompts();

  expect(nativeNotifee.requestPermission.mock.lastCall).toMatchObject([
    { alert: true, sound: true, criticalAlert: true },
  ]);
});

it('shows the notification prompt as the fix while it is unanswered', async () => {
  setNotificationSettings({ authorizationStatus: AuthorizationStatus.NOT_DETERMINED });

  await permissions.requestFix({ id: 'notifications', state: 'denied' });

  expect(nativeNotifee.requestPermission).toHaveBeenCalled();
  expect(Linking.openSettings).not.toHaveBeenCalled();
});

it.each([
  { id: 'criticalAlerts', state: 'denied' },
  { id: 'location', state: 'servicesOff' },
] as const)('opens Settings as the fix for %j', async (status) => {
  await permissions.requestFix(status);

  expect(Linking.openSettings).toHaveBeenCalled();
});

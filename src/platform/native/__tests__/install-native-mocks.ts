import { AppRegistry, NativeModules } from 'react-native';

import { mockGuardAlarm, nativeNotifee, setNotificationSettings } from './native-mocks';

NativeModules.NotifeeApiModule = nativeNotifee;
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

jest.mock('../../../../modules/guard-alarm', () => ({
  DUTY_CHANNEL_ID: 'duty-channel',
  DUTY_TASK_KEY: 'duty-task',
  GuardAlarm: mockGuardAlarm,
}));
jest.mock('@react-native-community/netinfo', () => ({
  NetInfoStateType: { none: 'none' },
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-location');
jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
// react-native-mmkv uses its own in-memory implementation under Jest.
jest.mock('react-native-nitro-modules', () => ({}));

beforeEach(() => {
  jest.clearAllMocks();
  for (const method of Object.values<jest.Mock>(nativeNotifee)) method.mockResolvedValue(null);
  setNotificationSettings({});
});

import { createI18n } from '@/lib/i18n';

import type { GuardAlarm } from '../../../../modules/guard-alarm';

/** notifee's native module. Its JavaScript layer stays real, so that its validators run. */
export const nativeNotifee = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotifications: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(),
  cancelDisplayedNotification: jest.fn(),
  cancelNotification: jest.fn(),
  createTriggerNotification: jest.fn<Promise<void>, [{ id: string }, { timestamp: number }]>(),
  displayNotification: jest.fn<Promise<void>, [{ id: string }]>(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  openNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
  setNotificationCategories: jest.fn(),
};

export const mockGuardAlarm: jest.Mocked<typeof GuardAlarm> = {
  addListener: jest.fn(),
  createChannel: jest.fn(),
  getAlarmStatus: jest.fn(),
  getChannelStatus: jest.fn(),
  isKeyguardLocked: jest.fn(),
  openSystemSettings: jest.fn(),
  playWarning: jest.fn(),
  requestKeyguardDismissal: jest.fn(),
  startDutyService: jest.fn(),
  startSiren: jest.fn(),
  stopDutyService: jest.fn(),
  stopSiren: jest.fn(),
};

/** Each setting defaults to 1, which is both AUTHORIZED and ENABLED. */
export const setNotificationSettings = ({
  authorizationStatus = 1,
  alarm = 1,
  sound = 1,
  criticalAlert = 1,
}) => {
  const settings = { authorizationStatus, android: { alarm }, ios: { sound, criticalAlert } };
  nativeNotifee.getNotificationSettings.mockResolvedValue(settings);
  nativeNotifee.requestPermission.mockResolvedValue(settings);
};

export const getDisplayedNotification = () => nativeNotifee.displayNotification.mock.lastCall?.[0];

export const createAdapterContext = ({ isForeground = false } = {}) => ({
  appLifecycle: { isForeground: () => isForeground, onChange: jest.fn() },
  logger: { warn: jest.fn() },
  t: createI18n().getFixedT(null, 'notifications'),
});

export const ALARM = { alarmId: 'sos-1', title: 'SOS: Ana', body: 'Help', durationMs: 180_000 };
export const NOTICE = { id: 'offline', title: 'Offline', body: 'Check Wi-Fi', isAudible: true };
export const BUILD_CONFIG = {
  apiUrl: 'https://watchpost.example',
  appVersion: '1.0.0',
  hasAndroidMapsKey: true,
  hasIosMapsKey: true,
  isIosStandbyLocationEnabled: true,
};

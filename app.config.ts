// Expo compiles only this file. The hook lets it import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import type { BuildExtra } from '@/platform/native/build-config';

import { parseEnvironment } from './env';
import { version } from './package.json';

const env = parseEnvironment(process.env);
const isProduction = env.APP_ENV === 'production';
const appId = isProduction ? env.APP_ID : `${env.APP_ID}.development`;

const LOCATION_USAGE =
  'Watchpost shows how far you are from an SOS. While you respond, it shares your position with the person and the other guards.';
const STANDBY_LOCATION_USAGE =
  'Location also stays on while you are on duty, so that alarms reach a locked iPhone. Nothing is shared until you respond.';

const extra: BuildExtra = {
  api: isProduction
    ? { variant: 'production', url: env.API_URL }
    : { variant: 'development', url: env.API_URL, port: env.PORT },
  hasAndroidMapsKey: env.GOOGLE_MAPS_ANDROID_API_KEY !== undefined,
  hasIosMapsKey: env.GOOGLE_MAPS_IOS_API_KEY !== undefined,
  isIosStandbyLocationEnabled: env.IOS_STANDBY_LOCATION,
};

const config: ExpoConfig = {
  name: isProduction ? 'Watchpost' : 'Watchpost Dev',
  slug: 'watchpost',
  scheme: isProduction ? 'watchpost' : 'watchpost-dev',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  extra,
  android: {
    package: appId,
    versionCode: env.BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#DC2626',
    },
    allowBackup: false,
    // The template or a library declares these, and the app does not use them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'android.permission.READ_EXTERNAL_STORAGE',
      // The battery optimization exemption already permits exact alarms.
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(env.BUILD_NUMBER),
    infoPlist: {
      ITSAppUsesNonExemptEncryption: false,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: !isProduction },
    },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      ...(env.IOS_CRITICAL_ALERTS && {
        'com.apple.developer.usernotifications.critical-alerts': true,
      }),
    },
  },
  plugins: [
    // First in the list, so that it is applied last.
    ['./plugins/with-background-modes.ts', ['audio', 'location']],
    './plugins/with-lock-screen-activity.ts',
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: !isProduction }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F9FAFB',
        dark: { image: './assets/images/splash-icon.png', backgroundColor: '#111827' },
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          // The first version with the showWhenLocked and turnScreenOn attributes.
          minSdkVersion: 27,
          extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'],
        },
        // The iOS 27 SDK requires the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-notifications',
      { mode: env.APP_ENV, sounds: ['./assets/sounds/siren.wav', './assets/sounds/warning.wav'] },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    // App Store validation requires a usage string for each API that a library links, even if
    // the app never calls it (ITMS-90683): motion, the microphone and Face ID.
    [
      'expo-location',
      {
        locationWhenInUsePermission: env.IOS_STANDBY_LOCATION
          ? `${LOCATION_USAGE} ${STANDBY_LOCATION_USAGE}`
          : LOCATION_USAGE,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: 'Watchpost does not use motion data.',
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: 'Watchpost does not use the microphone.',
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: 'Watchpost does not use Face ID.' }],
  ],
};

export default config;

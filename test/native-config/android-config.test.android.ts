import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';

import { dependencies } from '../../package.json';
import { introspectConfig, PRODUCTION_VARIABLES, PROJECT_ROOT, runJsonCommand } from './expo-cli';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const MODULE_DIRECTORY = path.join(PROJECT_ROOT, 'modules/guard-alarm/android');
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

/** npm has only a compiled core. These are from android/src/main in invertase/notifee. */
const NOTIFEE_CORE = {
  version: '9.1.8',
  permissions: [
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'FOREGROUND_SERVICE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ],
};

const getLinkedDirectories = () => {
  const runAutolinking = (command: string) =>
    runJsonCommand('expo-modules-autolinking', [command, '--platform', 'android']);
  const { modules } = runAutolinking('resolve') as {
    modules: { projects: { sourceDir: string }[] }[];
  };
  const reactNativeConfig = runAutolinking('react-native-config') as {
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
  };
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(reactNativeConfig.dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
};

const linkedDirectories = getLinkedDirectories();
const { manifest, gradleProperties } =
  introspectConfig(PRODUCTION_VARIABLES)._internal.modResults.android;

const findLinkedFiles = (relativePath: string) =>
  linkedDirectories.map((directory) => path.join(directory, relativePath)).filter(existsSync);

const getPermissionNames = (source: AndroidManifest, mergeRule?: 'remove') =>
  (source.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] === mergeRule)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

describe('app manifest', () => {
  const application = getMainApplicationOrThrow(manifest);

  it('shows the main activity over the lock screen', () => {
    expect(getMainActivityOrThrow(manifest).$).toMatchObject({
      'android:showWhenLocked': 'true',
      'android:turnScreenOn': 'true',
    });
  });

  it('disables backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('allows no cleartext traffic', () => {
    expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
  });

  it('contains the Google Maps key', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
  });

  it('requires API level 27', () => {
    expect(gradleProperties).toContainEqual({
      type: 'property',
      key: 'android.minSdkVersion',
      value: '27',
    });
  });
});

describe('merged permissions', () => {
  it('are exactly those that the app uses', async () => {
    const libraryManifests = await Promise.all(
      findLinkedFiles(MANIFEST_PATH).map(readAndroidManifestAsync)
    );
    const names = new Set([
      ...[manifest, ...libraryManifests].flatMap((source) => getPermissionNames(source)),
      ...NOTIFEE_CORE.permissions,
    ]);
    for (const name of getPermissionNames(manifest, 'remove')) names.delete(name);

    expect([...names].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_NOTIFICATION_POLICY',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
      'USE_FULL_SCREEN_INTENT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('are computed for the installed notifee version', () => {
    expect(dependencies['@notifee/react-native']).toBe(NOTIFEE_CORE.version);
  });
});

describe('autolinking', () => {
  it('links guard-alarm', () => {
    expect(linkedDirectories).toContain(MODULE_DIRECTORY);
  });

  it('links no library that depends on Firebase', () => {
    const buildFiles = ['build.gradle', 'build.gradle.kts'].flatMap(findLinkedFiles);

    expect(buildFiles.filter((file) => /firebase/i.test(readFileSync(file, 'utf8')))).toEqual([]);
  });
});

describe('guard-alarm manifest', () => {
  const readApplication = async () =>
    (await readAndroidManifestAsync(path.join(MODULE_DIRECTORY, MANIFEST_PATH))).manifest
      .application?.[0];

  it('declares a private special-use foreground service', async () => {
    expect((await readApplication())?.service).toMatchObject([
      {
        $: {
          'android:name': '.DutyService',
          'android:exported': 'false',
          'android:foregroundServiceType': 'specialUse',
        },
        property: [{ $: { 'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE' } }],
      },
    ]);
  });

  it('receives the boot and update broadcasts', async () => {
    expect(await readApplication()).toHaveProperty('receiver.0.intent-filter.0.action', [
      { $: { 'android:name': 'android.intent.action.BOOT_COMPLETED' } },
      { $: { 'android:name': 'android.intent.action.MY_PACKAGE_REPLACED' } },
    ]);
  });
});

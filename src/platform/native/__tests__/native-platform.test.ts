import './install-native-mocks';

import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { AppState, Linking, Platform, Share } from 'react-native';

import { createNativePlatform } from '../native-platform';
import { BUILD_CONFIG } from './native-mocks';

const isAndroid = Platform.OS === 'android';

const createPlatform = () => createNativePlatform(BUILD_CONFIG);

describe('MapView', () => {
  it('exists in a build with a key', () => {
    expect(createPlatform().MapView).not.toBeNull();
  });

  it("is null in a build with only the other platform's key", () => {
    const buildConfig = {
      ...BUILD_CONFIG,
      hasAndroidMapsKey: !isAndroid,
      hasIosMapsKey: isAndroid,
    };

    expect(createNativePlatform(buildConfig).MapView).toBeNull();
  });
});

describe('externalApps', () => {
  const destination = { lat: -26.1, lng: 1e-7 };
  const point = '-26.100000,0.000000';
  const [preferredUrl, fallbackUrl] = isAndroid
    ? [`google.navigation:q=${point}`, `geo:${point}?q=${point}`]
    : [`comgooglemaps://?daddr=${point}`, `https://maps.apple.com/?daddr=${point}`];
  const openUrl = jest.spyOn(Linking, 'openURL');

  it('opens Google Maps with decimal coordinates', async () => {
    await createPlatform().externalApps.openDirections(destination);

    expect(openUrl.mock.calls).toEqual([[preferredUrl]]);
  });

  it('opens another navigation app when Google Maps is missing', async () => {
    openUrl.mockRejectedValueOnce(new Error('No handler'));

    await createPlatform().externalApps.openDirections(destination);

    expect(openUrl).toHaveBeenLastCalledWith(fallbackUrl);
  });

  it('rejects when no navigation app is installed', async () => {
    const error = new Error('No handler');
    openUrl.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

    await expect(createPlatform().externalApps.openDirections(destination)).rejects.toBe(error);
  });

  it('opens the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await createPlatform().externalApps.shareText('Gate 2');

    expect(share).toHaveBeenCalledWith({ message: 'Gate 2' });
  });
});

describe('networkMonitor', () => {
  const emitState = (type: string, isConnected: boolean) =>
    jest
      .mocked(addEventListener)
      .mock.lastCall?.[0]({ type, isConnected } as unknown as NetInfoState);

  it('disables the reachability probe', () => {
    createPlatform();

    expect(jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });

  it.each([
    [0, 'wifi', true],
    [1, 'wifi', false],
    [1, 'cellular', true],
  ])(
    'reports %i changes from Wi-Fi to type=%s, isConnected=%s',
    (changeCount, type, isConnected) => {
      const listener = jest.fn();
      createPlatform().networkMonitor.onChange(listener);

      emitState('wifi', true);
      emitState(type, isConnected);

      expect(listener).toHaveBeenCalledTimes(changeCount);
    }
  );
});

describe('storage', () => {
  it('reads a stored value', () => {
    const { storage } = createPlatform();

    storage.setItem('label', 'Gate 2');

    expect(storage.getAllKeys().map(storage.getItem)).toEqual(['Gate 2']);
  });

  it('returns null for a removed key', () => {
    const { storage } = createPlatform();
    storage.setItem('label', 'Gate 2');

    storage.removeItem('label');

    expect(storage.getItem('label')).toBeNull();
  });
});

describe('secureStorage', () => {
  it('writes a value that a locked phone can read', async () => {
    await createPlatform().secureStorage.setItem('credentials', 'token');

    expect(setItemAsync).toHaveBeenCalledWith('credentials', 'token', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });

  it('rejects a failed read instead of returning null', async () => {
    jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('Read failed'));

    await expect(createPlatform().secureStorage.getItem('credentials')).rejects.toThrow();
  });
});

describe('setKeepAwake', () => {
  it('reactivates its tag, so that a new activity gets the window flag', async () => {
    await createPlatform().display.setKeepAwake(true);

    expect(deactivateKeepAwake).toHaveBeenCalledWith('on-duty');
    expect(activateKeepAwakeAsync).toHaveBeenCalledWith('on-duty');
  });

  it('only deactivates its tag when disabled', async () => {
    await createPlatform().display.setKeepAwake(false);

    expect(deactivateKeepAwake).toHaveBeenCalledWith('on-duty');
    expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  });
});

describe('haptics', () => {
  it('plays selection feedback for a key press', async () => {
    await createPlatform().haptics.playPattern('keyPress');

    expect(selectionAsync).toHaveBeenCalled();
  });

  it.each(['success', 'error'] as const)('plays %s feedback', async (pattern) => {
    await createPlatform().haptics.playPattern(pattern);

    expect(notificationAsync).toHaveBeenCalledWith(pattern);
  });
});

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
] as const)('maps app state %s to isForeground=%s', (state, expected) => {
  AppState.currentState = state;

  expect(createPlatform().appLifecycle.isForeground()).toBe(expected);
});

it("logs an error's message without its properties", () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  createPlatform().logger.warn(
    'Request failed',
    Object.assign(new Error('Timeout'), { token: 'a' })
  );

  expect(warn).toHaveBeenLastCalledWith('Request failed: Error: Timeout');
});

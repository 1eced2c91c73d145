import type { Platform } from '@/platform/platform';

import { createFakePlatform, type FakePlatform } from '../fakes/platform';
import { createFakeSecureStorage } from '../fakes/storage';
import { createBrowserSiren } from './browser-siren';
import { StandInMap } from './map/stand-in-map';
import { createSessionStorage } from './session-storage';

export type BrowserPlatform = Omit<FakePlatform, 'siren'> & Pick<Platform, 'siren'>;

export const createBrowserPlatform = (): BrowserPlatform => {
  const platform = createFakePlatform({
    os: 'android',
    MapView: StandInMap,
    storage: createSessionStorage('storage:'),
    secureStorage: createFakeSecureStorage(createSessionStorage('secure-storage:')),
  });
  window.addEventListener('online', platform.networkMonitor.emitChange);
  window.addEventListener('offline', platform.networkMonitor.emitChange);
  return { ...platform, siren: createBrowserSiren() };
};

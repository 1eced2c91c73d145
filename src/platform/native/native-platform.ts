import { createI18n } from '@/lib/i18n';

import type { Platform } from '../platform';
import { systemClock } from '../system-time';
import { appLifecycle } from './app-lifecycle';
import type { BuildConfig } from './build-config';
import { externalApps } from './external-apps';
import { haptics } from './haptics';
import { logger } from './logger';
import { createNetworkMonitor } from './network-monitor';
import { createOsAdapters } from './os-adapters';
import { createStorage, secureStorage } from './storage';

/** Registers the process-wide background handlers, so call it once, outside React. */
export const createNativePlatform = (buildConfig: BuildConfig): Platform => {
  const t = createI18n().getFixedT(null, 'notifications');
  return {
    ...createOsAdapters({ appLifecycle, logger, t }, buildConfig),
    appLifecycle,
    clock: systemClock,
    externalApps,
    haptics,
    logger,
    networkMonitor: createNetworkMonitor(),
    secureStorage,
    storage: createStorage(),
  };
};

import type { TFunction } from 'i18next';

import type { ApiClient } from '@/api/client';
import type { Platform } from '@/platform/platform';
import type { AppStores } from '@/stores/app-stores';

import type { ServerClock } from './time/server-clock';

export interface AppConfig {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

/** The dependencies that every service shares. */
export interface ServiceContext {
  client: ApiClient;
  config: AppConfig;
  platform: Platform;
  serverClock: ServerClock;
  stores: AppStores;
  t: TFunction<'notifications'>;
}

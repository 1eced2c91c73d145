import type { TFunction } from 'i18next';

import type { Platform } from '../platform';
import type { BuildConfig } from './build-config';

export interface AdapterContext extends Pick<Platform, 'appLifecycle' | 'logger'> {
  t: TFunction<'notifications'>;
}

export type OsAdapters = Pick<
  Platform,
  | 'display'
  | 'dutyService'
  | 'locationProvider'
  | 'MapView'
  | 'notifier'
  | 'permissions'
  | 'pushGateway'
  | 'scheduler'
  | 'siren'
>;

/** Implemented by os-adapters.android.ts and os-adapters.ios.ts. */
export const createOsAdapters: (context: AdapterContext, buildConfig: BuildConfig) => OsAdapters;

import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createEmitter } from '@/lib/emitter';
import type { Coordinates } from '@/lib/geo';

import type { LocationProvider } from '../location-provider';
import type { AdapterContext } from './os-adapters';
import { createSerialQueue } from './serial-queue';

const TASK_NAME = 'guard-location';

/** Android requires both intervals: a stationary phone gets fixes only at `distanceInterval` 0. */
const PRECISE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 3000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

/** iOS suspends the process once it has paused the updates. */
const SESSION_OPTIONS: Location.LocationTaskOptions = {
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

export const createLocationProvider = (
  { logger, t }: AdapterContext,
  { supportsStandby }: Pick<LocationProvider, 'supportsStandby'>
): LocationProvider => {
  const fixes = createEmitter<Coordinates>();
  const enqueueWatchChange = createSerialQueue();
  let watchSubscription: Location.LocationSubscription | undefined;

  const taskOptions = {
    standby: { ...SESSION_OPTIONS, accuracy: Location.Accuracy.Balanced },
    responding: {
      ...SESSION_OPTIONS,
      ...PRECISE_OPTIONS,
      foregroundService: {
        notificationTitle: t('locationSharing.title'),
        notificationBody: t('locationSharing.body'),
      },
    },
  };

  const emitFix = ({ coords }: Location.LocationObject): void =>
    fixes.emit({ lat: coords.latitude, lng: coords.longitude });

  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    if (error) {
      logger.warn('Background location update failed', error.message);
      return;
    }
    const newestLocation = data.locations.at(-1);
    if (newestLocation) emitFix(newestLocation);
  });

  return {
    supportsStandby,
    setForegroundWatch: (isEnabled) =>
      enqueueWatchChange(async () => {
        if (isEnabled) {
          watchSubscription ??= await Location.watchPositionAsync(PRECISE_OPTIONS, emitFix);
        } else {
          watchSubscription?.remove();
          watchSubscription = undefined;
        }
      }),
    setBackgroundMode: async (mode) => {
      if (mode !== 'off') {
        await Location.startLocationUpdatesAsync(TASK_NAME, taskOptions[mode]);
      } else if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
    onFix: fixes.subscribe,
  };
};

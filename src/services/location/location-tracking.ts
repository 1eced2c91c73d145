import type { BackgroundLocationMode } from '@/platform/location-provider';
import { getPermissionState } from '@/stores/device';
import { onFieldChange } from '@/stores/on-field-change';

import type { ServiceContext } from '../context';
import { createRetryingTask } from '../tasks/retrying-task';

/** Android rejects a start from the background, and the return to the foreground retries at once. */
const MAX_RETRY_DELAY_MS = 60_000;

export interface LocationTracking {
  /** Resolves when no change to the background mode is in progress. */
  waitForBackgroundMode: () => Promise<void>;
}

/** Sets the location provider's modes from the session, the app state and `sharedSosIds`. */
export const startLocationTracking = ({ platform, stores }: ServiceContext): LocationTracking => {
  const { clock, locationProvider } = platform;
  /** Null while unknown: the task of an earlier process may still be registered. */
  let appliedMode: BackgroundLocationMode | null = null;

  const isLocationUsable = (): boolean => {
    const state = getPermissionState(stores.device.getState(), 'location');
    return stores.session.getState().isSignedIn && (state === 'granted' || state === 'approximate');
  };

  const getRequiredMode = (): BackgroundLocationMode => {
    if (!isLocationUsable()) return 'off';
    if (stores.location.getState().sharedSosIds.length > 0) return 'responding';
    return locationProvider.supportsStandby ? 'standby' : 'off';
  };

  const setAppliedMode = (mode: BackgroundLocationMode | null): void => {
    appliedMode = mode;
    if (platform.dutyService) return;
    const isSessionRunning = mode === 'standby' || mode === 'responding';
    stores.device.setState({
      runsInBackground: stores.session.getState().isSignedIn ? isSessionRunning : null,
    });
  };

  const applyBackgroundMode = async (): Promise<void> => {
    // Stopping a restored task before the permission is known would end an ongoing response.
    if (stores.device.getState().permissions.length === 0) return;
    const mode = getRequiredMode();
    try {
      if (mode !== appliedMode) await locationProvider.setBackgroundMode(mode);
      setAppliedMode(mode);
    } catch (error) {
      setAppliedMode(null);
      throw error;
    }
  };

  const backgroundTask = createRetryingTask(
    platform,
    'setBackgroundLocationMode',
    applyBackgroundMode,
    MAX_RETRY_DELAY_MS
  );

  const foregroundTask = createRetryingTask(platform, 'setForegroundLocationWatch', async () => {
    const isWatching = isLocationUsable() && stores.device.getState().isForeground;
    // A fix that nothing updates would give a wrong distance at the next alarm.
    if (!isWatching && getRequiredMode() === 'off') stores.location.setState({ position: null });
    await locationProvider.setForegroundWatch(isWatching);
  });

  const updateTracking = (): void => {
    backgroundTask.run();
    foregroundTask.run();
  };

  locationProvider.onFix(({ lat, lng }) => {
    if (!stores.session.getState().isSignedIn) return;
    stores.location.setState({ position: { lat, lng }, fixTime: clock.getMonotonicTime() });
  });
  onFieldChange(stores.device, 'isForeground', (isForeground) => {
    // Only a session that was started in the foreground keeps an iOS process alive.
    if (isForeground) appliedMode = null;
    updateTracking();
  });
  onFieldChange(stores.device, 'permissions', updateTracking);
  onFieldChange(stores.session, 'isSignedIn', updateTracking);
  onFieldChange(stores.location, 'sharedSosIds', updateTracking);

  return { waitForBackgroundMode: backgroundTask.waitUntilIdle };
};

import { type Coordinates, getCoordinates, getDistanceM } from '@/lib/geo';
import type { AppStores } from '@/stores/app-stores';

import type { BrowserPlatform } from './browser-platform';

const START_POSITION = { lat: -25.9962, lng: 28.0305 };
const STEP_INTERVAL_MS = 1000;
const STEP_LENGTH_M = 4;

const getNextPosition = (position: Coordinates, target: Coordinates): Coordinates => {
  const fraction = STEP_LENGTH_M / getDistanceM(position, target);
  if (fraction >= 1) return position;
  return {
    lat: position.lat + (target.lat - position.lat) * fraction,
    lng: position.lng + (target.lng - position.lng) * fraction,
  };
};

/** Emits a fix each second. While the guard is responding, it moves toward the person. */
export const startSimulatedWalk = (
  { locationProvider }: BrowserPlatform,
  stores: AppStores
): void => {
  let position = START_POSITION;

  window.setInterval(() => {
    if (!locationProvider.isWatching && locationProvider.backgroundMode === 'off') return;
    const [sosId] = stores.location.getState().sharedSosIds;
    const event = sosId === undefined ? undefined : stores.sos.getState().eventsById.get(sosId);
    const target = event && getCoordinates(event);
    if (target) position = getNextPosition(position, target);
    locationProvider.emitFix(position);
  }, STEP_INTERVAL_MS);
};

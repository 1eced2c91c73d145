import type { MapBounds } from '@/platform/map-view';

import { type Coordinates, getDistanceM } from './geo';

const MAX_GUARD_DISTANCE_M = 5000;

/**
 * Returns the area of `personPositions`, which must not be empty, and of the `guardPositions`
 * within 5 km of one. A more distant guard would zoom the person's street out of view.
 */
export const getMapBounds = (
  personPositions: Coordinates[],
  guardPositions: Coordinates[]
): MapBounds => {
  const nearbyPositions = guardPositions.filter((guard) =>
    personPositions.some((person) => getDistanceM(guard, person) <= MAX_GUARD_DISTANCE_M)
  );
  const positions = [...personPositions, ...nearbyPositions];
  const lats = positions.map(({ lat }) => lat);
  const lngs = positions.map(({ lng }) => lng);
  return {
    southWest: { lat: Math.min(...lats), lng: Math.min(...lngs) },
    northEast: { lat: Math.max(...lats), lng: Math.max(...lngs) },
  };
};

export interface Coordinates {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_000;
const COMPASS_DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Returns the coordinates of an event or a responder, or null before its first GPS fix. */
export const getCoordinates = (source: {
  lat: number | null;
  lng: number | null;
}): Coordinates | null =>
  source.lat === null || source.lng === null ? null : { lat: source.lat, lng: source.lng };

/** Returns the great-circle distance in metres, by the haversine formula. */
export const getDistanceM = (from: Coordinates, to: Coordinates): number => {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

/** Returns the initial bearing from `from` to `to`, rounded to eight compass directions. */
export const getCompassDirection = (from: Coordinates, to: Coordinates): CompassDirection => {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lngDelta = toRadians(to.lng - from.lng);
  const bearing = Math.atan2(
    Math.sin(lngDelta) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta)
  );
  // A westward bearing gives a negative index, which `at` counts from the end.
  return COMPASS_DIRECTIONS.at(Math.round(bearing / (Math.PI / 4))) ?? 'N';
};

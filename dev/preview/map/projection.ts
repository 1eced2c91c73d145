import type { Coordinates } from '@/lib/geo';
import type { MapViewProps } from '@/platform/map-view';

const METRES_PER_DEGREE = 111_195;
/** Google Maps' zoom level 17, at which the real map also stops. */
const MAX_PIXELS_PER_METRE = 0.93;
const MARGIN = 48;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Projection {
  pixelsPerMetre: number;
  toPoint: (coordinates: Coordinates) => Point;
}

/** Returns the equirectangular projection that fits `bounds` into `size`, between `insets`. */
export const createProjection = (
  { bounds, insets }: Pick<MapViewProps, 'bounds' | 'insets'>,
  size: Size
): Projection => {
  const { southWest, northEast } = bounds;
  const centerLat = (southWest.lat + northEast.lat) / 2;
  const centerLng = (southWest.lng + northEast.lng) / 2;
  const metresPerLngDegree = METRES_PER_DEGREE * Math.cos((centerLat * Math.PI) / 180);
  const visibleHeight = size.height - insets.top - insets.bottom;

  const pixelsPerMetre = Math.min(
    MAX_PIXELS_PER_METRE,
    Math.max(1, size.width - 2 * MARGIN) / ((northEast.lng - southWest.lng) * metresPerLngDegree),
    Math.max(1, visibleHeight - 2 * MARGIN) / ((northEast.lat - southWest.lat) * METRES_PER_DEGREE)
  );

  return {
    pixelsPerMetre,
    toPoint: ({ lat, lng }) => ({
      x: size.width / 2 + (lng - centerLng) * metresPerLngDegree * pixelsPerMetre,
      y: insets.top + visibleHeight / 2 - (lat - centerLat) * METRES_PER_DEGREE * pixelsPerMetre,
    }),
  };
};

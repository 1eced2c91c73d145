import type { MapBounds } from '../../map-view';

/** The width of the Web Mercator world at zoom 0, in points. */
const WORLD_SIZE = 256;
/** Space for a pin at the edge of the bounds, in points. */
const MARGIN = 48;
const MAX_ZOOM = 17;
const MAX_LATITUDE = 85;

interface CameraTarget {
  latitude: number;
  longitude: number;
  zoom: number;
}

const toMercatorY = (latitude: number): number => {
  const clampedLatitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, latitude));
  return Math.asinh(Math.tan((clampedLatitude * Math.PI) / 180));
};

const getFittingZoom = (viewportLength: number, worldFraction: number): number => {
  const usableLength = Math.max(viewportLength - 2 * MARGIN, MARGIN);
  return Math.log2(usableLength / (WORLD_SIZE * worldFraction));
};

/**
 * Fits `bounds` into `viewport`. The library's `fitToCoordinates` is not used: on Android it throws
 * natively while the map has no size, which would end the process that plays the siren.
 */
export const getCameraTarget = (
  { southWest, northEast }: MapBounds,
  viewport: { width: number; height: number }
): CameraTarget => {
  const widthFraction = (northEast.lng - southWest.lng) / 360;
  const heightFraction = (toMercatorY(northEast.lat) - toMercatorY(southWest.lat)) / (2 * Math.PI);
  return {
    latitude: (southWest.lat + northEast.lat) / 2,
    longitude: (southWest.lng + northEast.lng) / 2,
    zoom: Math.min(
      getFittingZoom(viewport.width, widthFraction),
      getFittingZoom(viewport.height, heightFraction),
      MAX_ZOOM
    ),
  };
};

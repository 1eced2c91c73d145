import { getCameraTarget } from '../map/camera';

const BOUNDS = { southWest: { lat: 59.99, lng: 10 }, northEast: { lat: 60.01, lng: 10.02 } };

it('uses the maximum zoom for a single point', () => {
  const point = { lat: -26.1, lng: 28 };

  const target = getCameraTarget(
    { southWest: point, northEast: point },
    { width: 390, height: 400 }
  );

  expect(target).toEqual({ latitude: -26.1, longitude: 28, zoom: 17 });
});

it('fits the longitude span into a narrow viewport', () => {
  expect(getCameraTarget(BOUNDS, { width: 352, height: 2000 }).zoom).toBeCloseTo(14.14);
});

it('fits the latitude span, which Mercator doubles at 60°, into a short viewport', () => {
  expect(getCameraTarget(BOUNDS, { width: 2000, height: 352 }).zoom).toBeCloseTo(13.14);
});

it('returns a finite zoom when the insets exceed the height', () => {
  expect(Number.isFinite(getCameraTarget(BOUNDS, { width: 0, height: -50 }).zoom)).toBe(true);
});

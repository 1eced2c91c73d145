import { getCompassDirection, getCoordinates, getDistanceM } from '../geo';

const ORIGIN = { lat: 0, lng: 0 };

describe('getDistanceM', () => {
  it.each([
    ['the same point', ORIGIN, ORIGIN, 0],
    ['a degree of latitude', ORIGIN, { lat: 1, lng: 0 }, 111_195],
    ['0.01° of longitude at 60° north', { lat: 60, lng: 10 }, { lat: 60, lng: 10.01 }, 556],
    ['the antimeridian', { lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 }, 222],
    ['antipodes', { lat: 26.1, lng: -151.9 }, { lat: -26.1, lng: 28.1 }, 20_015_087],
  ])('measures %s', (_name, from, to, expectedM) => {
    expect(getDistanceM(from, to)).toBeCloseTo(expectedM, 0);
  });
});

describe('getCompassDirection', () => {
  it.each([
    [1, 0, 'N'],
    [1, -0.1, 'N'],
    [1, 1, 'NE'],
    [0, 1, 'E'],
    [-1, 1, 'SE'],
    [-1, 0, 'S'],
    [-1, -0.1, 'S'],
    [-1, -1, 'SW'],
    [0, -1, 'W'],
    [1, -1, 'NW'],
  ])('from the origin to lat=%d lng=%d is %s', (lat, lng, expectedDirection) => {
    expect(getCompassDirection(ORIGIN, { lat, lng })).toBe(expectedDirection);
  });

  it('uses the shorter arc across the antimeridian', () => {
    expect(getCompassDirection({ lat: 0, lng: 179.9 }, { lat: 0, lng: -179.9 })).toBe('E');
  });

  it('accounts for the shorter degrees of longitude at a high latitude', () => {
    expect(getCompassDirection({ lat: 70, lng: 0 }, { lat: 70.01, lng: 0.01 })).toBe('N');
  });
});

describe('getCoordinates', () => {
  it('treats 0, 0 as a position', () => {
    expect(getCoordinates(ORIGIN)).toEqual(ORIGIN);
  });

  it('returns null without a fix', () => {
    expect(getCoordinates({ lat: null, lng: null })).toBeNull();
  });
});

import { getMapBounds } from '../map-bounds';

const person = { lat: -25.994, lng: 28.033 };

describe('getMapBounds', () => {
  it('includes a nearby guard', () => {
    expect(getMapBounds([person], [{ lat: -25.996, lng: 28.04 }])).toEqual({
      southWest: { lat: -25.996, lng: 28.033 },
      northEast: { lat: -25.994, lng: 28.04 },
    });
  });

  it('excludes a guard more than 5 km away', () => {
    expect(getMapBounds([person], [{ lat: -26.04, lng: 28.033 }])).toEqual({
      southWest: person,
      northEast: person,
    });
  });

  it('includes every person at any distance', () => {
    const distantPerson = { lat: -27, lng: 27 };
    expect(getMapBounds([person, distantPerson], [])).toEqual({
      southWest: distantPerson,
      northEast: person,
    });
  });
});

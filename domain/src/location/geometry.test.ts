import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getBoundingBox, getDistanceKm, snapToGrid } from './geometry';

const positionArbitrary = fc.record({
  lat: fc.double({ min: 33, max: 39, noNaN: true }),
  lng: fc.double({ min: 124, max: 132, noNaN: true }),
});

test('Seoul is 325 km from Busan', () => {
  expect(getDistanceKm({ lat: 37.5665, lng: 126.978 }, { lat: 35.1796, lng: 129.0756 })).toBeCloseTo(325, 0);
});

test('snapToGrid moves a position by at most half a cell diagonal', () => {
  fc.assert(
    fc.property(positionArbitrary, (position) => getDistanceKm(position, snapToGrid(position)) < 0.354),
    { seed: 1 },
  );
});

test('positions in one cell snap to identical coordinates', () => {
  fc.assert(
    fc.property(positionArbitrary, (position) => {
      const center = snapToGrid(position);
      expect(snapToGrid({ lat: center.lat + 0.002, lng: center.lng - 0.002 })).toEqual(center);
    }),
    { seed: 1 },
  );
});

test('the bounding box contains every point of the circle', () => {
  const offsetArbitrary = fc.integer({ min: -500, max: 500 }).map((thousandths) => thousandths / 1000);
  fc.assert(
    fc.property(positionArbitrary, offsetArbitrary, offsetArbitrary, (center, latOffset, lngOffset) => {
      const { lat, lng } = { lat: center.lat + latOffset, lng: center.lng + lngOffset };
      const box = getBoundingBox(center, getDistanceKm(center, { lat, lng }));
      return box.min_lat <= lat && lat <= box.max_lat && box.min_lng <= lng && lng <= box.max_lng;
    }),
    { seed: 1, numRuns: 2000 },
  );
});

import { expect, test } from 'vitest';

import { isInKorea } from './korea';

test.each([
  ['Seoul', 37.5665, 126.978],
  ['마라도', 33.117, 126.267],
  ['독도', 37.241, 131.867],
  ['백령도', 37.96, 124.67],
  ['연평도', 37.667, 125.7],
  ['가거도', 34.07, 125.12],
  ['고성 명파리', 38.54, 128.4],
])('%s is in Korea', (_name, lat, lng) => {
  expect(isInKorea({ lat, lng })).toBe(true);
});

test.each([
  ['northern Tsushima', 34.7, 129.44],
  ['southern Tsushima', 34.2, 129.29],
  ['Pyongyang', 39.03, 125.75],
  ['Kaesong', 37.97, 126.55],
  ['Haeju', 38.04, 125.71],
  ['the origin', 0, 0],
])('%s is outside Korea', (_name, lat, lng) => {
  expect(isInKorea({ lat, lng })).toBe(false);
});

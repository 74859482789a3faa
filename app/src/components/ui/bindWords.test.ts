import { expect, test } from 'vitest';

import { bindWords } from './bindWords';

test.each([
  'LED room light 50_W (cool_white)_×_3',
  '2.5_mm²_· 30_mA',
  'Wed_13_Jan, Sat_16_Jan',
  '1월_13일_(수), 1월_16일부터',
  '월드컵로13길 22 101동_502호',
  '3 materials for 2 Apartments',
])('no-break spaces are at the underscores of "%s"', (expected) => {
  expect(bindWords(expected.replaceAll('_', ' '))).toBe(expected.replaceAll('_', '\u00A0'));
});

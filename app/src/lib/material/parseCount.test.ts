import { expect, test } from 'vitest';

import { parseCount } from './parseCount';

test.each([
  ['0', 0],
  [' 1,200 ', 1200],
  ['３０개', 30],
  ['', null],
  ['-5', null],
  ['1.5', null],
  ['1,2', null],
])('"%s" parses as %s', (text, expectedCount) => {
  expect(parseCount(text)).toBe(expectedCount);
});

import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { addDays, getSeoulDate, getSeoulInstant, getSeoulTime, getWeekdayIndex } from './time';

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'Asia/Seoul', 'America/Los_Angeles'])(
  'failure case 5: 15:30 UTC is the next date in Seoul with TZ=%s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(getSeoulDate(Date.parse('2027-01-14T15:30:00Z'))).toBe('2027-01-15');
  },
);

test('a Seoul date and time convert back to the same minute', () => {
  const minuteIndex = fc.integer({ min: 0, max: 60_000_000 });
  fc.assert(
    fc.property(minuteIndex, (index) => {
      const instant = index * 60_000;
      expect(getSeoulInstant(getSeoulDate(instant), getSeoulTime(instant))).toBe(instant);
    }),
    { seed: 1 },
  );
});

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('getWeekdayIndex returns 0 for a Sunday', () => {
  expect(getWeekdayIndex('2027-01-10')).toBe(0);
});

import { addDays, getWeekdayIndex, type CalendarDate } from '@bulbit/domain';
import { range } from 'es-toolkit/math/range';

const WEEK_COUNT = 3;
export const WEEKDAY_INDEXES = range(7);

/** Returns the week of `today` and the next two, each from Sunday to Saturday. */
export function listCalendarWeeks(today: CalendarDate): CalendarDate[][] {
  const firstSunday = addDays(today, -getWeekdayIndex(today));
  return range(WEEK_COUNT).map((weekIndex) =>
    WEEKDAY_INDEXES.map((weekdayIndex) =>
      addDays(firstSunday, weekIndex * WEEKDAY_INDEXES.length + weekdayIndex),
    ),
  );
}

/** Milliseconds since the Unix epoch. Every stored instant has this form. */
export type EpochMs = number;

/** A `YYYY-MM-DD` date in Asia/Seoul. */
export type CalendarDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Korea has no daylight saving time, so the offset is constant. */
const SEOUL_OFFSET_MS = 9 * HOUR_MS;

export function getSeoulDate(epochMs: EpochMs): CalendarDate {
  return new Date(epochMs + SEOUL_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the Seoul wall-clock time of `epochMs` as `HH:mm`. */
export function getSeoulTime(epochMs: EpochMs): string {
  return new Date(epochMs + SEOUL_OFFSET_MS).toISOString().slice(11, 16);
}

/** Returns the instant of `time` (`HH:mm`) on `date` in Seoul. */
export function getSeoulInstant(date: CalendarDate, time = '00:00'): EpochMs {
  return Date.parse(`${date}T${time}:00Z`) - SEOUL_OFFSET_MS;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getSeoulDate(getSeoulInstant(date) + dayCount * DAY_MS);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return new Date(`${date}T00:00:00Z`).getUTCDay();
}

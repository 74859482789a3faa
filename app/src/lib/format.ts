import {
  DAY_MS,
  getSeoulDate,
  getSeoulTime,
  getWeekdayIndex,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type CalendarDate,
  type EpochMs,
} from '@bulbit/domain';

import { i18n } from './i18n';

const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatKrw(amount: number): string {
  return i18n.t('common.krw', { amount: formatNumber(amount) });
}

export function formatWeekday(weekdayIndex: number): string {
  return i18n.t('common.date.weekdays').split(',')[weekdayIndex] ?? '';
}

type DateStyle = 'month' | 'yearMonth' | 'day' | 'dayWeekday' | 'short' | 'weekday' | 'full';

/** `weekday`, the default, gives 1월 13일 (수) or Wed 13 Jan. */
export function formatDate(date: CalendarDate, style: DateStyle = 'weekday'): string {
  return i18n.t(`common.date.${style}`, {
    year: date.slice(0, 4),
    month: i18n.t('common.date.months').split(',')[Number(date.slice(5, 7)) - 1],
    day: Number(date.slice(8, 10)),
    weekday: formatWeekday(getWeekdayIndex(date)),
  });
}

export function formatDateTime(instant: EpochMs, style: DateStyle = 'short'): string {
  return `${formatDate(getSeoulDate(instant), style)} ${getSeoulTime(instant)}`;
}

/** Gives the largest whole unit, such as 6일 or 71시간. Hours are used up to three days. */
export function formatDuration(durationMs: number): string {
  if (durationMs > 3 * DAY_MS)
    return i18n.t('common.duration.days', { count: Math.floor(durationMs / DAY_MS) });
  if (durationMs >= HOUR_MS)
    return i18n.t('common.duration.hours', { count: Math.floor(durationMs / HOUR_MS) });
  return i18n.t('common.duration.minutes', { count: Math.max(1, Math.floor(durationMs / MINUTE_MS)) });
}

export function formatAge(instant: EpochMs, now: EpochMs): string {
  const ageMs = now - instant;
  if (ageMs < MINUTE_MS) return i18n.t('common.justNow');
  if (ageMs >= DAY_MS) return formatDate(getSeoulDate(instant), 'short');
  return i18n.t('common.ago', { duration: formatDuration(ageMs) });
}

/** Gives `mm:ss`, and `00:00` once the time has passed. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return [Math.floor(seconds / 60), seconds % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

import { addDays, getSeoulDate, type CalendarDate, type EpochMs } from '../core';

const VISIT_RANGE_DAYS = 180;

export function getLastVisitDate(now: EpochMs): CalendarDate {
  return addDays(getSeoulDate(now), VISIT_RANGE_DAYS);
}

export function isValidVisitTime(visitAt: EpochMs, now: EpochMs): boolean {
  return visitAt > now && getSeoulDate(visitAt) <= getLastVisitDate(now);
}

import { addDays, getSeoulDate, type CalendarDate, type EpochMs } from '../core';
import type { Job, JobStatus } from './types';

const VISIT_RANGE_DAYS = 180;

export function getLastVisitDate(now: EpochMs): CalendarDate {
  return addDays(getSeoulDate(now), VISIT_RANGE_DAYS);
}

export function isValidVisitTime(visitAt: EpochMs, now: EpochMs): boolean {
  return visitAt > now && getSeoulDate(visitAt) <= getLastVisitDate(now);
}

const STATUS_ORDER: readonly JobStatus[] = ['in_progress', 'scheduled', 'disputed', 'finished'];

/** Orders active jobs: work in progress, visits by time, visits without a time, then jobs that wait for others. */
export function sortJobsByNextVisit<T extends Pick<Job, 'status' | 'visit_at' | 'created_at'>>(
  jobs: readonly T[],
): T[] {
  const getVisitTime = (job: T): EpochMs => job.visit_at ?? Number.MAX_SAFE_INTEGER;
  return [...jobs].sort(
    (first, second) =>
      STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
      getVisitTime(first) - getVisitTime(second) ||
      first.created_at - second.created_at,
  );
}

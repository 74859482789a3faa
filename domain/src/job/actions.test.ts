import { describe, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS } from '../core';
import { getJobActions, isJobContactOpen } from './actions';
import { isValidVisitTime } from './visits';

const NOW = Date.parse('2027-01-13T03:00:00Z');

describe('getJobActions', () => {
  const job = { finished_at: NOW, has_review: false };

  test.each([
    ['scheduled', 'customer', ['report', 'cancel']],
    ['scheduled', 'pro', ['set_visit', 'start', 'cancel']],
    ['in_progress', 'customer', ['report']],
    ['in_progress', 'pro', ['finish']],
    ['finished', 'customer', ['approve', 'report']],
    ['finished', 'pro', []],
    ['completed', 'customer', ['review']],
    ['completed', 'pro', []],
    ['disputed', 'customer', []],
    ['disputed', 'operator', ['resolve_completed', 'resolve_refunded']],
    ['refunded', 'customer', []],
  ])('a job that is %s offers the %s %j', (status, role, expected) => {
    expect(getJobActions({ ...job, status }, role, NOW)).toEqual(expected);
  });

  test('a reviewed job offers no second review', () => {
    expect(getJobActions({ ...job, status: 'completed', has_review: true }, 'customer', NOW)).toEqual([]);
  });

  test('reporting ends exactly 72 hours after the work is finished', () => {
    const finished = { ...job, status: 'finished' };
    expect(getJobActions(finished, 'customer', NOW + 72 * HOUR_MS - 1)).toContain('report');
    expect(getJobActions(finished, 'customer', NOW + 72 * HOUR_MS)).toEqual(['approve']);
  });
});

test('the contact is open until chat closes', () => {
  expect(isJobContactOpen({ chat_closes_at: null }, NOW)).toBe(true);
  expect(isJobContactOpen({ chat_closes_at: NOW + 1 }, NOW)).toBe(true);
  expect(isJobContactOpen({ chat_closes_at: NOW }, NOW)).toBe(false);
});

test('a visit time is in the future and within 180 days', () => {
  const results = [0, 1, 180 * DAY_MS, 181 * DAY_MS].map((offsetMs) => isValidVisitTime(NOW + offsetMs, NOW));
  expect(results).toEqual([false, true, true, false]);
});

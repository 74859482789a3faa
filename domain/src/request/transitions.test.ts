import { expect, test } from 'vitest';

import { getSeoulInstant } from '../core';
import { getEffectiveRequestStatus, isPreferredDateAllowed } from './deadlines';
import { isRequestListed, requestMachine } from './transitions';

const STATUSES = [
  'open',
  'quoted',
  'accepted',
  'paid',
  'in_progress',
  'finished',
  'completed',
  'cancelled',
  'expired',
];
const EVENTS = [
  'receive_quote',
  'cancel',
  'expire',
  'accept_quote',
  'revert_acceptance',
  'capture_payment',
  'start_job',
  'finish_job',
  'complete_job',
  'refund_job',
];
const ACTORS = ['customer', 'pro', 'operator', 'system'];

/** Every allowed `event actor` of each status, with its target. */
const EXPECTED_TARGETS = {
  open: { 'receive_quote pro': 'quoted', 'cancel customer': 'cancelled', 'expire system': 'expired' },
  quoted: {
    'receive_quote pro': 'quoted',
    'cancel customer': 'cancelled',
    'expire system': 'expired',
    'accept_quote customer': 'accepted',
  },
  accepted: {
    'revert_acceptance customer': 'quoted',
    'revert_acceptance system': 'quoted',
    'capture_payment system': 'paid',
  },
  paid: {
    'start_job system': 'in_progress',
    'complete_job system': 'completed',
    'refund_job system': 'cancelled',
  },
  in_progress: {
    'finish_job system': 'finished',
    'complete_job system': 'completed',
    'refund_job system': 'cancelled',
  },
  finished: { 'complete_job system': 'completed', 'refund_job system': 'cancelled' },
  completed: {},
  cancelled: {},
  expired: {},
};

test.each(STATUSES)('from %s, each event and actor reaches its target or is refused', (status) => {
  for (const event of EVENTS) {
    for (const actor of ACTORS) {
      const expected = EXPECTED_TARGETS[status][`${event} ${actor}`];
      const getNextStatus = () => requestMachine.getNextStatus(status, event, actor);
      if (expected) expect(getNextStatus()).toBe(expected);
      else expect(getNextStatus, `${event} ${actor}`).toThrow('invalid_status');
    }
  }
});

test('the expectations name every declared event', () => {
  expect(new Set(requestMachine.transitions.map(({ event }) => event))).toEqual(new Set(EVENTS));
});

test('a request leaves the feeds with its tenth professional', () => {
  const isListedWith = (proCount) =>
    isRequestListed({ status: 'quoted', quoted_pro_ids: Array(proCount).fill('pro') });
  expect([9, 10].map(isListedWith)).toEqual([true, false]);
});

test.each([
  ['quoted', 999, 'quoted'],
  ['quoted', 1000, 'expired'],
  ['accepted', 1000, 'accepted'],
])('a %s request that expires at 1000 is, at %i, %s', (status, now, expected) => {
  expect(getEffectiveRequestStatus({ status, expires_at: 1000 }, now)).toBe(expected);
});

test.each([
  ['2027-01-14', false],
  ['2027-01-15', true],
  ['2027-03-16', true],
  ['2027-03-17', false],
])('just after midnight on 2027-01-15 in Seoul, the preferred date %s is allowed: %s', (date, expected) => {
  expect(isPreferredDateAllowed(date, getSeoulInstant('2027-01-15', '00:01'))).toBe(expected);
});

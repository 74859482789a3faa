import { describe, expect, test } from 'vitest';

import { ROLES } from '../account/types';
import { Refusal, type Actor } from '../core';
import { PAYOUT_EVENTS, payoutMachine } from './transitions';
import { PAYOUT_STATUSES, type PayoutStatus } from './types';

const ACTORS: Actor[] = [...ROLES, 'system'];

/** Keyed by `status event actor`. Every other combination is refused. */
const EXPECTED_TARGETS: Record<string, PayoutStatus> = {
  'held complete_job system': 'eligible',
  'held refund_job system': 'cancelled',
  'eligible record_transfer operator': 'paid',
};

describe.each(PAYOUT_STATUSES)('a payout that is %s', (status) => {
  describe.each(PAYOUT_EVENTS)('on %s', (event) => {
    for (const actor of ACTORS) {
      const expected = EXPECTED_TARGETS[`${status} ${event} ${actor}`];
      if (expected) {
        test(`by ${actor} becomes ${expected}`, () => {
          expect(payoutMachine.getNextStatus(status, event, actor)).toBe(expected);
        });
      } else {
        test(`by ${actor} is refused`, () => {
          expect(() => payoutMachine.getNextStatus(status, event, actor)).toThrow(Refusal);
        });
      }
    }
  });
});

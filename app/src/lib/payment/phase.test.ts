import { expect, test } from 'vitest';

import { getPaymentPhase } from './phase';

const DUE = { status: 'due', payable: { dueAt: 100 } };
const OPEN_ATTEMPT = { status: 'pending', due_at: 100, failure_reason: null, is_result_unknown: false };

test.each([
  ['no attempt', null, 'ready'],
  ['an open checkout', OPEN_ATTEMPT, 'unfinished'],
  ['an unknown result', { ...OPEN_ATTEMPT, is_result_unknown: true }, 'checking'],
  ['a capture that the target does not show yet', { ...OPEN_ATTEMPT, status: 'captured' }, 'checking'],
  [
    'a capture of the wrong amount',
    { ...OPEN_ATTEMPT, status: 'captured', failure_reason: 'amount_mismatch' },
    'failed',
  ],
  [
    'a failure in an earlier acceptance',
    { ...OPEN_ATTEMPT, due_at: 50, failure_reason: 'abandoned' },
    'ready',
  ],
])('a due target with %s', (_name, payment, expected) => {
  expect(getPaymentPhase(DUE, payment)).toBe(expected);
});

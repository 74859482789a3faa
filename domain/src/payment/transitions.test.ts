import { expect, test } from 'vitest';

import { paymentMachine, refundMachine } from './transitions';

const ACTORS = ['customer', 'pro', 'operator', 'system'];

function listAllowedTransitions(machine, statuses, events) {
  return statuses.flatMap((status) =>
    events.flatMap((event) =>
      ACTORS.filter((actor) => machine.canApply(status, event, actor)).map(
        (actor) => `${status} ${event} ${actor} ${machine.getNextStatus(status, event, actor)}`,
      ),
    ),
  );
}

test('a payment allows exactly these combinations of status, event and actor', () => {
  const statuses = ['pending', 'captured', 'failed', 'refunded'];
  expect(
    listAllowedTransitions(paymentMachine, statuses, ['capture', 'decline', 'abandon', 'refund_in_full']),
  ).toEqual([
    'pending capture system captured',
    'pending decline system failed',
    'pending abandon system failed',
    'captured refund_in_full system refunded',
    'failed capture system captured',
  ]);
});

test('a refund allows exactly these combinations of status, event and actor', () => {
  expect(listAllowedTransitions(refundMachine, ['pending', 'failed', 'done'], ['succeed', 'fail'])).toEqual([
    'pending succeed system done',
    'pending fail system failed',
    'failed succeed system done',
    'failed fail system failed',
  ]);
});

import { expect, test } from 'vitest';

import { shipmentSchema } from './contracts';
import { orderMachine } from './transitions';

const STATUSES = ['pending_payment', 'paid', 'shipped', 'delivered', 'cancelled'];
const EVENTS = ['capture_payment', 'expire', 'cancel', 'ship', 'correct_shipment', 'deliver'];
const ACTORS = ['customer', 'pro', 'operator', 'system'];

test('an order allows exactly these transitions', () => {
  const allowed = STATUSES.flatMap((status) =>
    EVENTS.flatMap((event) =>
      ACTORS.filter((actor) => orderMachine.canApply(status, event, actor)).map(
        (actor) => `${status} ${event} ${actor} ${orderMachine.getNextStatus(status, event, actor)}`,
      ),
    ),
  );
  expect(allowed).toEqual([
    'pending_payment capture_payment system paid',
    'pending_payment expire system cancelled',
    'pending_payment cancel customer cancelled',
    'paid cancel customer cancelled',
    'paid cancel operator cancelled',
    'paid cancel system cancelled',
    'paid ship operator shipped',
    'shipped correct_shipment operator shipped',
    'shipped deliver customer delivered',
    'shipped deliver operator delivered',
  ]);
});

test.each([
  [' 6543-2109-8765 ', '654321098765'],
  ['６５４３ ２１０９ ８７６５', '654321098765'],
  ['ee123456789kr', 'EE123456789KR'],
  ['1234', undefined],
  ['운송장 654321098765', undefined],
])('the tracking number "%s" parses as %s', (text, expectedNumber) => {
  const parsed = shipmentSchema.safeParse({ carrier: 'cj', tracking_number: text });
  expect(parsed.data?.tracking_number).toBe(expectedNumber);
});

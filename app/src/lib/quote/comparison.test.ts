import { expect, test } from 'vitest';

import { flagLowest, getCostRows, sortQuotes } from './comparison';
import { getCustomerQuoteStatus } from './customerStatus';

function createQuote(id, total_krw, rating_avg, earliest_visit) {
  const pro = { rating_avg, rating_count: rating_avg > 0 ? 5 : 0 };
  return { id, status: 'sent', total_krw, pro, earliest_visit, valid_until: '2027-01-14', created_at: 0 };
}

const QUOTES = [
  createQuote('unrated', 100, 0, '2027-01-13'),
  createQuote('soonest', 300, 4.1, '2027-01-11'),
  createQuote('top', 200, 4.9, '2027-01-13'),
];

test.each([
  ['price', ['unrated', 'top', 'soonest']],
  ['rating', ['top', 'soonest', 'unrated']],
  ['visit', ['soonest', 'unrated', 'top']],
])('sorting by %s gives %j', (order, expectedIds) => {
  expect(sortQuotes(QUOTES, order).map((quote) => quote.id)).toEqual(expectedIds);
});

test('the accepted quote sorts first', () => {
  expect(sortQuotes([QUOTES[0], { ...QUOTES[1], status: 'accepted' }], 'price')[0].id).toBe('soonest');
});

test.each([
  [
    [2, 1, 1],
    [false, true, true],
  ],
  [
    [1, 1],
    [false, false],
  ],
  [[1], [false]],
])('the lowest of %j are %j', (values, expected) => {
  expect(flagLowest(values)).toEqual(expected);
});

test('cost rows match lines by task, whatever their order', () => {
  const createLine = (task_id, labor_krw) => ({ task_id, travel_krw: 1, material_krw: 2, labor_krw });
  const request = { tasks: [{ id: 'a' }, { id: 'b' }] };
  const rows = getCostRows([
    { request, lines: [createLine('a', 10), createLine('b', 20)] },
    { request, lines: [createLine('b', 40), createLine('a', 30)] },
  ]);
  expect(rows.filter((row) => row.field === null).map((row) => row.amountsKrw)).toEqual([
    [36, 76],
    [13, 33],
    [23, 43],
  ]);
});

test.each([
  ['acceptable', 'quoted', null, 'sent'],
  ['awaiting_payment', 'accepted', 'top', 'accepted'],
  ['booked', 'paid', 'top', 'accepted'],
  ['other_accepted', 'accepted', 'other', 'sent'],
  ['other_booked', 'paid', 'other', 'declined'],
  ['withdrawn', 'quoted', null, 'withdrawn'],
  ['expired', 'quoted', null, 'expired'],
  ['request_closed', 'cancelled', null, 'declined'],
])(
  'the customer status is %s for a %s request that accepted %s and a %s quote',
  (expected, status, acceptedId, quoteStatus) => {
    const request = { status, expires_at: 1, acceptance: acceptedId && { quote_id: acceptedId } };
    expect(getCustomerQuoteStatus(request, { ...QUOTES[2], status: quoteStatus }, 0)).toBe(expected);
  },
);

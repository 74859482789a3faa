import { describe, expect, test } from 'vitest';

import { getPlatformFee, getQuoteNet, getQuoteSubtotals, getQuoteTotal } from './totals';
import { quoteMachine } from './transitions';
import { isQuoteDateAllowed, isQuoteValid } from './validity';

describe('totals', () => {
  const lines = [
    { travel_krw: 20_000, material_krw: 35_000, labor_krw: 40_000 },
    { travel_krw: 0, material_krw: 12_000, labor_krw: 30_000 },
  ];

  test('the total sums every amount', () => {
    expect(getQuoteTotal(lines)).toBe(137_000);
  });

  test('the subtotals sum each column', () => {
    expect(getQuoteSubtotals(lines)).toEqual({ travel_krw: 20_000, material_krw: 47_000, labor_krw: 70_000 });
  });

  test.each([
    [137_000, 10, 13_700],
    [19, 10, 1],
    [100_000, 8.2, 8200],
    [137_000, 0, 0],
  ])('the fee on %d at %d percent rounds down to %d', (total, percent, expected) => {
    expect(getPlatformFee(total, percent)).toBe(expected);
  });

  test('the net is the total without the fee', () => {
    expect(getQuoteNet({ total_krw: 137_000, fee_krw: 13_700 })).toBe(123_300);
  });
});

describe('dates', () => {
  test.each([
    ['2027-01-14T14:59:59Z', true],
    ['2027-01-14T15:00:00Z', false],
  ])('at %s the validity of a quote until 2027-01-14 is %s', (instant, expected) => {
    expect(isQuoteValid({ valid_until: '2027-01-14' }, Date.parse(instant))).toBe(expected);
  });

  test('a quote can name today in Seoul and the next 60 days', () => {
    const now = Date.parse('2027-01-14T15:30:00Z');
    const dates = ['2027-01-14', '2027-01-15', '2027-03-16', '2027-03-17'];
    expect(dates.filter((date) => isQuoteDateAllowed(date, now))).toEqual(['2027-01-15', '2027-03-16']);
  });
});

test('the quote machine allows exactly the declared transitions', () => {
  const allowed = ['sent', 'withdrawn', 'accepted', 'declined', 'expired'].flatMap((status) =>
    ['withdraw', 'accept', 'revert_acceptance', 'decline', 'expire'].flatMap((event) =>
      ['customer', 'pro', 'operator', 'system']
        .filter((actor) => quoteMachine.canApply(status, event, actor))
        .map((actor) => `${status} ${event} ${actor} ${quoteMachine.getNextStatus(status, event, actor)}`),
    ),
  );
  expect(allowed).toEqual([
    'sent withdraw pro withdrawn',
    'sent withdraw system withdrawn',
    'sent accept customer accepted',
    'sent decline system declined',
    'sent expire system expired',
    'accepted revert_acceptance customer sent',
    'accepted revert_acceptance system sent',
  ]);
});

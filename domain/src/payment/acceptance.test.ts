import { afterEach, expect, test, vi } from 'vitest';

import { findAcceptanceRefusalReason, getMissingContactFields, isContactFieldRequired } from './acceptance';

const NOW = Date.parse('2027-01-12T00:00:00Z');
const REQUEST = { status: 'quoted', expires_at: Date.parse('2027-01-17T00:00:00Z') };
const QUOTE = { status: 'sent', valid_until: '2027-01-14' };

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'Asia/Seoul', 'America/Los_Angeles'])(
  'failure case 5: a quote is valid to the end of its day in Seoul with TZ=%s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(findAcceptanceRefusalReason(REQUEST, QUOTE, Date.parse('2027-01-14T14:59:59Z'))).toBeNull();
    expect(findAcceptanceRefusalReason(REQUEST, QUOTE, Date.parse('2027-01-14T15:00:00Z'))).toBe(
      'acceptance_quote_expired',
    );
  },
);

test.each([
  [{ status: 'accepted' }, {}, 'acceptance_exists'],
  [{ status: 'paid' }, {}, 'acceptance_request_closed'],
  [{ status: 'cancelled' }, {}, 'acceptance_request_closed'],
  [{ expires_at: NOW }, {}, 'acceptance_request_closed'],
  [{}, { status: 'withdrawn' }, 'acceptance_quote_closed'],
  [{}, { status: 'expired' }, 'acceptance_quote_expired'],
])('request %j with quote %j is refused with %s', (request, quote, expected) => {
  expect(findAcceptanceRefusalReason({ ...REQUEST, ...request }, { ...QUOTE, ...quote }, NOW)).toBe(expected);
});

test('only empty contact fields are missing', () => {
  expect(getMissingContactFields({ address: { street: '월드컵로 1', unit: '' }, phone: null })).toEqual([
    'unit',
    'phone',
  ]);
});

test('an apartment needs a unit number and a house does not', () => {
  expect(['apartment', 'house'].map((spaceType) => isContactFieldRequired('unit', spaceType))).toEqual([
    true,
    false,
  ]);
});

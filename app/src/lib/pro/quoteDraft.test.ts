import { expect, test } from 'vitest';

import { createQuoteDraft, findLastPrices } from './quoteDraft';

const NOW = Date.parse('2027-01-10T03:00:00Z');
const request = { preferred_dates: [], expires_at: Date.parse('2027-01-16T03:00:00Z') };

function createQuote(category, laborKrw) {
  return {
    request: { tasks: [{ id: 'task', category, quantity: 1 }] },
    lines: [{ task_id: 'task', travel_krw: 0, material_krw: 0, labor_krw: laborKrw }],
    note: null,
    earliest_visit: '2027-01-09',
    valid_until: '2027-01-12',
  };
}

test('a new draft offers tomorrow and is valid until the request expires', () => {
  expect(createQuoteDraft(request, null, NOW)).toMatchObject({
    earliestVisit: '2027-01-11',
    validUntil: '2027-01-16',
  });
});

test("a new draft offers the customer's first preferred date that has not passed", () => {
  const preferred_dates = ['2027-01-15', '2027-01-09', '2027-01-13'];
  expect(createQuoteDraft({ ...request, preferred_dates }, null, NOW).earliestVisit).toBe('2027-01-13');
});

test('a replacement keeps the old dates unless they have passed', () => {
  expect(createQuoteDraft(request, createQuote('lighting', 1), NOW)).toMatchObject({
    earliestVisit: '2027-01-11',
    validUntil: '2027-01-12',
  });
});

test('the last prices come from the newest priced line of the category', () => {
  const quotes = [
    createQuote('other', 1),
    createQuote('lighting', 0),
    createQuote('lighting', 3),
    createQuote('lighting', 4),
  ];
  expect(findLastPrices(quotes, 'lighting').amounts.labor_krw).toBe(3);
});

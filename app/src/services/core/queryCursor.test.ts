import { expect, test } from 'vitest';

import { compareRows, createNextPageQuery } from './queryCursor';

const QUERY = {
  collection: 'jobs',
  orderBy: [
    ['started_at', 'desc'],
    ['visit_at', 'asc'],
  ],
  limit: 20,
};

test('null sorts before any instant, and the id breaks ties', () => {
  const expected = [
    { id: 'e', started_at: 2, visit_at: 1 },
    { id: 'd', started_at: 0, visit_at: 1 },
    { id: 'c', started_at: null, visit_at: null },
    { id: 'a', started_at: null, visit_at: 0 },
    { id: 'b', started_at: null, visit_at: 0 },
  ];
  expect(expected.toReversed().sort((first, second) => compareRows(QUERY, first, second))).toEqual(expected);
});

test('the cursor of a further page ends with the id', () => {
  expect(createNextPageQuery(QUERY, { id: 'a', started_at: null, visit_at: 5 })).toMatchObject({
    orderBy: [...QUERY.orderBy, ['__name__', 'asc']],
    startAfter: [null, 5, 'a'],
  });
});

import { expect, test } from 'vitest';

import { assertIndexed, getRequiredIndex } from './indexCheck';

const getFieldPaths = (query) =>
  getRequiredIndex({ collection: 'items', ...query })?.fields.map(({ fieldPath }) => fieldPath);

test('equality filters alone need no composite index', () => {
  expect(
    getFieldPaths({
      where: [
        ['a', '==', 1],
        ['b', 'in', [1]],
      ],
    }),
  ).toBeUndefined();
});

test('a range on the ordered field needs no composite index', () => {
  expect(
    getFieldPaths({
      where: [['a', '<=', 1]],
      orderBy: [
        ['a', 'asc'],
        ['__name__', 'asc'],
      ],
    }),
  ).toBeUndefined();
});

test('an index holds equality fields, then ordered fields, then other range fields', () => {
  const where = [
    ['lng', '<', 1],
    ['lat', '>', 1],
    ['lat', '<', 2],
    ['status', '==', 1],
  ];
  expect(getFieldPaths({ where, orderBy: [['time', 'desc']] })).toEqual(['status', 'time', 'lat', 'lng']);
});

test('a query without a declared index is refused', () => {
  expect(() =>
    assertIndexed({ collection: 'items', where: [['a', '==', 1]], orderBy: [['b', 'asc']] }),
  ).toThrow('lacks this index');
});

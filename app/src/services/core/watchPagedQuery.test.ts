import fc from 'fast-check';
import { isEqual, orderBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { watchPagedQuery } from './watchPagedQuery';

const PAGE_SIZE = 3;
const QUERY = { collection: 'rows', orderBy: [['time', 'desc']], limit: PAGE_SIZE };

/** Opens a list on an in-memory collection. Snapshots wait for `flush`, and `readCount` counts as Firestore bills. */
function openList(times) {
  const documents = new Map(times.map((time, index) => [`d${index}`, { id: `d${index}`, time }]));
  const targets = new Set();
  const listAll = () => orderBy([...documents.values()], ['time', 'id'], ['desc', 'desc']);
  const list = { documents, targets, listAll, flush, readCount: 0, states: [], error: null };

  function runQuery({ startAfter, limit }) {
    const [time, id] = startAfter ?? [Infinity, ''];
    return listAll()
      .filter((row) => row.time < time || (row.time === time && row.id < id))
      .slice(0, limit);
  }

  function flush() {
    // The iterator also visits the targets that a snapshot adds.
    for (const target of targets) {
      const rows = runQuery(target.query);
      if (isEqual(rows, target.rows)) continue;
      list.readCount += rows.filter((row) => !target.rows?.includes(row)).length;
      target.rows = rows;
      target.listener.onData(rows, false);
    }
    return list.states.at(-1);
  }

  function watchQuery(query, listener) {
    const target = { query, listener };
    targets.add(target);
    return () => targets.delete(target);
  }

  list.stop = watchPagedQuery({ watchQuery }, QUERY, {
    onData: (state) => list.states.push(state),
    onError: (error) => (list.error = error),
  });
  return list;
}

function openPages(pageCount, times = range(100)) {
  const list = openList(times);
  for (let index = 1; index < pageCount; index++) list.flush().loadMore();
  list.flush();
  return list;
}

test('each further page reads only its own rows', () => {
  const list = openPages(10);
  expect(list.flush().rows).toEqual(list.listAll().slice(0, 10 * PAGE_SIZE));
  expect(list.readCount).toBe(10 * PAGE_SIZE);
});

test('a repeated loadMore requests one page', () => {
  const list = openPages(1);
  list.flush().loadMore();
  list.flush().loadMore();
  list.states.at(-1).loadMore();
  expect(list.targets.size).toBe(3);
});

test('a new first row never hides the row that it displaces', () => {
  const list = openPages(2);
  list.states.length = 0;
  list.documents.set('new', { id: 'new', time: 1000 });
  list.flush();
  const expected = list.listAll().slice(0, 2 * PAGE_SIZE + 1);
  expect(list.states.map(({ rows }) => rows)).toEqual([expected, expected]);
});

test('new rows above ten pages cost a constant number of reads each', () => {
  const list = openPages(10, range(1000));
  list.readCount = 0;
  for (const index of range(200)) {
    list.documents.set(`new${index}`, { id: `new${index}`, time: 1000 + index });
    list.flush();
  }
  expect(list.readCount).toBeLessThan(5 * 200);
});

test('a further page ignores the cache until the server has answered', () => {
  const list = openPages(1);
  const { rows, loadMore } = list.flush();
  loadMore();
  [...list.targets][1].listener.onData([{ id: 'd0', time: 0 }], true);
  expect(list.states.at(-1).rows).toEqual(rows);
});

test('a page that is requested after cached rows starts where the confirmed rows end', () => {
  const list = openList(range(100));
  [...list.targets][0].listener.onData(list.listAll().slice(-PAGE_SIZE), true);
  list.states.at(-1).loadMore();
  expect(list.flush().rows).toEqual(list.listAll().slice(0, 2 * PAGE_SIZE));
  expect(list.readCount).toBe(2 * PAGE_SIZE);
});

test('an error of one page stops every page', () => {
  const list = openPages(3);
  [...list.targets][1].listener.onError('forbidden');
  expect([list.error, list.targets.size]).toEqual(['forbidden', 0]);
});

test('loadMore opens no listener after the list has stopped', () => {
  const list = openPages(2);
  list.stop();
  list.states.at(-1).loadMore();
  expect(list.targets.size).toBe(0);
});

test('after any writes the rows are a prefix of the query result, without gaps or duplicates', () => {
  const time = fc.integer({ min: 0, max: 15 });
  const step = fc.record({
    kind: fc.constantFrom('set', 'set', 'delete', 'loadMore'),
    id: fc.nat(40).map((index) => `d${index}`),
    time,
    isFlushed: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(time, { maxLength: 30, size: 'max' }),
      fc.array(step, { maxLength: 60, size: 'max' }),
      (times, steps) => {
        const list = openPages(1, times);
        for (const { kind, id, time, isFlushed } of steps) {
          if (kind === 'set') list.documents.set(id, { id, time });
          if (kind === 'delete') list.documents.delete(id);
          if (kind === 'loadMore') list.states.at(-1).loadMore();
          if (!isFlushed) continue;
          const { rows, hasMore } = list.flush();
          expect(rows).toEqual(list.listAll().slice(0, hasMore ? rows.length : undefined));
        }
        expect(list.states.every(({ rows }) => new Set(rows.map(({ id }) => id)).size === rows.length)).toBe(
          true,
        );
      },
    ),
    { seed: 8, numRuns: 200 },
  );
});

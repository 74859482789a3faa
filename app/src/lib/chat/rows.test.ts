import { getSeoulInstant } from '@bulbit/domain';
import { expect, test } from 'vitest';

import { buildChatRows } from './rows';

const NOON = getSeoulInstant('2027-01-10', '12:00');

const createMessage = (sequence, changes) => ({
  id: `m${sequence}`,
  sequence,
  sender_id: 'customer',
  sent_at: NOON,
  read_at: null,
  ...changes,
});
const createQueued = (id, createdAt = NOON) => ({ id, createdAt, status: 'pending' });
const buildRows = (sources) => buildChatRows({ stored: [], confirmed: [], queued: [], ...sources });

test('a message that is stored, confirmed and still queued has one row', () => {
  const rows = buildRows({
    stored: [createMessage(1)],
    confirmed: [createMessage(1), createMessage(2)],
    queued: [createQueued('m1'), createQueued('m2'), createQueued('m3')],
  });
  expect(rows.map(({ entry }) => entry.id)).toEqual(['m3', 'm2', 'm1']);
});

test('a day starts at midnight in Seoul', () => {
  const midnight = getSeoulInstant('2027-01-11');
  const stored = [
    createMessage(3, { sent_at: midnight }),
    createMessage(2, { sent_at: midnight - 1 }),
    createMessage(1),
  ];
  expect(buildRows({ stored }).map((row) => row.separatorDate)).toEqual(['2027-01-11', null, '2027-01-10']);
});

test('an unsent message from an earlier day adds no separator', () => {
  const rows = buildRows({
    stored: [createMessage(1)],
    queued: [createQueued('old', getSeoulInstant('2027-01-09'))],
  });
  expect(rows[0].separatorDate).toBeNull();
});

test('messages of one sender and minute share a time, up to the last read one', () => {
  const stored = [createMessage(3), createMessage(2, { read_at: NOON }), createMessage(1, { read_at: NOON })];
  expect(buildRows({ stored }).map((row) => row.isTimeShown)).toEqual([true, true, false]);
});

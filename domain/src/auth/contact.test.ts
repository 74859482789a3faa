import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatContact, getContactProblem, parseContact } from './contact';

test.each([
  '010-1234-5678',
  '01012345678',
  '+82 10 1234 5678',
  '+82 010-1234-5678',
  '+82 (0)10 1234 5678',
  '821012345678',
  '010.1234.5678',
  '010–1234–5678',
  '０１０１２３４５６７８',
  '\u202d010-1234-5678\u202c',
])('failure case 2: %j is +821012345678', (text) => {
  expect(parseContact(text)).toEqual({ kind: 'phone', value: '+821012345678' });
});

test('failure case 2: an e-mail address is trimmed and lower-cased', () => {
  expect(parseContact(' Kim@Example.com ')).toEqual({ kind: 'email', value: 'kim@example.com' });
});

test.each([
  ['  ', 'empty'],
  ['02-123-4567', 'invalid_phone'],
  ['010-1234-567', 'invalid_phone'],
  ['010-1234-56789', 'invalid_phone'],
  ['+1 202 555 0123', 'foreign_phone'],
  ['kim@example', 'invalid_email'],
  ['kim', 'invalid_email'],
  ['a@example.com, b@example.com', 'invalid_email'],
  ['a@example.com\r\nBcc: b@example.com', 'invalid_email'],
])('%j is refused as %s', (text, expectedProblem) => {
  expect([parseContact(text), getContactProblem(text)]).toEqual([null, expectedProblem]);
});

test('every 010 number is shown as it is typed in Korea', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^010-[1-9][0-9]{3}-[0-9]{4}$/), (text) => {
      expect(formatContact(parseContact(text))).toBe(text);
    }),
    { seed: 1 },
  );
});

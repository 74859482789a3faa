import { expect, test } from 'vitest';

import { parseAccountNumber } from './accountNumber';

test.each([
  '010123456789',
  '010-123-456789',
  ' 010 123 456789 ',
  '010.123.456789',
  '010–123–456789',
  '０１０－１２３－４５６７８９',
  '신한 010-123-456789',
  '신한은행010123456789박정호',
  'KB Bank 010-123-456789 (Park)',
  '계좌번호: 010-123-456789\n',
  '010-123-456789.',
])('%j is read as 010123456789', (text) => {
  expect(parseAccountNumber(text)).toBe('010123456789');
});

test.each([
  '',
  '신한',
  '123-456-789',
  '12345678901234567',
  '110-123-45678O',
  'l10-123-456789',
  '1101-123-456-O',
  '110-***-456789',
  '3333-01-234567-**',
  '110-123-456789 박정호 50,000원',
])('%j is refused instead of being changed', (text) => {
  expect(parseAccountNumber(text)).toBeNull();
});

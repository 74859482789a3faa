import { expect, test } from 'vitest';

import { parseOneTimeCode } from './oneTimeCode';

test.each([
  '012345',
  '012 345',
  '[Web발신] 인증번호 [012345] 10분 안에 입력',
  ' 012-345\n',
  '０１２３４５',
  '0 1 2 3 4 5',
  '인증번호 012345 10분 안에 입력',
  '인증번호 012345 (문의 1588-1234)',
  '012345 is your code. Enter 012345',
])('failure case 1: %j gives 012345', (text) => {
  expect(parseOneTimeCode(text)).toBe('012345');
});

test.each(['', '01234', '0123456', '010-1234-5678', '012345 또는 654321', '123 그리고 456'])(
  'failure case 1: %j is not a code',
  (text) => {
    expect(parseOneTimeCode(text)).toBeNull();
  },
);

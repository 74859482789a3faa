import { expect, test } from 'vitest';

import { readCodeInput } from './codeInput';

test.each([
  ['typing a digit', '01', '012', '012'],
  ['deleting a digit', '012', '01', '01'],
  ['deleting everything', '0', '', ''],
  ['pasting a code after typed digits', '98', '98012345', '012345'],
  ['pasting a message after typed digits', '98', '98[Web발신] 인증번호 [012345] 10분 안에 입력', '012345'],
  ['autofill over a complete code', '999999', '012345', '012345'],
  ['pasting half of a code', '', '012 34', '01234'],
  ['pasting text without a code', '01', '01안녕하세요', null],
  ['pasting a phone number', '', '010-1234-5678', null],
])('%s', (_action, previousDigits, text, expected) => {
  expect(readCodeInput(previousDigits, text)).toBe(expected);
});

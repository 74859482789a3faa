import { expect, test } from 'vitest';

import { applyAmountEdit, normalizeAmountText } from './amountText';

function typeCharacters(characters) {
  return [...characters].reduce((text, character) => applyAmountEdit(text, text + character), '');
}

test.each([
  ['10000000', '10,000,000'],
  ['35,000', '35,000'],
  ['1,200,000', '1,200,000'],
  ['05', '5'],
  ['3만5천', '3만5천'],
  ['35.5', '35.5'],
  ['-5000', '-5000'],
  ['35,5', '35,5'],
])('typing %s shows %s', (characters, expected) => {
  expect(typeCharacters(characters)).toBe(expected);
});

test.each([
  ['35,000', '35000', '3,000'],
  ['1,234,567', '1,234567', '123,567'],
])('failure case 3: backspace after a comma of %s deletes a digit', (previous, next, expected) => {
  expect(applyAmountEdit(previous, next)).toBe(expected);
});

test('backspace at the end regroups', () => {
  expect(applyAmountEdit('35,000', '35,00')).toBe('3,500');
});

test('the first digit can be replaced without losing the zeros', () => {
  const withoutFirstDigit = applyAmountEdit('1,000', ',000');
  expect(applyAmountEdit(withoutFirstDigit, `2${withoutFirstDigit}`)).toBe('2,000');
});

test('a paste over an amount with the same digits keeps all of them', () => {
  expect(applyAmountEdit('35,000', '35,000원')).toBe('35,000원');
});

test.each([
  ['3만5천', '35,000'],
  ['35.5', '35.5'],
  ['', ''],
])('leaving the field turns %j into %j', (text, expected) => {
  expect(normalizeAmountText(text)).toBe(expected);
});

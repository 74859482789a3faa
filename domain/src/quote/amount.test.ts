import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseKrwAmount, readKrwAmount } from './amount';

test.each([
  ['35,000원', 35_000],
  ['₩35000', 35_000],
  ['3만5천', 35_000],
  ['10,000,000', 10_000_000],
])('failure case 3: %s is read as %d', (text, expected) => {
  expect(parseKrwAmount(text)).toBe(expected);
});

test.each([
  ['10,000,001', 'too_large'],
  ['-5000', 'negative'],
  ['35.5', 'fraction'],
])('failure case 3: %s is refused as %s', (text, problem) => {
  expect(readKrwAmount(text)).toEqual({ amountKrw: null, problem });
});

test.each([
  ['0', 0],
  [' 3만 5천 원 ', 35_000],
  ['3만5000', 35_000],
  ['3만 5,000원', 35_000],
  ['만원', 10_000],
  ['천만', 10_000_000],
  ['1,000만', 10_000_000],
  ['120만', 1_200_000],
  ['2천5백', 2500],
  ['2천500', 2500],
  ['￦３５，０００', 35_000],
  ['35 000', 35_000],
  ['35000 KRW', 35_000],
  ['3.5만', 35_000],
  ['1.25만원', 12_500],
  ['삼만오천원', 35_000],
  ['십이만 원', 120_000],
])('reads %s as %d', (text, expected) => {
  expect(parseKrwAmount(text)).toBe(expected);
});

test.each([
  '',
  '원',
  'abc',
  '1e3',
  '0x10',
  '35,5',
  '35.000',
  '3 5',
  '3만5',
  '3만3만',
  '3만50000',
  '5천3만만',
  '1억',
  '₩-5',
  '삼오',
  '1.23456만',
])('refuses %j', (text) => {
  expect(parseKrwAmount(text)).toBeNull();
});

test('reads every allowed amount back from its grouped form', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 10_000_000 }), (amount) => {
      expect(parseKrwAmount(`${amount.toLocaleString('en-US')}원`)).toBe(amount);
    }),
    { seed: 1 },
  );
});

test('returns only null or an allowed integer', () => {
  const unit = fc.constantFrom(...'0159,.- 만천백십삼원₩e');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const amount = parseKrwAmount(text) ?? 0;
      expect(Number.isInteger(amount) && amount >= 0 && amount <= 10_000_000).toBe(true);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

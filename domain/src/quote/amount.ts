import { LIMITS } from '../core';

export type KrwAmountProblem = 'empty' | 'negative' | 'fraction' | 'too_large' | 'not_a_number';

export type KrwAmountReading =
  { amountKrw: number; problem: null } | { amountKrw: null; problem: KrwAmountProblem };

const DIGITS = /^(\d+|\d{1,3}(,\d{3})+)$/;

/** One group below 만, such as `3천5백`, `천` or `2천500`. */
const UNIT_GROUP = /^(?:(\d?)천)?(?:(\d?)백)?(?:(\d?)십)?(\d*)$/;
const GROUP_UNITS = [1000, 100, 10];
const TEN_THOUSAND = 10_000;

/** Up to four decimals before 만 give whole won: `3.5만`. */
const DECIMAL_TEN_THOUSANDS = /^\d+\.\d{1,4}만$/;

/** In the order of their values, from 1. Two in a row, as in 이삼만, are a range and not a number. */
const HANGUL_DIGITS = '일이삼사오육칠팔구';
const HANGUL_DIGIT_BEFORE_UNIT = /[일이삼사오육칠팔구](?=[만천백십])/g;

function parseGroup(text: string): number | null {
  if (DIGITS.test(text)) return Number(text.replaceAll(',', ''));
  const match = UNIT_GROUP.exec(text);
  if (!match) return null;
  const remainder = Number(match[4]);
  let total = remainder;
  for (const [index, unit] of GROUP_UNITS.entries()) {
    const multiplier = match[index + 1];
    if (multiplier === undefined) continue;
    if (remainder >= unit) return null;
    total += unit * (multiplier === '' ? 1 : Number(multiplier));
  }
  return total;
}

function parseNumeral(text: string): number | null {
  if (DECIMAL_TEN_THOUSANDS.test(text)) return Math.round(Number.parseFloat(text) * TEN_THOUSAND);
  const [highText = '', lowText, ...extraParts] = text.split('만');
  if (lowText === undefined) return parseGroup(highText);
  // In speech 3만5 can mean 35,000, so a single digit after 만 is ambiguous.
  if (extraParts.length > 0 || /^\d$/.test(lowText)) return null;
  const high = highText === '' ? 1 : parseGroup(highText);
  const low = parseGroup(lowText);
  return high === null || low === null || low >= TEN_THOUSAND ? null : high * TEN_THOUSAND + low;
}

/** Reads an amount as people type it (`35,000원`, `₩35000`, `3만5천`), or names why it is not one. */
export function readKrwAmount(text: string): KrwAmountReading {
  const createFailure = (problem: KrwAmountProblem): KrwAmountReading => ({ amountKrw: null, problem });
  const trimmed = text.normalize('NFKC').trim();
  if (trimmed === '') return createFailure('empty');

  const numeral = trimmed
    .replace(/^(₩|\\|krw)\s*/i, '')
    .replace(/\s*(원|won|krw)$/i, '')
    .replace(/(\d)\s(?=\d{3}(?!\d))/g, '$1,')
    .replace(/\s*([만천백십])\s*/g, '$1')
    .replace(HANGUL_DIGIT_BEFORE_UNIT, (digit) => String(HANGUL_DIGITS.indexOf(digit) + 1));
  if (/^[-−–]/.test(numeral)) return createFailure('negative');
  if (/\d\.|\.\d/.test(numeral) && !DECIMAL_TEN_THOUSANDS.test(numeral)) return createFailure('fraction');
  if (/^\d*억/.test(numeral)) return createFailure('too_large');

  const amountKrw = numeral === '' ? null : parseNumeral(numeral);
  if (amountKrw === null) return createFailure('not_a_number');
  return amountKrw > LIMITS.amountKrw ? createFailure('too_large') : { amountKrw, problem: null };
}

/** Returns an integer from 0 to `LIMITS.amountKrw`, or null. */
export function parseKrwAmount(text: string): number | null {
  return readKrwAmount(text).amountKrw;
}

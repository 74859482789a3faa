import type { AddressDetails } from '@bulbit/domain';

import type { Mention } from './mentions';

const COUNTRY = /대한민국|\b(south korea|republic of korea|korea)(?=$|,| \d)/gi;
const POSTAL_CODE = /^[\s,]*[([]?(우[)\s]*)?\d{5}[)\]]?(?=[\s,]|$)|,[\s,]*\d{5}[\s,]*$/g;

/** 101동 or 가동. One or two digits attached to a word belong to a neighborhood name: 오치1동. */
const BUILDING = String.raw`(?:(?<!\d)\d{3,4}|(?<![0-9a-z가-힣·])(?:\d{1,2}|[a-z가나다라마바사]))동`;
const FLOOR = String.raw`(?:지하 ?|b)?(?<!\d)\d{1,3}층`;
const ROOM = String.raw`b?(?<![\d-])\d{1,4}(?:-\d{1,4})?호`;
const ENGLISH_UNIT = String.raw`(?:\b(?:apt|unit|room|suite)\.? ?#?|#)\d[\d-]*|\b\d+(?:-dong|-ho|f)\b`;
const UNIT = new RegExp(`(?:(?:${BUILDING}|${FLOOR}|${ROOM}) ?)+(?![가-힣])|${ENGLISH_UNIT}`, 'gi');

export function removeCountry(text: string): string {
  return text.replace(COUNTRY, ' ');
}

function normalizePunctuation(text: string): string {
  return text
    .replace(/\([\s,]*\)/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/ ?,[ ,]*/g, ', ')
    .replace(/, \(/g, ' (')
    .replace(/\([ ,]+/g, '(')
    .replace(/[ ,]+\)/g, ')')
    .replace(/^[ ,.]+|[ ,]+$/g, '');
}

/** Splits what remains of `text` without its leading `mentions` into street and unit. */
export function extractDetails(text: string, mentions: Mention[]): AddressDetails {
  const remainder = mentions
    .filter((mention) => mention.isLeading)
    .reduce((rest, { start, end }) => rest.slice(0, start) + ' '.repeat(end - start) + rest.slice(end), text)
    .replace(POSTAL_CODE, ' ');
  // In the lot number 12번지 3호, 3호 is not a room.
  const isLotNumber = (unit: string, index: number): boolean =>
    /^\d{1,2}호/.test(unit) && /번지 ?$/.test(remainder.slice(0, index));

  const units: string[] = [];
  const street = remainder.replace(UNIT, (unit: string, index: number) => {
    if (isLotNumber(unit, index)) return unit;
    units.push(unit.trim());
    return ' ';
  });
  return { street: normalizePunctuation(street), unit: units.join(' ') };
}

import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';

import { DIGIT, NUMBER_END, NUMBER_START } from './digitPatterns';
import { MESSENGER_PATTERNS } from './messengerPatterns';
import { STREET_PATTERNS } from './streetPatterns';

const MASK = '***';

const SEPARATOR = '[ \\u00a0\\u3000.．_()\\-‐‑–—－ㅡ]{0,3}';
const SPELLED_DIGIT = '[0-9공영일이삼사오육칠팔구]';

const EMAIL = '[\\w.+-]+ ?[@＠] ?[a-z][a-z\\d-]*(?:\\.[a-z\\d-]+)+';

/** A trunk or country prefix, an area or carrier code, and a subscriber number of 7 or 8 digits. */
const PHONE =
  `${NUMBER_START}(?:\\+?82${SEPARATOR}0?|\\(?[0０])${SEPARATOR}[1-9１-９]${DIGIT}{0,2}` +
  `${SEPARATOR}${DIGIT}{3,4}${SEPARATOR}${DIGIT}{4}${NUMBER_END}`;

/** A mobile number with its digits spaced out or spelled in Hangul: 공일공 일이삼사 5678. */
const SPELLED_PHONE = `${NUMBER_START}[0공영] ?[1일] ?[0공영](?:${SEPARATOR}${SPELLED_DIGIT}){8}`;

/** A business number (1588-1234) or a mobile number without its 010. A range of values has a unit. */
const SHORT_PHONE = `${NUMBER_START}${DIGIT}{4}-${DIGIT}{4}(?!${DIGIT}| ?(?:[kvw원년]|mm|lm))`;

/** A neighborhood such as 망원1동 follows Hangul directly and has at most two digits. */
const BUILDING = `(?:${NUMBER_START}${DIGIT}{3,4}|(?<![가-힣a-z0-9０-９])(?:${DIGIT}{1,2}|[a-z]|[가나다라](?=동 ?${DIGIT}))) ?동(?!안|시에)`;

/** 2호선 is a subway line, and 1호기 is a machine. */
const UNIT = `${NUMBER_START}(?:b|지하 ?)?(?:${DIGIT}{1,4}-)?${DIGIT}{1,4} ?호(?![선기])`;
const BUILDING_AND_UNIT = `${BUILDING}(?: ?${DIGIT}{3,4}${NUMBER_END}(?: ?호)?)?`;
const ENGLISH_UNIT =
  '(?:\\b(?:apt|apartment|unit|suite|room|bldg|building)\\.? ?#?|#)[a-z]?(?:\\d+-)?\\d{3,4}\\b';

const CONTACT_PATTERN = new RegExp(
  [
    EMAIL,
    PHONE,
    SPELLED_PHONE,
    SHORT_PHONE,
    ...MESSENGER_PATTERNS,
    ...STREET_PATTERNS,
    BUILDING_AND_UNIT,
    UNIT,
    ENGLISH_UNIT,
  ].join('|'),
  'gi',
);

/** A shorter text, such as an initial or a lot number, also occurs inside unrelated words and quantities. */
const MIN_KNOWN_TEXT_LENGTH = 3;

/** Matches `knownText` with any spaces and hyphens. Returns null for a text that is too short. */
function createKnownTextPattern(knownText: string): RegExp | null {
  const characters = Array.from(knownText.normalize('NFC').replace(/[\s-]/g, ''));
  if (characters.length < MIN_KNOWN_TEXT_LENGTH) return null;
  return new RegExp(characters.map(escapeRegExp).join('[\\s-]*'), 'gi');
}

/**
 * Replaces phone numbers, e-mail addresses, messenger ids and links, streets, and lot and unit numbers.
 * Quantities, ratings and prices remain.
 * `knownTexts` are further values to replace, such as a name, which no pattern can recognize.
 */
export function maskContactDetails(text: string, knownTexts: readonly string[] = []): string {
  const patterns = [...knownTexts.flatMap((known) => createKnownTextPattern(known) ?? []), CONTACT_PATTERN];
  return patterns.reduce((masked, pattern) => masked.replace(pattern, MASK), text.normalize('NFC'));
}

/** Returns null for a missing or empty `text`. */
export function maskOptionalText(
  text: string | null | undefined,
  knownTexts: readonly string[] = [],
): string | null {
  return text ? maskContactDetails(text, knownTexts) : null;
}

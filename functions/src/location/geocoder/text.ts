import { LIMITS } from '@bulbit/domain';

/** Decomposed Hangul takes up to three code units per syllable. */
const MAX_RAW_LENGTH = LIMITS.addressLength * 3;

const SEPARATORS = /[^0-9a-zA-Z가-힣ㄱ-ㅣ]/g;

/** Composes Hangul and narrows full-width forms. NFKC on the whole text would also rewrite lone jamo. */
export function normalizeText(text: string): string {
  return text
    .slice(0, MAX_RAW_LENGTH)
    .normalize('NFC')
    .replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, LIMITS.addressLength);
}

/** Returns the form in which names are compared: lower case, without spaces or punctuation. */
export function toKey(text: string): string {
  return text.replace(SEPARATORS, '').toLowerCase();
}

/** Returns the index in `text` of each character of `toKey(text)`. */
export function getKeyOffsets(text: string): number[] {
  return text.split('').flatMap((character, index) => (toKey(character) ? [index] : []));
}

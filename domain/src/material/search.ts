import { getChoseong } from 'es-hangul';

import type { Category } from '../core';
import { getJamoSequence } from '../location/jamo';
import type { Material } from './types';

type SearchableMaterial = Pick<Material, 'name' | 'category'>;

/** In letters or jamo. A longer search reads by this prefix and checks the rest on the device. */
const MAX_TOKEN_LENGTH = 10;

/** Everyday terms that customers search for and that product names lack. */
const CATEGORY_KEYWORDS: Partial<Record<Category, string[]>> = {
  lighting: ['전등', '조명', 'lighting', 'lamp'],
  breaker_panel: ['두꺼비집', 'fuse box'],
};

const FULL_WIDTH_PATTERN = /[！-～]/g;
const SEGMENT_PATTERN = /[a-z]+|[0-9]+|[가-힣ㄱ-ㅣ]/g;

/** Splits into English words, numbers and single Hangul syllables, because Korean names are compounds. */
function splitSegments(text: string): string[] {
  // NFKC on the whole text would turn the typed consonants ㄱ-ㅎ into conjoining jamo.
  const normalized = text.normalize('NFC').replace(FULL_WIDTH_PATTERN, (letter) => letter.normalize('NFKC'));
  return normalized.toLowerCase().match(SEGMENT_PATTERN) ?? [];
}

function getSearchKey(text: string): string {
  return getJamoSequence(splitSegments(text).join(''));
}

/** Returns the segments of each name and keyword, once spelled in jamo and once as initial consonants. */
function listSpellings({ name, category }: SearchableMaterial): string[][] {
  return [name.ko, name.en, ...(CATEGORY_KEYWORDS[category] ?? [])]
    .map(splitSegments)
    .flatMap((segments) => [
      segments.map(getJamoSequence),
      segments.map((segment) => getChoseong(segment, { keepNonHangul: true })),
    ]);
}

/** Returns every prefix that starts at a segment. Jamo prefixes also match a syllable that is half typed. */
export function createMaterialSearchTokens(material: SearchableMaterial): string[] {
  const tokens = new Set<string>();
  for (const segments of listSpellings(material)) {
    for (let index = 0; index < segments.length; index += 1) {
      const key = segments.slice(index).join('').slice(0, MAX_TOKEN_LENGTH);
      for (let length = 1; length <= key.length; length += 1) tokens.add(key.slice(0, length));
    }
  }
  return [...tokens];
}

export interface MaterialSearch {
  /** The stored token of the whole text without its spaces. */
  phraseToken: string;
  /** False when the text is longer than a token, so that `phraseToken` also finds other materials. */
  isPhraseExact: boolean;
  /** The token of the longest word, for words that are not adjacent in a name. Null for a single word. */
  wordToken: string | null;
  wordKeys: string[];
}

/** Returns null when `text` has no letter or digit. */
export function parseMaterialSearch(text: string): MaterialSearch | null {
  const wordKeys = text.split(/\s+/).map(getSearchKey).filter(Boolean);
  if (wordKeys.length === 0) return null;
  const phrase = wordKeys.join('');
  const longestKey = wordKeys.reduce((longest, key) => (key.length > longest.length ? key : longest));
  return {
    phraseToken: phrase.slice(0, MAX_TOKEN_LENGTH),
    isPhraseExact: phrase.length <= MAX_TOKEN_LENGTH,
    wordToken: wordKeys.length > 1 ? longestKey.slice(0, MAX_TOKEN_LENGTH) : null,
    wordKeys,
  };
}

export function matchesMaterialSearch(material: SearchableMaterial, search: MaterialSearch): boolean {
  const spellings = listSpellings(material).map((segments) => segments.join(''));
  return search.wordKeys.every((key) => spellings.some((spelling) => spelling.includes(key)));
}

import { type DistrictOption, getJamoSequence } from '@bulbit/domain';
import { once, partition, uniq } from 'es-toolkit';

import {
  type Area,
  getSelectableChildren,
  isWithin,
  sortByProminence,
  convertToDistrictOption,
} from './areas';
import { findCandidates } from './candidates';
import { findMentions } from './mentions';
import { getMaxKeyLength, getNameIndex } from './names';
import { normalizeText, toKey } from './text';

const SUGGESTION_COUNT = 8;

/** Province, city, 구 and neighborhood. It also bounds the work for hostile input. */
const MAX_SPLIT_COUNT = 4;

interface Spelling {
  jamo: string;
  areas: Area[];
}

const getSpellings = once((): Spelling[] =>
  [...getNameIndex()].map(([key, entries]) => ({
    jamo: /[가-힣]/.test(key) ? getJamoSequence(key) : key,
    areas: entries.map((entry) => entry.area),
  })),
);

/** Returns the areas with a name that starts with `prefix`, exact matches first. */
function completeName(prefix: string): Area[] {
  const key = toKey(prefix);
  if (!key || key.length > getMaxKeyLength()) return [];
  const jamo = getJamoSequence(key);
  const matching = getSpellings().filter((spelling) => spelling.jamo.startsWith(jamo));
  return partition(matching, (spelling) => spelling.jamo === jamo).flatMap((spellings) =>
    sortByProminence(spellings.flatMap((spelling) => spelling.areas)),
  );
}

function findNamedAreas(text: string): Area[] {
  return sortByProminence(findCandidates(findMentions(text)).map((candidate) => candidate.area));
}

/** Completes the text after `splitIndex` within the areas that the text before it names. */
function completeWithinScope(text: string, splitIndex: number): Area[] {
  const completions = completeName(text.slice(splitIndex));
  if (completions.length === 0) return [];
  const scopes = findNamedAreas(text.slice(0, splitIndex));
  return completions.filter((area) => scopes.some((scope) => area !== scope && isWithin(area, scope)));
}

/** Returns the indexes at which an unfinished last name can start, with or without a space before it. */
function findSplitIndexes(text: string): number[] {
  const indexes = Array.from({ length: text.length }, (_, index) => index);
  const endsName = (index: number): boolean => /[ 도시군구]/.test(text.charAt(index - 1));
  // Two syllables abbreviate most provinces and cities: 서울강남.
  return indexes.filter((index) => index === 2 || endsName(index)).slice(-MAX_SPLIT_COUNT);
}

/** Returns the districts that the partly typed `input` can mean, most likely first. */
export function suggestDistricts(input: string): DistrictOption[] {
  const text = normalizeText(input);
  const completions = [
    ...completeName(text),
    ...findSplitIndexes(text).flatMap((splitIndex) => completeWithinScope(text, splitIndex)),
  ];
  const areas = uniq(completions.length > 0 ? completions : findNamedAreas(text));
  const children = areas.length === 1 ? areas.flatMap(getSelectableChildren) : [];
  return [...areas, ...children].slice(0, SUGGESTION_COUNT).map(convertToDistrictOption);
}

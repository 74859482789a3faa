import type { Area } from './areas';
import { getMaxKeyLength, getNameIndex, type NameEntry } from './names';
import { getKeyOffsets, toKey } from './text';

/** An occurrence of a name. Mentions can overlap: 서울시흥동 holds 서울, 서울시 and 시흥동. */
export interface Mention {
  /** The range in the text, with an exclusive end. */
  start: number;
  end: number;
  /** The length without spaces and punctuation. */
  keyLength: number;
  areas: Area[];
  isAbbreviation: boolean;
  /** True in the first unbroken run of names. Later mentions belong to the street, as in 55 (능동). */
  isLeading: boolean;
}

interface Match extends Omit<Mention, 'isLeading'> {
  /** The index of the next letter or digit after the name. */
  nextStart: number | undefined;
}

/** With less text attached, the name is part of a longer one: 동구릉로, 강남구청역. */
const ATTACHED_WORD = /^[가-힣]{3}/;
const NUMBERED_ROAD_SUFFIX = /^\d+(번?[가-힣]?길|로)/;

function isWordStart(text: string, index: number): boolean {
  const preceding = text.slice(Math.max(0, index - 2), index);
  return !/[0-9a-z가-힣]$|[a-z]-$/i.test(preceding);
}

/** Tells whether the name is complete, given that no other name follows it. */
function isNameEnd(text: string, match: Match): boolean {
  const name = text.slice(match.start, match.end);
  const following = text.slice(match.end);
  // 종로 1 is a road address, although 종로 also abbreviates 종로구.
  if (match.isAbbreviation && name.endsWith('로') && /^ ?\d/.test(following)) return false;
  if (!/^([0-9a-z가-힣]|-[a-z])/i.test(following)) return true;
  if (match.isAbbreviation || /[a-z]$/i.test(name)) return false;
  if (/^[0-9a-z]/i.test(following)) return !NUMBERED_ROAD_SUFFIX.test(following);

  const isNeighborhood = match.areas.some((area) => area.level === 'neighborhood');
  if (!isNeighborhood) return ATTACHED_WORD.test(following) || !isWordStart(text, match.start);
  // Two-syllable 동 names begin many other words: 목동중앙로, 신동아아파트.
  return ATTACHED_WORD.test(following) && (match.keyLength > 2 || !name.endsWith('동'));
}

/** 다동 101호 after a street number is a building of a complex, not 중구 다동. */
function isBuildingLabel(text: string, match: Match): boolean {
  return (
    /\d/.test(text.slice(0, match.start)) && /^[가나다라마바사]동 ?\d+[호층]/.test(text.slice(match.start))
  );
}

function findMatches(text: string): Match[] {
  const key = toKey(text);
  const offsets = getKeyOffsets(text);
  const matches: Match[] = [];
  offsets.forEach((start, keyIndex) => {
    offsets.slice(keyIndex, keyIndex + getMaxKeyLength()).forEach((lastOffset, lastIndex) => {
      const keyLength = lastIndex + 1;
      const entries: NameEntry[] | undefined = getNameIndex().get(key.slice(keyIndex, keyIndex + keyLength));
      if (!entries) return;
      matches.push({
        start,
        end: lastOffset + 1,
        nextStart: offsets[keyIndex + keyLength],
        keyLength,
        areas: entries.map((entry) => entry.area),
        isAbbreviation: entries.every((entry) => entry.isAbbreviation),
      });
    });
  });
  return matches;
}

/** Keeps the matches that end a word or run into another kept match. */
function keepCompleteMatches(text: string, matches: Match[]): Match[] {
  const keptStarts = new Set<number>();
  const kept: Match[] = [];
  for (const match of matches.toReversed()) {
    if (isBuildingLabel(text, match) || !(keptStarts.has(match.end) || isNameEnd(text, match))) continue;
    keptStarts.add(match.start);
    kept.push(match);
  }
  return kept.reverse();
}

/** Returns the mentions in normalized `text`, ordered by `start`. */
export function findMentions(text: string): Mention[] {
  const mentions: Mention[] = [];
  const mentionEnds = new Set<number>();
  const leadingStarts = new Set<number | undefined>();
  for (const { nextStart, ...match } of keepCompleteMatches(text, findMatches(text))) {
    if (!isWordStart(text, match.start) && !mentionEnds.has(match.start)) continue;
    if (mentions.length === 0) leadingStarts.add(match.start);
    const isLeading = leadingStarts.has(match.start);
    if (isLeading) leadingStarts.add(nextStart);
    mentionEnds.add(match.end);
    if (isLeading || !match.isAbbreviation) mentions.push({ ...match, isLeading });
  }
  return mentions;
}

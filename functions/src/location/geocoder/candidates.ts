import { maxBy, uniq } from 'es-toolkit';

import { type Area, getPath, isWithin } from './areas';
import type { Mention } from './mentions';

interface Evidence {
  /** Mentions of the area and of those that contain it. They do not overlap. */
  mentions: Mention[];
  score: number;
}

export interface Candidate extends Evidence {
  area: Area;
}

/** A name in the street part can refine the leading names, but cannot outweigh them. */
const LEADING_WEIGHT = 100;
const FULL_NAME_WEIGHT = 2;

/** Bounds the work for hostile input. A real address has fewer than ten mentions. */
const MAX_MENTION_COUNT = 20;

function getScore(mention: Mention): number {
  return (
    mention.keyLength *
    (mention.isAbbreviation ? 1 : FULL_NAME_WEIGHT) *
    (mention.isLeading ? LEADING_WEIGHT : 1)
  );
}

function supportsArea(mention: Mention, area: Area): boolean {
  return mention.areas.some((container) => isWithin(area, container));
}

/** Selects the non-overlapping `mentions` with the highest total score (weighted interval scheduling). */
function selectEvidence(mentions: Mention[]): Evidence {
  const empty: Evidence = { mentions: [], score: 0 };
  const selections: Evidence[] = [];
  for (const mention of mentions) {
    const compatible = selections.filter((selection) =>
      selection.mentions.every(({ end }) => end <= mention.start),
    );
    const best = maxBy(compatible, (selection) => selection.score) ?? empty;
    selections.push({ mentions: [...best.mentions, mention], score: best.score + getScore(mention) });
  }
  return maxBy(selections, (selection) => selection.score) ?? empty;
}

/** Keeps the top score. Of an area and its container, such as 제주시 and 제주도 for 제주, it keeps the container. */
function keepBestCandidates(candidates: Candidate[]): Candidate[] {
  const topScore = Math.max(...candidates.map((candidate) => candidate.score));
  const best = candidates.filter((candidate) => candidate.score === topScore);
  const bestAreas = new Set(best.map((candidate) => candidate.area));
  return best.filter(({ area }) => !getPath(area).some((part) => part !== area && bestAreas.has(part)));
}

/** Tells whether `mention` is a leading name that `candidate` does not explain, as in 부산 강남구. */
function isContradiction(mention: Mention, candidate: Candidate): boolean {
  const overlapsEvidence = candidate.mentions.some(
    ({ start, end }) => start < mention.end && mention.start < end,
  );
  // An abbreviation after the last name starts a building name: 역삼동 경남 아파트.
  const startsBuildingName =
    mention.isAbbreviation &&
    candidate.mentions.every(({ start, isLeading }) => !isLeading || start < mention.start);
  return mention.isLeading && !overlapsEvidence && !startsBuildingName;
}

/** Returns the areas that explain `allMentions` best. There are several when the text is ambiguous or contradictory. */
export function findCandidates(allMentions: Mention[]): Candidate[] {
  const mentions = allMentions.slice(0, MAX_MENTION_COUNT);
  const candidates = uniq(mentions.flatMap((mention) => mention.areas)).map((area) => ({
    area,
    ...selectEvidence(mentions.filter((mention) => supportsArea(mention, area))),
  }));
  const best = keepBestCandidates(candidates);
  const conflictingMentions = mentions
    .filter((mention) => best.every((candidate) => isContradiction(mention, candidate)))
    .flatMap((mention) => keepBestCandidates(candidates.filter(({ area }) => supportsArea(mention, area))));
  return uniq([...best, ...conflictingMentions]);
}

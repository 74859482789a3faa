import type { AddressDetails, GeocodeResult } from '@bulbit/domain';
import { partition, uniq } from 'es-toolkit';

import {
  type Area,
  getSelectableChildren,
  hasNeighborhoods,
  sortByProminence,
  convertToDistrictOption,
} from './areas';
import { findCandidates } from './candidates';
import { extractDetails, removeCountry } from './details';
import { findMentions } from './mentions';
import { suggestDistricts } from './suggestDistricts';
import { normalizeText, toKey } from './text';

/** Tells whether a word of `street` starts with the neighborhood's name: 망원로 for 망원1동, 답동로 for 답동. */
function isNamedAfter(street: string, neighborhood: Area): boolean {
  const stem = neighborhood.name.ko.replace(/\d.*$/, '').replace(/(?<=..)[동읍면]$/, '');
  return stem.length > 1 && street.split(/[ ,(]/).some((word) => word.startsWith(stem));
}

function askForNeighborhood(area: Area, details: AddressDetails): GeocodeResult {
  const [likely, others] = partition(getSelectableChildren(area), (child) =>
    isNamedAfter(details.street, child),
  );
  const neighborhoods = [...likely, ...others].map(convertToDistrictOption);
  return { status: 'needs_neighborhood', ...convertToDistrictOption(area), neighborhoods, ...details };
}

function askForChoice(areas: Area[], details: AddressDetails): GeocodeResult {
  return { status: 'choices', choices: areas.map(convertToDistrictOption), ...details };
}

/**
 * Chooses among the 구 of one city, such as the successors of a split 구, by the neighborhood that the street
 * is named after. The user still confirms it by choosing a neighborhood.
 */
function narrowByStreet(areas: Area[], street: string): Area[] {
  const isOneCity = uniq(areas.map((area) => area.parent)).length === 1 && areas.every(hasNeighborhoods);
  const matching = areas.filter((area) => area.children.some((child) => isNamedAfter(street, child)));
  return isOneCity && matching.length === 1 ? matching : areas;
}

function createResult(areas: Area[], details: AddressDetails): GeocodeResult {
  const [area, ...alternatives] = narrowByStreet(areas, details.street);
  if (!area || alternatives.length > 0) return askForChoice(sortByProminence(areas), details);
  if (area.level === 'neighborhood')
    return { status: 'resolved', ...convertToDistrictOption(area), ...details };
  if (hasNeighborhoods(area)) return askForNeighborhood(area, details);
  const children = getSelectableChildren(area);
  return area.level === 'province' ? askForChoice(children, details) : createResult(children, details);
}

/** Offers the names that start with `text`, such as 망원동 for 망원. */
function offerCompletions(text: string): GeocodeResult {
  const choices = toKey(text).length > 1 ? suggestDistricts(text) : [];
  return choices.length > 0 ? { status: 'choices', choices, street: '', unit: '' } : { status: 'no_match' };
}

/** Resolves `input` only when it names exactly one neighborhood and no leading name contradicts it. */
export function geocodeAddress(input: string): GeocodeResult {
  const text = removeCountry(normalizeText(input));
  const candidates = findCandidates(findMentions(text));
  if (candidates.length === 0) return offerCompletions(text);

  // The names of every candidate leave the street, because the user's choice replaces them.
  const nameMentions = candidates.flatMap((candidate) => candidate.mentions);
  return createResult(
    candidates.map((candidate) => candidate.area),
    extractDetails(text, nameMentions),
  );
}

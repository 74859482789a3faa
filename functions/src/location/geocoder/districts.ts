import { type Coordinates, type DistrictOption, getDistanceKm, isInKorea } from '@bulbit/domain';
import { minBy } from 'es-toolkit';

import { getAllAreas, getAreasByCode, getSelectableChildren, convertToDistrictOption } from './areas';

/** Allows for the missing boundaries, and for the approximated center of a 법정동. */
const DISTRICT_MARGIN_KM = 2;

export function getDistrict(code: string): DistrictOption | null {
  const area = getAreasByCode().get(code);
  return area ? convertToDistrictOption(area) : null;
}

/** Lists the provinces for `null`, and nothing for a neighborhood or an unknown `parentCode`. */
export function listChildDistricts(parentCode: string | null): DistrictOption[] {
  if (parentCode === null)
    return getAllAreas()
      .filter((area) => area.level === 'province')
      .map(convertToDistrictOption);
  const parent = getAreasByCode().get(parentCode);
  return parent ? getSelectableChildren(parent).map(convertToDistrictOption) : [];
}

/**
 * Returns the 행정동 with the nearest center, or `null` outside South Korea. The table has no boundaries, so
 * near a border this can be the adjacent one. A 법정동 is skipped because its center is only approximated.
 */
export function findNearestDistrict(coordinates: Coordinates): DistrictOption | null {
  if (!isInKorea(coordinates)) return null;
  const neighborhoods = getAllAreas().filter((area) => area.kind === 'administrative');
  const nearest = minBy(neighborhoods, (area) => getDistanceKm(coordinates, area.center));
  return nearest ? convertToDistrictOption(nearest) : null;
}

/** Tells whether `position` can lie in the district: no 행정동 has a center that is much nearer to it. */
export function isNearDistrict(position: Coordinates, { coordinates }: DistrictOption): boolean {
  const excessKm = getDistanceKm(position, coordinates) - DISTRICT_MARGIN_KM;
  if (excessKm <= 0) return true;
  const nearest = findNearestDistrict(position);
  return nearest !== null && excessKm <= getDistanceKm(position, nearest.coordinates);
}

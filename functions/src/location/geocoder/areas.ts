import type { Coordinates, DistrictLevel, DistrictOption, LocalizedText } from '@bulbit/domain';
import { once, sortBy, uniqBy } from 'es-toolkit';

import table from '../../../data/table.json';
import type { AreaKind, AreaRow, RenameRow } from './tableFormat';

/** A node of the hierarchy: province → 시·군·구 → 구 of a large city, if any → neighborhood. */
export interface Area {
  code: string;
  level: DistrictLevel;
  kind: AreaKind;
  name: LocalizedText;
  center: Coordinates;
  population: number;
  parent: Area | undefined;
  children: Area[];
  formerNames: string[];
  /** Set when the area moved between provinces, as 군위군 did from 경상북도. */
  formerProvince?: Area;
}

function createArea(row: AreaRow, parent: Area | undefined): Area {
  const [code, , kind, ko, en, lat, lng, population] = row;
  const regionLevel = parent ? 'city_district' : 'province';
  return {
    code,
    level: kind === 'region' ? regionLevel : 'neighborhood',
    kind,
    name: { ko, en },
    center: { lat, lng },
    population,
    parent,
    children: [],
    formerNames: [],
  };
}

export const getAreasByCode = once((): ReadonlyMap<string, Area> => {
  const areas = new Map<string, Area>();
  for (const row of table.areas as AreaRow[]) {
    const area = createArea(row, areas.get(row[1]));
    area.parent?.children.push(area);
    areas.set(area.code, area);
  }
  const provinces = [...areas.values()].filter((area) => area.level === 'province');
  for (const [successorCode, formerName, formerProvinceName] of table.renames as RenameRow[]) {
    const successor = areas.get(successorCode);
    if (!successor) throw new Error(`formerName=${formerName} has an unknown successorCode=${successorCode}`);
    successor.formerNames.push(formerName);
    successor.formerProvince ??= provinces.find((province) => province.name.ko === formerProvinceName);
  }
  return areas;
});

export const getAllAreas = once((): readonly Area[] => [...getAreasByCode().values()]);

/** Returns the areas from the province down to `area`. */
export function getPath(area: Area): Area[] {
  return area.parent ? [...getPath(area.parent), area] : [area];
}

/** Tells whether `area` is `container`, lies in it, or formerly did. */
export function isWithin(area: Area, container: Area): boolean {
  if (area === container || area.formerProvince === container) return true;
  return area.parent !== undefined && isWithin(area.parent, container);
}

/** Tells whether the children of `area` are neighborhoods. That holds for 세종, and not for 수원시. */
export function hasNeighborhoods(area: Area): boolean {
  return area.children[0]?.level === 'neighborhood';
}

/** Keeps one of a 행정동 and a 법정동 with the same name: the 법정동, which postal addresses use. */
export function getDistinctChildren(area: Area): Area[] {
  const legalFirst = sortBy(area.children, [(child) => (child.kind === 'legal' ? 0 : 1)]);
  return uniqBy(legalFirst, (child) => child.name.ko);
}

/** Returns the next level of the picker in 가나다 order. A city with 구 is replaced by its 구. */
export function getSelectableChildren(area: Area): Area[] {
  return sortBy(getDistinctChildren(area), [(child) => child.name.ko]).flatMap((child) =>
    child.level === 'neighborhood' || hasNeighborhoods(child) ? [child] : getSelectableChildren(child),
  );
}

/** Puts larger units first, then those in a more populous 시·군·구, which more users mean. */
export function sortByProminence(areas: readonly Area[]): Area[] {
  const getRegion = (area: Area): Area => (area.level === 'neighborhood' ? (area.parent ?? area) : area);
  return sortBy(areas, [
    (area) => (area.level === 'neighborhood' ? 1 : 0),
    (area) => -getRegion(area).population,
  ]);
}

function joinNames(path: Area[]): LocalizedText {
  return {
    ko: path.map((area) => area.name.ko).join(' '),
    en: path
      .map((area) => area.name.en)
      .reverse()
      .join(', '),
  };
}

export function convertToDistrictOption(area: Area): DistrictOption {
  const path = getPath(area);
  // In 세종 the province takes the role of the 시·군·구.
  const localPath = path.filter(
    (part) => part === area || part.level !== 'province' || hasNeighborhoods(part),
  );
  const name = joinNames(localPath);
  return {
    district: { code: area.code, name, short_name: area.level === 'neighborhood' ? { ...area.name } : name },
    level: area.level,
    full_name: joinNames(path),
    coordinates: { ...area.center },
  };
}

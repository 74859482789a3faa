import { once } from 'es-toolkit';

import { type Area, getAllAreas, getDistinctChildren } from './areas';
import { toKey } from './text';

export interface NameEntry {
  area: Area;
  /** A name without its suffix (강남, 서울) also occurs in road and building names, so it is weaker evidence. */
  isAbbreviation: boolean;
}

/** Spellings that no suffix rule derives, by current or former province name. */
const PROVINCE_ALIASES: Record<string, string[]> = {
  충청북도: ['충북', 'Chungbuk'],
  충청남도: ['충남', 'Chungnam'],
  경상북도: ['경북', 'Gyeongbuk'],
  경상남도: ['경남', 'Gyeongnam'],
  전라북도: ['Jeollabuk-do', 'Jeonbuk-do', 'Jeonbuk State'],
  전라남도: ['전남', 'Jeonnam', 'Jeollanam-do'],
  광주광역시: ['Gwangju'],
  강원도: ['Gangwon-do', 'Gangwon State'],
  제주도: ['Jeju-do'],
};

const METROPOLITAN_SUFFIX = /(통합특별시|특별자치시|특별시|광역시)$/;
const REGION_SUFFIX = /(통합특별시|특별자치[시도]|특별시|광역시|[도시군구]|-(do|si|gun|gu))$/;

/** Returns 서울시 for 서울특별시, and 수원특례시 for 수원시. */
function getRegionVariants(name: string, area: Area): string[] {
  if (METROPOLITAN_SUFFIX.test(name)) return [name.replace(METROPOLITAN_SUFFIX, '시')];
  const hasDistricts = area.level === 'city_district' && area.children[0]?.level === 'city_district';
  return hasDistricts ? [name.replace(/시$/, '특례시')] : [];
}

/** Returns 역삼제1동 for 역삼1동, 성수동 for 성수동1가, and 상계3동 and 상계4동 for 상계3·4동. */
function getNeighborhoodVariants(name: string): string[] {
  const [, stem, numbers, suffix] = /^(\D+)([\d·,]+)(동|가동?)$/.exec(name) ?? [];
  if (!stem || !numbers) return name.includes('·') ? name.split('·').map(addDongSuffix) : [];
  const variants = numbers.split(/[·,]/).map((number) => `${stem}${number}${suffix}`);
  if (suffix === '동')
    variants.push(`${stem}제${numbers}동`, `${stem.replace(/(?<=..)제$/, '')}${numbers}동`);
  // Without its number, 을지로1가 is the name of a road.
  return stem.endsWith('로') ? variants : [...variants, addDongSuffix(stem)];
}

function addDongSuffix(stem: string): string {
  return stem.endsWith('동') ? stem : `${stem}동`;
}

function getAlternativeNames(area: Area): string[] {
  const variants = [area.name.ko, ...area.formerNames].flatMap((name) =>
    area.level === 'neighborhood' ? getNeighborhoodVariants(name) : getRegionVariants(name, area),
  );
  if (area.level === 'neighborhood' && /(-dong\d+-ga| [\d.]+-dong)$/.test(area.name.en)) {
    variants.push(area.name.en.replace(/(-dong\d| \d).*$/, '-dong'));
  }
  return [...area.formerNames, ...variants];
}

function getAbbreviations(area: Area): string[] {
  if (area.level === 'neighborhood') return [];
  const koreanNames = [area.name.ko, ...area.formerNames];
  const stems = koreanNames.map((name) => name.replace(REGION_SUFFIX, '')).filter((stem) => stem.length > 1);
  // 중구 has no abbreviation in Korean, so Jung-gu has none either.
  if (area.name.ko.length > 2) stems.push(area.name.en.replace(REGION_SUFFIX, ''));
  return [...stems, ...koreanNames.flatMap((name) => PROVINCE_ALIASES[name] ?? [])];
}

/** Maps the key of every spelling to the areas that it can mean. */
export const getNameIndex = once((): ReadonlyMap<string, NameEntry[]> => {
  const index = new Map<string, NameEntry[]>();
  const addName = (key: string, area: Area, isAbbreviation: boolean): void => {
    const entries = index.get(key) ?? [];
    if (!entries.some((entry) => entry.area === area)) entries.push({ area, isAbbreviation });
    index.set(key, entries);
  };

  const provinces = getAllAreas().filter((area) => area.level === 'province');
  for (const siblings of [provinces, ...getAllAreas().map(getDistinctChildren)]) {
    const currentKeys = new Set(siblings.flatMap((area) => [toKey(area.name.ko), toKey(area.name.en)]));
    for (const area of siblings) {
      addName(toKey(area.name.ko), area, false);
      addName(toKey(area.name.en), area, false);
      // A renamed 행정동 can share its new name with a 법정동, which then represents both.
      const namesakes = area.parent?.children.filter((child) => child.name.ko === area.name.ko) ?? [area];
      for (const key of namesakes.flatMap(getAlternativeNames).map(toKey)) {
        if (!currentKeys.has(key)) addName(key, area, false);
      }
      for (const name of getAbbreviations(area)) addName(toKey(name), area, true);
    }
  }
  return index;
});

export const getMaxKeyLength = once((): number =>
  [...getNameIndex().keys()].reduce((maxLength, key) => Math.max(maxLength, key.length), 0),
);

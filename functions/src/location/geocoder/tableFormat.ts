/** `region` is a province or a 시·군·구, `administrative` a 행정동, 읍 or 면, and `legal` a 법정동. */
export type AreaKind = 'region' | 'administrative' | 'legal';

/** A parent precedes its children. `parentCode` is empty for a province, and `population` is 0 for a 법정동. */
export type AreaRow = [
  code: string,
  parentCode: string,
  kind: AreaKind,
  name: string,
  englishName: string,
  lat: number,
  lng: number,
  population: number,
];

export type RenameRow = [successorCode: string, formerName: string, formerProvinceName: string];

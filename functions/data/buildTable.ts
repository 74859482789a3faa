import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

import type { AreaRow, RenameRow } from '../src/location/geocoder/tableFormat';

type PathColumn = 'province' | 'city_district' | 'neighborhood';
type DistrictRecord = Record<
  PathColumn | 'code' | 'level' | 'kind' | 'latitude' | 'longitude' | 'population' | 'name_english',
  string
>;
type RenameRecord = Record<`old_${PathColumn}` | 'new_code' | 'change', string>;

function readRecords<T>(fileName: string): T[] {
  return parse(readFileSync(join(__dirname, fileName)), { columns: true }) as T[];
}

/** Splits 수원시 장안구 in two, so that each name is one level of the hierarchy. */
function getPath(...names: string[]): string[] {
  return names.join(' ').split(' ').filter(Boolean);
}

function buildAreaRows(records: DistrictRecord[]): AreaRow[] {
  const codeByPath = new Map<string, string>();
  return records.map((record) => {
    const path = getPath(record.province, record.city_district, record.neighborhood);
    codeByPath.set(path.join(' '), record.code);
    const parentCode = path.length === 1 ? '' : codeByPath.get(path.slice(0, -1).join(' '));
    if (parentCode === undefined) throw new Error(`code=${record.code} has no parent in an earlier row`);
    const isNeighborhood = record.level === 'neighborhood';
    return [
      record.code,
      parentCode,
      !isNeighborhood ? 'region' : record.kind === 'legal' ? 'legal' : 'administrative',
      path.at(-1) ?? '',
      record.name_english,
      Number(record.latitude),
      Number(record.longitude),
      Number(record.population),
    ];
  });
}

function buildRenameRows(records: RenameRecord[]): RenameRow[] {
  // A province with listed members stands for those members only, not for the whole merged province.
  const provincesWithMembers = new Set(
    records.filter((record) => record.change === 'former_member').map((record) => record.old_province),
  );
  return records
    .filter((record) => record.change !== 'districts_added')
    .filter(
      (record) =>
        record.old_city_district ||
        record.change === 'former_member' ||
        !provincesWithMembers.has(record.old_province),
    )
    .map((record) => [
      record.new_code,
      getPath(record.old_province, record.old_city_district, record.old_neighborhood).at(-1) ?? '',
      record.old_province,
    ]);
}

function serializeRows(rows: unknown[]): string {
  return `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]`;
}

const areas = serializeRows(buildAreaRows(readRecords('districts.csv')));
const renames = serializeRows(buildRenameRows(readRecords('renames.csv')));
writeFileSync(join(__dirname, 'table.json'), `{"areas":${areas},"renames":${renames}}\n`);

import {
  collections,
  LIMITS,
  paths,
  reconcileMaterialLines,
  type CatalogItem,
  type Material,
  type MaterialChange,
  type MaterialLine,
} from '@bulbit/domain';
import { useMemo } from 'react';

import { getData } from '../core/resource';
import { useLiveDocument, useLiveList } from '../core/useLiveData';

export interface CurrentLines {
  /** The available lines, with today's prices and with quantities cut to the stock. The input until the catalog answers. */
  lines: MaterialLine[];
  changes: MaterialChange[];
  /** The catalog's entries for the input. Empty until the catalog answers. */
  materials: CatalogItem[];
}

const NO_MATERIALS: Material[] = [];

/** Returns undefined until every id has an answer. Offline, the last answers stand. */
function useMaterials(ids: string[]): Material[] | undefined {
  const materials = getData(
    useLiveList<Material>(
      ids.length === 0
        ? null
        : {
            collection: collections.materials,
            where: [['__name__', 'in', ids]],
            limit: LIMITS.materialLineCount,
          },
    ),
  );
  // A first snapshot can hold only what other listeners have cached, so an absence needs confirmation.
  const missingId = materials && ids.find((id) => !materials.some((material) => material.id === id));
  const isComplete = getData(useLiveDocument(missingId ? paths.material(missingId) : null)) === null;
  if (ids.length === 0) return NO_MATERIALS;
  return isComplete ? materials : undefined;
}

/** Compares picked lines with the live catalog. */
export function useCurrentLines(lines: MaterialLine[]): CurrentLines {
  const materials = useMaterials(lines.map((line) => line.material_id));
  return useMemo(
    () =>
      materials
        ? { materials, ...reconcileMaterialLines(lines, materials) }
        : { materials: NO_MATERIALS, lines, changes: [] },
    [lines, materials],
  );
}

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
import { useIsOnline } from '../core/useIsOnline';
import { useLiveDocument, useLiveList } from '../core/useLiveData';

export interface CurrentLines {
  /** False until the catalog has answered, and while offline. `lines` is then the input. */
  isChecked: boolean;
  /** The available lines, with today's prices and with quantities cut to the stock. */
  lines: MaterialLine[];
  changes: MaterialChange[];
  /** The catalog's entries for the input. Empty until it is checked. */
  materials: CatalogItem[];
}

const NO_MATERIALS: Material[] = [];

/** Returns undefined until the server has answered for every id. */
function useMaterials(ids: string[]): Material[] | undefined {
  const isOnline = useIsOnline();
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
  return isOnline && isComplete ? materials : undefined;
}

/** Compares picked lines with the live catalog. */
export function useCurrentLines(lines: MaterialLine[]): CurrentLines {
  const materials = useMaterials(lines.map((line) => line.material_id));
  return useMemo(
    () =>
      materials
        ? { isChecked: true, materials, ...reconcileMaterialLines(lines, materials) }
        : { isChecked: false, materials: NO_MATERIALS, lines, changes: [] },
    [lines, materials],
  );
}

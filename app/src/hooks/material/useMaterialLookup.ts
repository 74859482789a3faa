import type { CatalogItem } from '@bulbit/domain';

import { findCachedItem } from '../../stores/material/catalogCache';

/** Returns the function that finds a material on the device, such as the one that the shop hands over. */
export function useMaterialLookup(): (materialId: string) => CatalogItem | null {
  return findCachedItem;
}

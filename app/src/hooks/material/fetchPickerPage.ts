import type { CatalogItem, Category } from '@bulbit/domain';

import { createCatalogQuery } from '../../lib/material/catalogQuery';
import type { Backend } from '../../services/core/backend';
import { cacheCatalogPage } from '../../stores/material/catalogCache';

export const PICKER_PAGE_SIZE = 30;

/** Reads the available materials that follow `previousItem`, and caches the first page on the device. */
export async function fetchPickerPage(
  backend: Backend,
  category: Category,
  previousItem: CatalogItem | null = null,
): Promise<CatalogItem[]> {
  const items = await backend.listDocuments({
    ...createCatalogQuery({ isAvailable: true, category }, PICKER_PAGE_SIZE),
    startAfter: previousItem ? [previousItem.created_at, previousItem.id] : undefined,
  });
  if (!previousItem) cacheCatalogPage(category, items);
  return items;
}

import { catalogItemSchema, categorySchema, type CatalogItem, type Category } from '@bulbit/domain';
import { z } from 'zod';

import { createUserStore } from '../persistence';

/** The first page of each category, so that the picker opens at once and works offline. */
export const useCatalogCache = createUserStore({
  name: 'catalog',
  version: 1,
  schema: z.object({
    pages: z.partialRecord(categorySchema, z.array(catalogItemSchema)),
    /** The material that the shop last handed to the wizard. It can be on any page. */
    handedItem: catalogItemSchema.nullable(),
    prefetchedAt: z.number(),
  }),
  initialState: { pages: {}, handedItem: null, prefetchedAt: 0 },
});

/** Parsing drops the search tokens, which are most of a stored material's size. */
function compactItem(item: CatalogItem): CatalogItem {
  return catalogItemSchema.parse(item);
}

export function cacheCatalogPage(category: Category, items: CatalogItem[]): void {
  useCatalogCache.setState(({ pages }) => ({ pages: { ...pages, [category]: items.map(compactItem) } }));
}

export function cacheHandedItem(item: CatalogItem): void {
  useCatalogCache.setState({ handedItem: compactItem(item) });
}

export function findCachedItem(materialId: string): CatalogItem | null {
  const { pages, handedItem } = useCatalogCache.getState();
  return [handedItem, ...Object.values(pages).flat()].find((item) => item?.id === materialId) ?? null;
}

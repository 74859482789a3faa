import { collections, type Category, type DocumentQuery, type Material } from '@bulbit/domain';

export interface CatalogFilter {
  isAvailable?: boolean;
  category?: Category;
  searchToken?: string;
}

/** Builds the query of every material list, in the order in which the materials were added. */
export function createCatalogQuery(
  { isAvailable, category, searchToken }: CatalogFilter,
  limit: number,
): DocumentQuery<Material> {
  const filters: NonNullable<DocumentQuery<Material>['where']> = [
    ['is_available', '==', isAvailable],
    ['category', '==', category],
    ['search_tokens', 'array-contains', searchToken],
  ];
  return {
    collection: collections.materials,
    where: filters.filter(([, , value]) => value !== undefined),
    orderBy: [
      ['created_at', 'asc'],
      ['__name__', 'asc'],
    ],
    limit,
  };
}

import type { DocumentQuery } from '@bulbit/domain';

export interface Row {
  /** The document's id. */
  id: string;
}

type Ordering<T> = NonNullable<DocumentQuery<T>['orderBy']>;
type SortValue = number | string | null;

/** Firestore breaks ties by the document id, in the direction of the last field. */
function getFullOrdering<T>({ orderBy = [] }: DocumentQuery<T>): Ordering<T> {
  const [lastField, lastDirection] = orderBy.at(-1) ?? [null, 'asc'];
  return lastField === '__name__' ? orderBy : [...orderBy, ['__name__', lastDirection]];
}

function getSortValue<T extends Row>(row: T, field: Ordering<T>[number][0]): SortValue {
  return field === '__name__' ? row.id : (row[field as keyof T] as SortValue);
}

/** Compares two rows as Firestore orders them in `query`, where null comes before any other value. */
export function compareRows<T extends Row>(query: DocumentQuery<T>, first: T, second: T): number {
  for (const [field, direction] of getFullOrdering(query)) {
    const firstValue = getSortValue(first, field);
    const secondValue = getSortValue(second, field);
    if (firstValue === secondValue) continue;
    const isAscending = firstValue === null || (secondValue !== null && firstValue < secondValue);
    return isAscending === (direction === 'asc') ? -1 : 1;
  }
  return 0;
}

/** Returns the query for the rows of `query` that follow `cursorRow`. */
export function createNextPageQuery<T extends Row>(query: DocumentQuery<T>, cursorRow: T): DocumentQuery<T> {
  const orderBy = getFullOrdering(query);
  return { ...query, orderBy, startAfter: orderBy.map(([field]) => getSortValue(cursorRow, field)) };
}

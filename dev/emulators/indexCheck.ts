import type { DocumentQuery } from '@bulbit/domain';
import { isEqual, sortBy, uniq } from 'es-toolkit';

import indexFile from '../../firestore.indexes.json';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface CompositeIndex {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

/**
 * Returns the composite index that Firestore needs for `query`, or null when single-field indexes serve it.
 * Equality fields come first, by name. Range fields without an `orderBy` come last, by name, as Firestore orders them.
 */
export function getRequiredIndex<T>({
  collection,
  where = [],
  orderBy = [],
}: DocumentQuery<T>): CompositeIndex | null {
  const matchFields = where.flatMap(([fieldPath, operator]): IndexField[] => {
    if (operator === '==' || operator === 'in') return [{ fieldPath, order: ORDERS.asc }];
    return operator.startsWith('array-contains') ? [{ fieldPath, arrayConfig: 'CONTAINS' }] : [];
  });
  const rangePaths = uniq(
    where.filter(([, operator]) => /^[<>]/.test(operator)).map(([fieldPath]) => fieldPath),
  ).sort();
  const lastOrder = ORDERS[orderBy.at(-1)?.[1] ?? 'asc'];
  const orderFields = [
    ...orderBy.map(([fieldPath, direction]) => ({ fieldPath, order: ORDERS[direction] })),
    ...rangePaths
      .filter((path) => !orderBy.some(([fieldPath]) => fieldPath === path))
      .map((fieldPath) => ({ fieldPath, order: lastOrder })),
  ];

  // Every index ends in the document id, in the direction of its last field.
  const [previousField, lastField] = [orderFields.at(-2), orderFields.at(-1)];
  if (lastField?.fieldPath === '__name__' && lastField.order === (previousField?.order ?? ORDERS.asc))
    orderFields.pop();

  const fields = [...sortBy(matchFields, ['fieldPath']), ...orderFields];
  if (orderFields.length === 0 || fields.length === 1) return null;
  return { collectionGroup: collection.split('/').at(-1) ?? '', queryScope: 'COLLECTION', fields };
}

/** Fails as production does for a query without its index, which the emulator would serve. */
export function assertIndexed<T>(query: DocumentQuery<T>): void {
  const index = getRequiredIndex(query);
  if (index && !indexFile.indexes.some((declared) => isEqual(declared, index))) {
    throw new Error(`firestore.indexes.json lacks this index: ${JSON.stringify(index)}`);
  }
}

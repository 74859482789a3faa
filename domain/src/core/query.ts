/** A Firestore document path that carries the type of its document. */
export type DocumentPath<T> = string & { readonly documentType?: T };

/** A Firestore collection path that carries the type of its documents. */
export type CollectionPath<T> = string & { readonly itemType?: T };

export type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains' | 'array-contains-any';

/** `__name__` is the document id. */
type FieldName<T> = (keyof T & string) | '__name__';

/**
 * A query as plain data. The app and the functions share it, it serves as a cache key, and the tests
 * check it against `firestore.indexes.json`.
 */
export interface DocumentQuery<T> {
  collection: CollectionPath<T>;
  where?: readonly (readonly [FieldName<NoInfer<T>>, FilterOperator, unknown])[];
  orderBy?: readonly (readonly [FieldName<NoInfer<T>>, 'asc' | 'desc'])[];
  /** The values of the leading `orderBy` fields. */
  startAfter?: readonly unknown[];
  limit: number;
}

/** A query on documents of any type. */
export type UntypedQuery = DocumentQuery<Record<string, unknown>>;

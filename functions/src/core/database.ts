import { Refusal, type DocumentPath, type DocumentQuery, type UntypedQuery } from '@bulbit/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';

export interface Reader {
  find<T>(path: DocumentPath<T>): Promise<T | null>;
  /** Throws a Refusal with `not_found` when the document is missing. */
  get<T>(path: DocumentPath<T>): Promise<T>;
  list<T>(query: DocumentQuery<T>): Promise<T[]>;
}

/** Receives each read with the number of documents that Firestore bills for it. */
export type ReadObserver = (source: string | UntypedQuery, documentCount: number) => void;

export interface Database extends Reader {
  firestore: Firestore;
  onRead: ReadObserver;
}

export function buildQuery<T>(firestore: Firestore, query: DocumentQuery<T>): Query {
  let result: Query = firestore.collection(query.collection);
  for (const [field, operator, value] of query.where ?? []) result = result.where(field, operator, value);
  for (const [field, direction] of query.orderBy ?? []) result = result.orderBy(field, direction);
  if (query.startAfter) result = result.startAfter(...query.startAfter);
  return result.limit(query.limit);
}

/** Builds the typed reads on two untyped ones, for use both inside and outside a transaction. */
export function createReader(
  readDocument: (path: string) => Promise<unknown>,
  readQuery: <T>(query: DocumentQuery<T>) => Promise<unknown[]>,
): Reader {
  const find = async <T>(path: DocumentPath<T>): Promise<T | null> =>
    ((await readDocument(path)) as T) ?? null;
  return {
    find,
    async get(path) {
      const document = await find(path);
      if (document === null) throw new Refusal('not_found');
      return document;
    },
    list: async <T>(query: DocumentQuery<T>) => (await readQuery(query)) as T[],
  };
}

export function createDatabase(firestore: Firestore, onRead: ReadObserver = () => {}): Database {
  const reader = createReader(
    async (path) => {
      onRead(path, 1);
      return (await firestore.doc(path).get()).data();
    },
    async (query) => {
      const snapshot = await buildQuery(firestore, query).get();
      onRead(query as UntypedQuery, Math.max(1, snapshot.size));
      return snapshot.docs.map((document) => document.data());
    },
  );
  return { ...reader, firestore, onRead };
}

import type { DocumentQuery } from '@bulbit/domain';

import type { Reader } from './database';

const DEFAULT_PAGE_SIZE = 50;

type PagedQuery<T> = Pick<DocumentQuery<T>, 'collection' | 'where'> & {
  /** Sorted in ascending order, before the document id. It must name every field that has a range filter. */
  sortFields?: readonly (keyof NoInfer<T> & string)[];
  pageSize?: number;
};

/** Yields every match, one page at a time. The caller may change or delete the documents of a page. */
export async function* listPages<T extends { id: string }>(
  reader: Reader,
  { sortFields = [], pageSize = DEFAULT_PAGE_SIZE, ...query }: PagedQuery<T>,
): AsyncGenerator<T[]> {
  let page: T[] = [];
  do {
    const last = page.at(-1);
    page = await reader.list<T>({
      ...query,
      orderBy: [...sortFields.map((field) => [field, 'asc'] as const), ['__name__', 'asc']],
      startAfter: last && [...sortFields.map((field) => last[field]), last.id],
      limit: pageSize,
    });
    yield page;
  } while (page.length === pageSize);
}

/** Visits the matches of a page concurrently, so `visit` must not write a document that they share. */
export async function forEachDocument<T extends { id: string }>(
  reader: Reader,
  query: PagedQuery<T>,
  visit: (document: T) => Promise<unknown>,
): Promise<void> {
  for await (const page of listPages(reader, query)) await Promise.all(page.map(visit));
}

/** Visits one match at a time, because concurrent transactions on a shared document wait for each other. */
export async function forEachDocumentInSeries<T extends { id: string }>(
  reader: Reader,
  query: PagedQuery<T>,
  visit: (document: T) => Promise<unknown>,
): Promise<void> {
  for await (const page of listPages(reader, query)) {
    for (const document of page) await visit(document);
  }
}

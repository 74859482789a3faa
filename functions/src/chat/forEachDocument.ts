import type { DocumentQuery } from '@bulbit/domain';

import type { Reader } from '../core/database';

const PAGE_SIZE = 100;

/** Visits every match, one page at a time. `visit` may change or delete its document. */
export async function forEachDocument<T extends { id: string }>(
  reader: Reader,
  query: Pick<DocumentQuery<T>, 'collection' | 'where'>,
  visit: (document: T) => Promise<unknown>,
): Promise<void> {
  let page: T[] = [];
  do {
    const lastId = page.at(-1)?.id;
    page = await reader.list({
      ...query,
      orderBy: [['__name__', 'asc']],
      startAfter: lastId === undefined ? undefined : [lastId],
      limit: PAGE_SIZE,
    });
    await Promise.all(page.map(visit));
  } while (page.length === PAGE_SIZE);
}

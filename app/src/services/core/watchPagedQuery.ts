import type { DocumentQuery } from '@bulbit/domain';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Backend, SnapshotListener, Unsubscribe } from './backend';
import { compareRows, createNextPageQuery, type Row } from './queryCursor';

export interface PagedRows<T> {
  rows: T[];
  hasMore: boolean;
  /** Does nothing at the end of the list, or while the last page is loading. */
  loadMore: () => void;
}

interface Page<T> {
  /** The row that ended the list when this page was requested. Null for the first page. */
  cursorRow: T | null;
  limit: number;
  /** Null until the first snapshot. */
  rows: T[] | null;
  isFromCache: boolean;
  unsubscribe?: Unsubscribe;
}

/**
 * Listens to each page of `query` separately, so a further page reads only its own rows.
 *
 * A page starts at a fixed cursor. A row that is added to a full page therefore pushes its last row into a gap
 * before the next page's cursor. That page alone then listens again, with twice the limit.
 */
export function watchPagedQuery<T extends Row>(
  backend: Pick<Backend, 'watchQuery'>,
  query: DocumentQuery<T>,
  listener: SnapshotListener<PagedRows<T>>,
): Unsubscribe {
  const pages: Page<T>[] = [];
  let isStopped = false;
  let isLoadDeferred = false;

  function getEndRow(page: Page<T>): T | null {
    return pages[pages.indexOf(page) + 1]?.cursorRow ?? null;
  }

  function listOwnRows(page: Page<T>): T[] {
    const endRow = getEndRow(page);
    return (page.rows ?? []).filter((row) => !endRow || compareRows(query, row, endRow) <= 0);
  }

  /** Returns the last row of a last page that is full. */
  function findNextCursorRow(): T | undefined {
    return pages.at(-1)?.rows?.[query.limit - 1];
  }

  function updatePage(page: Page<T>, rows: T[]): void {
    const endRow = getEndRow(page);
    const limitRow = rows[page.limit - 1];
    if (!endRow || !limitRow || compareRows(query, limitRow, endRow) >= 0) {
      page.rows = rows;
      return;
    }
    // The displaced rows stay on screen until the larger page arrives.
    page.rows = [...rows, ...(page.rows ?? []).filter((row) => compareRows(query, row, limitRow) > 0)];
    page.limit *= 2;
    watchPage(page);
  }

  function watchPage(page: Page<T>): void {
    // The cache holds only what other listeners have read, so it would leave gaps among the rows on screen.
    let acceptsCache = pages.length === 1;
    const pageQuery = page.cursorRow ? createNextPageQuery(query, page.cursorRow) : query;
    page.unsubscribe?.();
    page.unsubscribe = backend.watchQuery(
      { ...pageQuery, limit: page.limit },
      {
        onData(pageRows, isFromCache) {
          if (isFromCache && !acceptsCache) return;
          acceptsCache = true;
          page.isFromCache = isFromCache;
          updatePage(page, pageRows);
          if (isLoadDeferred) loadMore();
          if (isStopped) return;
          // A row that moves is in two pages until both have their snapshot.
          const rows = uniqBy(pages.flatMap(listOwnRows), (row) => row.id);
          const hasMore = pages.at(-1)?.rows === null || findNextCursorRow() !== undefined;
          listener.onData({ rows, hasMore, loadMore }, isFromCache);
        },
        onError(error) {
          stop();
          listener.onError(error);
        },
      },
    );
  }

  function addPage(cursorRow: T | null): void {
    const page = { cursorRow, limit: query.limit, rows: null, isFromCache: false };
    pages.push(page);
    watchPage(page);
  }

  function loadMore(): void {
    const cursorRow = findNextCursorRow();
    // A cached row can lie far down the list, and the page before it would have to grow that far.
    isLoadDeferred = cursorRow !== undefined && pages.at(-1)?.isFromCache === true;
    if (cursorRow && !isLoadDeferred && !isStopped) addPage(cursorRow);
  }

  function stop(): void {
    isStopped = true;
    for (const page of pages) page.unsubscribe?.();
  }

  addPage(null);
  return stop;
}

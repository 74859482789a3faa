import { LIMITS, type DocumentPath, type DocumentQuery } from '@bulbit/domain';
import { noop } from 'es-toolkit/function/noop';
import { isNull } from 'es-toolkit/predicate/isNull';
import { useEffect, useEffectEvent, useState } from 'react';

import type { SnapshotListener, Unsubscribe } from '../../services/core/backend';
import type { Row } from '../../services/core/queryCursor';
import { watchPagedQuery, type PagedRows } from '../../services/core/watchPagedQuery';
import { getData, mapResource, type PagedResource, type Resource } from './resource';
import { useIsOnline } from './useIsOnline';
import { useOnForeground } from './useOnForeground';
import { useOnReconnect } from './useOnReconnect';
import { useServices } from './useServices';

type Outcome<T> =
  { status: 'ready'; data: T } | { status: 'failed'; error: unknown } | { status: 'unconfirmed' };

/**
 * Holds one Firestore listener for `key`.
 * An empty cache proves nothing about the server, so it never becomes a ready, empty result.
 */
function useListener<T>(
  key: string | null,
  isEmpty: (data: T) => boolean,
  subscribe: (listener: SnapshotListener<T>) => Unsubscribe | undefined,
): Resource<T> {
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState<{ key: string | null; outcome: Outcome<T> }>();
  const startListener = useEffectEvent(() =>
    subscribe({
      onData: (data, isFromCache) =>
        setState((previous) => {
          if (!isFromCache || !isEmpty(data)) return { key, outcome: { status: 'ready', data } };
          return previous?.key === key ? previous : { key, outcome: { status: 'unconfirmed' } };
        }),
      onError: (error) => setState({ key, outcome: { status: 'failed', error } }),
    }),
  );
  useEffect(() => startListener(), [key, attemptCount]);

  const outcome = state?.key === key ? state.outcome : undefined;
  function retry(): void {
    setState(undefined);
    setAttemptCount((count) => count + 1);
  }
  // Firestore ends a listener for good after an error.
  function retryIfFailed(): void {
    if (outcome?.status === 'failed') retry();
  }
  useOnForeground(retryIfFailed);
  useOnReconnect(retryIfFailed);

  if (outcome?.status === 'ready') return outcome;
  if (outcome?.status === 'failed') return { ...outcome, retry };
  return outcome || !isOnline ? { status: 'offline', retry } : { status: 'loading' };
}

/** A missing document is ready with null data. So is a null `path`, for a read that does not apply. */
export function useLiveDocument<T>(path: DocumentPath<T> | null): Resource<T | null> {
  const { backend } = useServices();
  const resource = useListener<T | null>(path, isNull, (listener) =>
    path ? backend.watchDocument(path, listener) : undefined,
  );
  return path ? resource : { status: 'ready', data: null };
}

/** Listens to the first page of `query`, and to one more after each `loadMore`. `limit` is the page size. */
export function useLiveList<T extends Row>(
  query: (Omit<DocumentQuery<T>, 'limit'> & { limit?: number }) | null,
): PagedResource<T> {
  const { backend } = useServices();
  const resource = useListener<PagedRows<T>>(
    query && JSON.stringify(query),
    ({ rows }) => rows.length === 0,
    (listener) =>
      query ? watchPagedQuery(backend, { limit: LIMITS.pageSize, ...query }, listener) : undefined,
  );
  const { hasMore = false, loadMore = noop } = getData(resource) ?? {};
  if (!query) return { status: 'ready', data: [], hasMore, loadMore };
  return { ...mapResource(resource, ({ rows }) => rows), hasMore, loadMore };
}

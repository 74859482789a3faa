import type { CatalogItem, Category } from '@bulbit/domain';
import { useInfiniteQuery } from '@tanstack/react-query';

import { useCatalogCache } from '../../stores/material/catalogCache';
import type { Resource } from '../core/resource';
import { convertToResource } from '../core/useCallable';
import { useServices } from '../core/useServices';
import { fetchPickerPage, PICKER_PAGE_SIZE } from './fetchPickerPage';

export interface PickerItems {
  resource: Resource<CatalogItem[]>;
  /** True when the server cannot be reached and the items come from the device. */
  isCached: boolean;
  /** The state of the next page, or null when it is not requested. */
  nextPage: Resource<unknown> | null;
  /** Undefined unless a further page can be requested now. */
  loadMore?: () => void;
}

/** Reads one category by page. It does not listen, so no row moves while the customer is pressing it. */
export function usePickerItems(category: Category): PickerItems {
  const { backend } = useServices();
  const cachedItems = useCatalogCache((state) => state.pages[category]);
  const query = useInfiniteQuery({
    queryKey: ['pickerItems', category],
    queryFn: ({ pageParam }) => fetchPickerPage(backend, category, pageParam),
    initialPageParam: null as CatalogItem | null,
    getNextPageParam: (page) => page[PICKER_PAGE_SIZE - 1],
    // A kept query would read all of its pages again when the picker reopens.
    gcTime: 0,
  });

  function loadMore(): void {
    void query.fetchNextPage({ cancelRefetch: false });
  }

  const fetched = convertToResource({ ...query, data: query.data?.pages.flat() });
  const usesCache = fetched.status !== 'ready' && cachedItems !== undefined && cachedItems.length > 0;
  const isNextPageRequested = query.hasNextPage && (query.fetchStatus !== 'idle' || query.isError);
  return {
    resource: usesCache ? { status: 'ready', data: cachedItems } : fetched,
    isCached: usesCache && fetched.status !== 'loading',
    nextPage: isNextPageRequested
      ? convertToResource({ ...query, data: undefined, refetch: loadMore })
      : null,
    loadMore: query.hasNextPage && !isNextPageRequested ? loadMore : undefined,
  };
}

/** Returns the number of items in each cached category, such as `16` or `30+`. */
export function useCategoryCountLabel(): (category: Category) => string | null {
  const pages = useCatalogCache((state) => state.pages);
  return (category) => {
    const itemCount = pages[category]?.length;
    // A cached count of 0 would read as the result of a request that is pending or has failed.
    if (!itemCount) return null;
    return itemCount < PICKER_PAGE_SIZE ? String(itemCount) : `${PICKER_PAGE_SIZE}+`;
  };
}

import {
  listFeedContract,
  type Category,
  type FeedCursor,
  type FeedPage,
  type NearbyRequest,
} from '@bulbit/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { ProRecord } from '../../lib/pro/applicationDraft';
import { mapResource, type PagedResource } from '../core/resource';
import { convertToResource, useAction } from '../core/useCallable';
import { useIsOnline } from '../core/useIsOnline';
import { useServices } from '../core/useServices';

interface Feed {
  requests: PagedResource<NearbyRequest>;
  refresh: { isRefreshing: boolean; onRefresh: () => void };
  /** Set after a further page has failed. */
  retryNextPage: (() => void) | null;
}

export function useFeed({ profile, area }: ProRecord, category: Category | null): Feed {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  // The server reads the area and categories itself. In the key they start a new list when they change.
  const queryKey = [listFeedContract.name, category, profile.categories, area];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => backend.call(listFeedContract, { category, cursor: pageParam }),
    initialPageParam: null as FeedCursor | null,
    getNextPageParam: (page) => page.next_cursor,
  });

  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const refresh = useAction(async () => {
    queryClient.setQueryData<InfiniteData<FeedPage>>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    await refetch({ throwOnError: true });
  });

  const hasNextPageFailed = query.isFetchNextPageError && !query.isFetching;
  const hasMore = query.hasNextPage && isOnline && !hasNextPageFailed;
  const loadNextPage = (): void => void (query.isFetchingNextPage || query.fetchNextPage());
  return {
    requests: {
      ...mapResource(convertToResource(query), ({ pages }) => pages.flatMap((page) => page.requests)),
      hasMore,
      loadMore: () => hasMore && loadNextPage(),
    },
    refresh: { isRefreshing: refresh.isPending && isOnline, onRefresh: () => refresh.run() },
    retryNextPage: hasNextPageFailed ? loadNextPage : null,
  };
}

import {
  LIMITS,
  matchesMaterialSearch,
  parseMaterialSearch,
  type Material,
  type MaterialSearch,
} from '@bulbit/domain';
import { useEffect } from 'react';

import { createCatalogQuery, type CatalogFilter } from '../../lib/material/catalogQuery';
import { getData, type PagedResource } from '../core/resource';
import { useDebouncedText } from '../core/useDebouncedText';
import { useLiveList } from '../core/useLiveData';

/** Lists the materials of `filter` that match `search`. A null `filter` lists nothing. */
function useMatchingList(
  filter: CatalogFilter | null,
  search: MaterialSearch | null,
): PagedResource<Material> {
  const candidates = useLiveList(filter && createCatalogQuery(filter, LIMITS.pageSize));
  const isMatch = (material: Material): boolean => !search || matchesMaterialSearch(material, search);

  // A page without a match adds no row, so the list would not ask for the next page.
  const shouldLoadMore = candidates.hasMore && !getData(candidates)?.slice(-LIMITS.pageSize).some(isMatch);
  useEffect(() => {
    if (shouldLoadMore) candidates.loadMore();
  });

  return candidates.status === 'ready'
    ? { ...candidates, data: candidates.data.filter(isMatch) }
    : candidates;
}

/** Lists the catalog by page. `searchText` is looked up as a phrase, and else by its separate words. */
export function useCatalogList(filter: CatalogFilter, searchText: string): PagedResource<Material> {
  const search = parseMaterialSearch(useDebouncedText(searchText));
  const phraseList = useMatchingList(
    { ...filter, searchToken: search?.phraseToken },
    search?.isPhraseExact ? null : search,
  );

  const hasNoMatch = getData(phraseList)?.length === 0 && !phraseList.hasMore;
  const wordToken = hasNoMatch ? search?.wordToken : null;
  const wordList = useMatchingList(wordToken ? { ...filter, searchToken: wordToken } : null, search);
  return wordToken ? wordList : phraseList;
}

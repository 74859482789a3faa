import {
  LIMITS,
  matchesMaterialSearch,
  parseMaterialSearch,
  type Material,
  type MaterialSearch,
} from '@bulbit/domain';

import { createCatalogQuery, type CatalogFilter } from '../../lib/material/catalogQuery';
import type { PagedResource } from '../core/resource';
import { useDebouncedText } from '../core/useDebouncedText';
import { useLiveList } from '../core/useLiveData';

/** The most that a search reads when the device has to narrow the result down. */
const SEARCH_SCAN_LIMIT = 100;

function selectMatches(candidates: PagedResource<Material>, search: MaterialSearch): PagedResource<Material> {
  if (candidates.status !== 'ready') return candidates;
  const data = candidates.data.filter((material) => matchesMaterialSearch(material, search));
  return { ...candidates, data, hasMore: false, loadMore: () => {} };
}

/** Lists the catalog by page. `searchText` is looked up as a phrase, and else by its separate words. */
export function useCatalogList(filter: CatalogFilter, searchText: string): PagedResource<Material> {
  const search = parseMaterialSearch(useDebouncedText(searchText));
  const isScan = search !== null && !search.isPhraseExact;
  const phraseList = useLiveList(
    createCatalogQuery(
      { ...filter, searchToken: search?.phraseToken },
      isScan ? SEARCH_SCAN_LIMIT : LIMITS.pageSize,
    ),
  );
  const phraseMatches = isScan ? selectMatches(phraseList, search) : phraseList;

  const hasNoMatch = phraseMatches.status === 'ready' && phraseMatches.data.length === 0;
  const wordToken = hasNoMatch ? search?.wordToken : null;
  const wordList = useLiveList(
    wordToken ? createCatalogQuery({ ...filter, searchToken: wordToken }, SEARCH_SCAN_LIMIT) : null,
  );
  return search && wordToken ? selectMatches(wordList, search) : phraseMatches;
}

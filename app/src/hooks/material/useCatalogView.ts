import { useState } from 'react';

interface CatalogView<Filter> {
  searchText: string;
  filter: Filter | null;
  setSearchText: (text: string) => void;
  setFilter: (filter: Filter | null) => void;
}

/** A search and a filter replace each other, so that a forgotten chip never hides a match. */
export function useCatalogView<Filter>(): CatalogView<Filter> {
  const [view, setView] = useState<{ searchText: string; filter: Filter | null }>({
    searchText: '',
    filter: null,
  });
  return {
    ...view,
    setSearchText: (searchText) => setView({ searchText, filter: null }),
    setFilter: (filter) => setView({ searchText: '', filter }),
  };
}

import { CATEGORIES, HOUR_MS } from '@bulbit/domain';
import { useQuery } from '@tanstack/react-query';

import { useCatalogCache } from '../../stores/material/catalogCache';
import { useServices } from '../core/useServices';
import { fetchPickerPage } from './fetchPickerPage';

const PREFETCH_INTERVAL_MS = 12 * HOUR_MS;

/** Fills the device's catalog cache in the background, so that the picker works offline. */
export function useCatalogPrefetch(): void {
  const { backend, clock } = useServices();
  useQuery({
    queryKey: ['catalogPrefetch'],
    async queryFn() {
      const now = clock.getTime();
      if (now - useCatalogCache.getState().prefetchedAt < PREFETCH_INTERVAL_MS) return null;
      await Promise.all(CATEGORIES.map((category) => fetchPickerPage(backend, category)));
      useCatalogCache.setState({ prefetchedAt: now });
      return null;
    },
  });
}

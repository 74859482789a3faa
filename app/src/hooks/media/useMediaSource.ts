import { isConfidentialMedia, type MediaKey, type MediaVariant } from '@bulbit/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../core/useServices';

interface MediaSource {
  /** Null while loading and after a failure. */
  source: { uri: string; cacheKey?: string } | null;
  /** License and ID photos are never written to the device. */
  cachePolicy: 'memory' | 'memory-disk';
  hasFailed: boolean;
  reportError: () => void;
  retry: () => void;
}

/** Signed URLs change, so the image cache goes by key. A cached photo needs no call and shows offline. */
export function useMediaSource(key: MediaKey, variant: MediaVariant): MediaSource {
  const { store, imageCache } = useServices().media;
  const queryClient = useQueryClient();
  const [failure, setFailure] = useState<{ key: MediaKey; uri: string | undefined }>();
  const cacheKey = `${key}:${variant}`;
  const queryKey = ['mediaUri', cacheKey];

  const {
    data: uri,
    isError,
    isFetching,
    refetch,
  } = useQuery({
    queryKey,
    queryFn: async () => (await imageCache.findUri(cacheKey)) ?? store.urlFor(key, variant),
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
  });
  const isUsable = uri !== undefined && uri !== failure?.uri;

  return {
    source: isUsable ? { uri, cacheKey: uri.startsWith('http') ? cacheKey : undefined } : null,
    cachePolicy: isConfidentialMedia(key) ? 'memory' : 'memory-disk',
    hasFailed: !isUsable && !isFetching && (isError || uri !== undefined),
    reportError() {
      // The first error can be an expired URL. After a second, the next try waits for a reconnection.
      void queryClient.invalidateQueries({ queryKey, refetchType: failure?.key === key ? 'none' : 'active' });
      setFailure({ key, uri });
    },
    retry: () => void refetch(),
  };
}

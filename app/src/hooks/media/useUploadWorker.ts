import { useEffect, useRef } from 'react';

import { getRetryDelayMs } from '../../lib/backoff';
import { getUploadStatus, hasTransientFailure } from '../../lib/media/queuedPhoto';
import { updateQueuedPhoto, useUploadQueueStore } from '../../stores/media/uploadQueue';
import { useIsOnline } from '../core/useIsOnline';
import { useOnForeground } from '../core/useOnForeground';
import { useServices } from '../core/useServices';
import { resumeQueue, uploadPhoto } from './queueActions';

/**
 * Uploads the queued photos one at a time. It retries at launch, on reconnection, in the foreground, and
 * with a backoff while the device reports a connection.
 */
export function useUploadWorker(): void {
  const { media, clock } = useServices();
  const isOnline = useIsOnline();
  const nextPhoto = useUploadQueueStore(({ photos }) =>
    photos.find((photo) => getUploadStatus(photo) === 'queued'),
  );

  const needsRetry = useUploadQueueStore(({ photos }) => photos.some(hasTransientFailure));
  const retryCount = useRef(0);

  useEffect(() => {
    retryCount.current = 0;
    resumeQueue(media, clock.getTime());
  }, [media, clock, isOnline]);
  useOnForeground(() => resumeQueue(media, clock.getTime()));

  useEffect(() => {
    if (!isOnline || nextPhoto || !needsRetry) return;
    const timer = setTimeout(
      () => resumeQueue(media, clock.getTime()),
      getRetryDelayMs(retryCount.current++),
    );
    return () => clearTimeout(timer);
  }, [media, clock, isOnline, nextPhoto, needsRetry]);

  useEffect(() => {
    if (!isOnline || !nextPhoto) return;
    let isCurrent = true;
    void uploadPhoto(media, nextPhoto, clock.getTime()).then((changes) => {
      if (changes.upload) retryCount.current = 0;
      // The failure of a superseded attempt says nothing about the next one.
      if (isCurrent || changes.upload) updateQueuedPhoto(nextPhoto.id, changes);
    });
    return () => {
      isCurrent = false;
    };
  }, [media, clock, isOnline, nextPhoto]);
}

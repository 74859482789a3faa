import { useEffect } from 'react';

import { getUploadStatus } from '../../lib/media/queuedPhoto';
import { updateQueuedPhoto, useUploadQueueStore } from '../../stores/media/uploadQueue';
import { useIsOnline } from '../core/useIsOnline';
import { useOnForeground } from '../core/useOnForeground';
import { useServices } from '../core/useServices';
import { resumeQueue, uploadPhoto } from './queueActions';

/** Uploads the queued photos one at a time, and retries at launch, on reconnection and in the foreground. */
export function useUploadWorker(): void {
  const { media, clock } = useServices();
  const isOnline = useIsOnline();
  const nextPhoto = useUploadQueueStore(({ photos }) =>
    photos.find((photo) => getUploadStatus(photo) === 'queued'),
  );

  useEffect(() => resumeQueue(media, clock.getTime()), [media, clock, isOnline]);
  useOnForeground(() => resumeQueue(media, clock.getTime()));

  useEffect(() => {
    if (!isOnline || !nextPhoto) return;
    let isCurrent = true;
    void uploadPhoto(media, nextPhoto, clock.getTime()).then((changes) => {
      // The failure of a superseded attempt says nothing about the next one.
      if (isCurrent || changes.upload) updateQueuedPhoto(nextPhoto.id, changes);
    });
    return () => {
      isCurrent = false;
    };
  }, [media, clock, isOnline, nextPhoto]);
}

import { parseMediaKey, type MediaKey, type ReasonCode } from '@bulbit/domain';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getUploadStatus, type QueuedPhoto, type UploadStatus } from '../../lib/media/queuedPhoto';
import type { MediaServices } from '../../services/media/types';
import { findQueuedPhoto, useUploadQueueStore } from '../../stores/media/uploadQueue';
import { useServices } from '../core/useServices';
import { releasePhotos } from './queueActions';

export interface PhotoUpload {
  id: string;
  status: UploadStatus;
  localUri: string | null;
  key: MediaKey | null;
  failure: ReasonCode | null;
  slotLabel: string | null;
}

export interface PhotoUploads {
  photos: PhotoUpload[];
  /** The keys in the order of `photoIds`, or null until every photo is uploaded. */
  keys: MediaKey[] | null;
  hasFailed: boolean;
  /** The ids whose file is gone from the device and that were never uploaded. */
  missingIds: string[];
  /** Removes the photos from the queue and the device, after a submission or a discard. */
  release: () => void;
}

function describeUpload({ files }: MediaServices, id: string, photo: QueuedPhoto | undefined): PhotoUpload {
  if (!photo) {
    const key = parseMediaKey(id) && id;
    return { id, status: key ? 'uploaded' : 'missing', localUri: null, key, failure: null, slotLabel: null };
  }
  return {
    id,
    status: getUploadStatus(photo),
    localUri: files.findUri(photo.fileName),
    key: photo.upload?.key ?? null,
    failure: photo.failure,
    slotLabel: photo.slotLabel,
  };
}

/** Reads one photo outside React. */
export function getPhotoUpload(media: MediaServices, id: string): PhotoUpload {
  return describeUpload(media, id, findQueuedPhoto(id));
}

/** An id can also be the key of a stored photo, which counts as uploaded. */
export function usePhotoUploads(photoIds: string[]): PhotoUploads {
  const { media } = useServices();
  // The shallow comparison keeps the result stable when the caller builds `photoIds` during a render.
  const ids = useUploadQueueStore(useShallow(() => photoIds));
  const queuedPhotos = useUploadQueueStore(
    useShallow(({ photos }) => ids.map((id) => photos.find((photo) => photo.id === id))),
  );

  return useMemo(() => {
    const photos = ids.map((id, index) => describeUpload(media, id, queuedPhotos[index]));
    const keys = photos.flatMap(({ key }) => key ?? []);
    return {
      photos,
      keys: keys.length === photos.length ? keys : null,
      hasFailed: photos.some(({ status }) => status === 'failed' || status === 'refused'),
      missingIds: photos.filter(({ status }) => status === 'missing').map(({ id }) => id),
      release: () => releasePhotos(media, ids),
    };
  }, [media, ids, queuedPhotos]);
}

import { getReasonCode, type EpochMs } from '@bulbit/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { isPhotoAbandoned, resumePhoto, type QueuedPhoto } from '../../lib/media/queuedPhoto';
import type { MediaServices } from '../../services/media/types';
import { findQueuedPhoto, updateQueuedPhoto, useUploadQueueStore } from '../../stores/media/uploadQueue';

/** Removes the photos from the queue and the device. */
export function releasePhotos({ files }: MediaServices, ids: string[]): void {
  const { photos } = useUploadQueueStore.getState();
  useUploadQueueStore.setState({ photos: photos.filter((photo) => !ids.includes(photo.id)) });
  for (const photo of photos) if (ids.includes(photo.id)) files.delete(photo.fileName);
}

export function retryUpload(id: string): void {
  if (findQueuedPhoto(id)?.failure) updateQueuedPhoto(id, { failure: null });
}

/** An unchanged photo keeps its object, so that an upload in flight is not started again. */
export function resumeQueue(media: MediaServices, now: EpochMs): void {
  for (const photo of useUploadQueueStore.getState().photos) {
    const resumed = resumePhoto(photo, media.files.findUri(photo.fileName) !== null, now);
    if (isPhotoAbandoned(photo, now)) releasePhotos(media, [photo.id]);
    else if (!isEqual(resumed, photo)) updateQueuedPhoto(photo.id, resumed);
  }
}

/** Returns the changes that record the outcome. */
export async function uploadPhoto(
  { files, store }: MediaServices,
  { id, kind, fileName }: QueuedPhoto,
  now: EpochMs,
): Promise<Partial<QueuedPhoto>> {
  const uri = files.findUri(fileName);
  if (!uri) return { isFileMissing: true };
  try {
    return { upload: { key: await store.upload({ id, uri }, kind), uploadedAt: now }, failure: null };
  } catch (error) {
    return { failure: getReasonCode(error) };
  }
}

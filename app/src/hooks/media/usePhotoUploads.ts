import type { MediaKey } from '@bulbit/domain';

// PENDING: its owner replaces this body.
export interface PhotoUploads {
  /** The keys in the order of `photoIds`, or null until every photo is uploaded. */
  keys: MediaKey[] | null;
  hasFailed: boolean;
  /** The ids whose file is gone from the device and that were never uploaded. */
  missingIds: string[];
  /** Removes the photos from the queue and the device, after a submission or a discard. */
  release: () => void;
}

export function usePhotoUploads(photoIds: string[]): PhotoUploads {
  return { keys: [], hasFailed: false, missingIds: [], release: () => {} };
}

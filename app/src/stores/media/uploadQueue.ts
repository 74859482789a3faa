import { z } from 'zod';

import { queuedPhotoSchema, type QueuedPhoto } from '../../lib/media/queuedPhoto';
import { createUserStore } from '../persistence';

const uploadQueueSchema = z.object({
  /** In upload order. */
  photos: z.array(queuedPhotoSchema),
  /** Set while the system's picker is open, so that its result finds its field if Android kills the app. */
  openPick: z.object({ target: z.string(), slotLabel: z.string().nullable() }).nullable(),
});

export const useUploadQueueStore = createUserStore({
  name: 'uploadQueue',
  version: 1,
  schema: uploadQueueSchema,
  initialState: { photos: [], openPick: null },
});

export function findQueuedPhoto(id: string): QueuedPhoto | undefined {
  return useUploadQueueStore.getState().photos.find((photo) => photo.id === id);
}

/** Does nothing for a photo that has left the queue. */
export function updateQueuedPhoto(id: string, changes: Partial<QueuedPhoto>): void {
  useUploadQueueStore.setState(({ photos }) => ({
    photos: photos.map((photo) => (photo.id === id ? { ...photo, ...changes } : photo)),
  }));
}

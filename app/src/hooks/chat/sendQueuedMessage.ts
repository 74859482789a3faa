import { Refusal, sendMessageContract, type MediaKey, type Message } from '@bulbit/domain';

import type { QueuedMessage } from '../../lib/chat/queuedMessage';
import type { MediaServices } from '../../services/media/types';
import type { Services } from '../../services/types';
import { useUploadQueueStore } from '../../stores/media/uploadQueue';
import { retryUpload } from '../media/queueActions';
import { getPhotoUpload } from '../media/usePhotoUploads';

/** Settles when the upload worker has finished its next attempt for the photo. */
function waitForPhotoKey(media: MediaServices, photoId: string): Promise<MediaKey> {
  if (getPhotoUpload(media, photoId).status === 'failed') retryUpload(photoId);
  return new Promise((resolve, reject) => {
    function checkUpload(): void {
      const { status, key, failure } = getPhotoUpload(media, photoId);
      if (status === 'queued') return;
      unsubscribe();
      if (key) resolve(key);
      else reject(new Refusal(status === 'missing' ? 'chat_photo_missing' : (failure ?? 'internal')));
    }
    const unsubscribe = useUploadQueueStore.subscribe(checkUpload);
    checkUpload();
  });
}

export async function sendQueuedMessage(
  { backend, media }: Pick<Services, 'backend' | 'media'>,
  { id, threadId, body, photoId }: QueuedMessage,
): Promise<Message> {
  const imageKey = photoId === null ? null : await waitForPhotoKey(media, photoId);
  return backend.call(sendMessageContract, {
    thread_id: threadId,
    message_id: id,
    body,
    image_key: imageKey,
  });
}

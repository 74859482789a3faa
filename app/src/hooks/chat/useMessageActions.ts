import { randomUUID } from 'expo-crypto';

import type { QueuedMessage } from '../../lib/chat/queuedMessage';
import { i18n } from '../../lib/i18n';
import { showToast } from '../../lib/toast';
import { addQueuedMessage, removeQueuedMessage, updateQueuedMessages } from '../../stores/chat/messageQueue';
import { useIsOnline } from '../core/useIsOnline';
import { useServices } from '../core/useServices';
import { releasePhotos } from '../media/queueActions';

interface MessageActions {
  sendText: (body: string) => void;
  sendPhoto: (photoId: string) => void;
  /** Resends every failed message of the thread, because they must arrive in order. */
  resend: () => void;
  deleteUnsent: (message: QueuedMessage) => void;
}

/** Each action changes the queue only. The message worker does the sending. */
export function useMessageActions(threadId: string): MessageActions {
  const { clock, media } = useServices();
  const isOnline = useIsOnline();

  function queueMessage(content: Pick<QueuedMessage, 'body' | 'photoId'>): void {
    addQueuedMessage({ ...content, id: randomUUID(), threadId, createdAt: clock.getTime() });
  }
  return {
    sendText: (body) => queueMessage({ body, photoId: null }),
    sendPhoto: (photoId) => queueMessage({ body: '', photoId }),
    resend() {
      if (!isOnline) {
        showToast({ text: i18n.t('chat.message.resendOffline') });
        return;
      }
      updateQueuedMessages((message) => message.threadId === threadId && message.status === 'failed', {
        status: 'pending',
      });
    },
    deleteUnsent({ id, photoId }) {
      removeQueuedMessage(id);
      if (photoId !== null) releasePhotos(media, [photoId]);
    },
  };
}

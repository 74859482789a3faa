import { isRetryable, Refusal, type Message } from '@bulbit/domain';

import { getRetryDelayMs } from '../../lib/backoff';
import type { QueuedMessage } from '../../lib/chat/queuedMessage';
import {
  removeQueuedMessage,
  updateQueuedMessages,
  useConfirmedMessageStore,
  useMessageQueueStore,
} from '../../stores/chat/messageQueue';
import { useConnectionStore } from '../../stores/connection';

const MAX_CONFIRMED_COUNT = 100;

interface MessageTransport {
  send(message: QueuedMessage): Promise<Message>;
  /** Is called after the photo's message has left the queue. */
  releasePhoto(photoId: string): void;
}

export interface MessageWorker {
  /** Sends the failed messages now, without waiting for the retry timer. */
  flush(): void;
  stop(): void;
}

function findNextMessage(threadId: string): QueuedMessage | undefined {
  const { messages } = useMessageQueueStore.getState();
  return messages.find((message) => message.threadId === threadId && message.status !== 'refused');
}

function confirmMessage(message: Message): void {
  useConfirmedMessageStore.setState(({ messages }) => ({
    messages: [...messages, message].slice(-MAX_CONFIRMED_COUNT),
  }));
  removeQueuedMessage(message.id);
}

/**
 * Sends each thread's queued messages one at a time. A message leaves the queue only with the server's
 * reply, and a failed one holds back those behind it, so each arrives once and in order.
 */
export function startMessageWorker({ send, releasePhoto }: MessageTransport): MessageWorker {
  const activeThreadIds = new Set<string>();
  let isStopped = false;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    if (!useConnectionStore.getState().isOnline) return;
    retryTimer = setTimeout(flush, getRetryDelayMs(retryCount++));
  }

  /** Resolves with whether the thread's next message can go. */
  async function deliverMessage(message: QueuedMessage): Promise<boolean> {
    try {
      // The queue is on the device's storage before the server can know the message.
      await useMessageQueueStore.saveState({});
      if (isStopped) return false;
      if (!useConnectionStore.getState().isOnline) throw new Refusal('unreachable');
      const delivered = await send(message);
      // After `stop` the stores can belong to another user.
      if (isStopped) return false;
      retryCount = 0;
      confirmMessage(delivered);
      if (message.photoId !== null) releasePhoto(message.photoId);
      return true;
    } catch (error) {
      if (isStopped) return false;
      // A long backlog can reach the rate limit, which passes within a minute.
      if (error instanceof Refusal && !isRetryable(error) && error.reason !== 'rate_limited') {
        const refusal = { reason: error.reason, details: error.details };
        updateQueuedMessages(({ id }) => id === message.id, { status: 'refused', refusal });
        return true;
      }
      updateQueuedMessages(({ threadId, status }) => threadId === message.threadId && status === 'pending', {
        status: 'failed',
      });
      return false;
    }
  }

  async function drainThread(threadId: string): Promise<void> {
    if (activeThreadIds.has(threadId)) return;
    activeThreadIds.add(threadId);
    let message = findNextMessage(threadId);
    while (message && (await deliverMessage(message))) message = findNextMessage(threadId);
    activeThreadIds.delete(threadId);
    // A reconnection skips an active thread, so the connection is checked only now.
    if (message && !isStopped) scheduleRetry();
    // A message that was queued just after a failure found the thread still active.
    drainThreads(['pending']);
  }

  function drainThreads(statuses: QueuedMessage['status'][]): void {
    if (isStopped) return;
    for (const { threadId, status } of useMessageQueueStore.getState().messages) {
      if (statuses.includes(status)) void drainThread(threadId);
    }
  }

  function flush(): void {
    drainThreads(['pending', 'failed']);
  }

  const unsubscribeFromQueue = useMessageQueueStore.subscribe(() => drainThreads(['pending']));
  const unsubscribeFromConnection = useConnectionStore.subscribe((state, previous) => {
    if (!state.isOnline || previous.isOnline) return;
    retryCount = 0;
    flush();
  });
  flush();

  return {
    flush,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribeFromQueue();
      unsubscribeFromConnection();
      useConfirmedMessageStore.setState({ messages: [] });
    },
  };
}

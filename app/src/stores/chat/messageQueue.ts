import type { Message } from '@bulbit/domain';
import { z } from 'zod';
import { create } from 'zustand';

import { queuedMessageSchema, type QueuedMessage } from '../../lib/chat/queuedMessage';
import { createUserStore } from '../persistence';

/** The unsent messages of every thread, in the order in which they were written. */
export const useMessageQueueStore = createUserStore({
  name: 'messageQueue',
  version: 1,
  schema: z.object({ messages: z.array(queuedMessageSchema) }),
  initialState: { messages: [] },
});

/** The latest replies of `sendMessage`, which keep a message on screen until its snapshot arrives. */
export const useConfirmedMessageStore = create<{ messages: Message[] }>(() => ({ messages: [] }));

export function addQueuedMessage(message: Omit<QueuedMessage, 'status' | 'refusal'>): void {
  useMessageQueueStore.setState(({ messages }) => ({
    messages: [...messages, { ...message, status: 'pending', refusal: null }],
  }));
}

export function removeQueuedMessage(id: string): void {
  useMessageQueueStore.setState(({ messages }) => ({
    messages: messages.filter((message) => message.id !== id),
  }));
}

export function updateQueuedMessages(
  isMatch: (message: QueuedMessage) => boolean,
  changes: Partial<QueuedMessage>,
): void {
  useMessageQueueStore.setState(({ messages }) => ({
    messages: messages.map((message) => (isMatch(message) ? { ...message, ...changes } : message)),
  }));
}

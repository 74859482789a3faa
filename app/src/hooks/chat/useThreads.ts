import { collections, type ChatParty, type Thread } from '@bulbit/domain';

import { useMessageQueueStore } from '../../stores/chat/messageQueue';
import type { PagedResource } from '../core/resource';
import { useLiveList } from '../core/useLiveData';
import { useUser } from '../core/useUser';

export function useThreads(party: ChatParty): PagedResource<Thread> {
  return useLiveList({
    collection: collections.threads,
    where: [[`${party}_id`, '==', useUser().id]],
    orderBy: [['updated_at', 'desc']],
  });
}

export function useHasUnsentMessage(threadId: string): boolean {
  return useMessageQueueStore(({ messages }) =>
    messages.some((message) => message.threadId === threadId && message.status !== 'pending'),
  );
}

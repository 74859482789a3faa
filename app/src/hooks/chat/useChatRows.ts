import { collections, type Message } from '@bulbit/domain';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { buildChatRows, type ChatRow } from '../../lib/chat/rows';
import { useConfirmedMessageStore, useMessageQueueStore } from '../../stores/chat/messageQueue';
import { getData, type PagedResource } from '../core/resource';
import { useLiveList } from '../core/useLiveData';

const PAGE_SIZE = 30;

interface ChatRows {
  /** The stored messages, newest first. */
  history: PagedResource<Message>;
  /** Holds the unsent messages even while `history` is unavailable. */
  rows: ChatRow[];
}

export function useChatRows(threadId: string): ChatRows {
  const history = useLiveList({
    collection: collections.messages(threadId),
    orderBy: [['sequence', 'desc']],
    limit: PAGE_SIZE,
  });
  const stored = getData(history);
  const confirmed = useConfirmedMessageStore(
    useShallow(({ messages }) => messages.filter((message) => message.thread_id === threadId)),
  );
  const queued = useMessageQueueStore(
    useShallow(({ messages }) => messages.filter((message) => message.threadId === threadId)),
  );
  const rows = useMemo(
    () => buildChatRows({ stored: stored ?? [], confirmed, queued }),
    [stored, confirmed, queued],
  );
  return { history, rows };
}

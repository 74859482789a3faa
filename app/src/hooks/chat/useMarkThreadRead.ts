import { markThreadReadContract } from '@bulbit/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsOnline } from '../core/useIsOnline';
import { useServices } from '../core/useServices';
import { useIsAppActive } from '../core/useIsAppActive';

/** Marks the messages up to `sequence` as read while the thread is in front of the user. */
export function useMarkThreadRead(threadId: string, unreadCount: number, sequence: number | undefined): void {
  const { backend } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const canMark = isFocused && isAppActive && isOnline;

  useEffect(() => {
    if (!canMark || unreadCount === 0 || sequence === undefined) return;
    // After a failure the messages stay unread, and the next change of any dependency tries again.
    backend.call(markThreadReadContract, { thread_id: threadId, sequence }).catch(() => {});
  }, [backend, threadId, canMark, unreadCount, sequence]);
}

import type { ChatParty, Thread } from './types';

/** Returns null for anyone outside the thread, such as an operator. */
export function getChatParty(
  thread: Pick<Thread, 'customer_id' | 'pro_id'>,
  userId: string | null,
): ChatParty | null {
  if (userId === thread.customer_id) return 'customer';
  return userId === thread.pro_id ? 'pro' : null;
}

export function getOtherParty(party: ChatParty): ChatParty {
  return party === 'customer' ? 'pro' : 'customer';
}

import { getChatParty, paths, Refusal, type ChatParty, type Thread, type User } from '@bulbit/domain';

import type { Reader } from '../core/database';

/** Refuses anyone but the thread's customer and professional. */
export async function getOwnThread(
  reader: Reader,
  threadId: string,
  user: User,
): Promise<{ thread: Thread; party: ChatParty }> {
  const thread = await reader.get(paths.thread(threadId));
  const party = getChatParty(thread, user.id);
  if (!party) throw new Refusal('forbidden');
  return { thread, party };
}

import {
  collections,
  getOtherParty,
  paths,
  removeTaskDetails,
  type ChatParty,
  type User,
} from '@bulbit/domain';

import type { Dependencies } from '../core/dependencies';
import { forEachDocument } from '../core/paging';
import { runTransaction } from '../core/transaction';

function anonymizeThread(dependencies: Dependencies, threadId: string, party: ChatParty): Promise<void> {
  return runTransaction(dependencies, async (transaction) => {
    const { request, last_message, ...thread } = await transaction.get(paths.thread(threadId));
    transaction.update(paths.thread(threadId), {
      [`${party}_name`]: null,
      request: party === 'customer' ? removeTaskDetails(request) : request,
      last_message: last_message?.sender_id === thread[`${party}_id`] ? null : last_message,
      [`${getOtherParty(party)}_unread_count`]: 0,
    });
  });
}

/** Deletes the messages of `user` and their name from each thread. The other party keeps their own messages. */
export async function eraseUserChat(
  dependencies: Dependencies,
  user: Pick<User, 'id' | 'role'>,
): Promise<void> {
  const { database } = dependencies;
  const party = user.role;
  if (party === 'operator') return;
  await forEachDocument(
    database,
    { collection: collections.threads, where: [[`${party}_id`, '==', user.id]] },
    async (thread) => {
      await anonymizeThread(dependencies, thread.id, party);
      await forEachDocument(
        database,
        { collection: collections.messages(thread.id), where: [['sender_id', '==', user.id]] },
        ({ id }) => database.firestore.doc(paths.message(thread.id, id)).delete(),
      );
    },
  );
}

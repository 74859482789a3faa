import { collections, getNotificationId, getOtherParty, markThreadReadContract, paths } from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { runTransaction } from '../core/transaction';
import { getOwnThread } from './getOwnThread';

/** A longer backlog leaves the unread count above 0, and the app then calls again. */
const MAX_MARKED_COUNT = 200;

export const markThreadRead = defineCallable(markThreadReadContract, (input, context) =>
  runTransaction(context, async (transaction) => {
    const { thread, party } = await getOwnThread(transaction, input.thread_id, context.user);
    const messages = await transaction.list({
      collection: collections.messages(thread.id),
      where: [
        ['sender_id', '==', thread[`${getOtherParty(party)}_id`]],
        ['read_at', '==', null],
        ['sequence', '<=', input.sequence],
      ],
      orderBy: [['sequence', 'asc']],
      limit: MAX_MARKED_COUNT,
    });
    if (messages.length === 0) return null;

    for (const { id } of messages) {
      transaction.update(paths.message(thread.id, id), { read_at: transaction.now });
    }
    const unreadField = `${party}_unread_count` as const;
    const unreadCount = Math.max(0, thread[unreadField] - messages.length);
    transaction.update(paths.thread(thread.id), { [unreadField]: unreadCount });

    const notificationPath = paths.notification(
      getNotificationId(context.user.id, 'message_received', thread.id),
    );
    if (unreadCount === 0 && (await transaction.find(notificationPath))) {
      transaction.update(notificationPath, { read: true });
    }
    return null;
  }),
);

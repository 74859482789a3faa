import {
  maskCustomerName,
  collections,
  getDocumentPath,
  paths,
  Refusal,
  setUserBlockContract,
  type CollectionPath,
  type Thread,
  type User,
} from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { runTransaction, type Transaction } from '../core/transaction';

/** Two users have far fewer open threads than this, and the newest threads come first. */
const MAX_THREAD_COUNT = 100;

/** The ids of those who block `userId`. Account deletion finds the copies of the user's name through it. */
export function getBlockersCollection(userId: string): CollectionPath<{ id: string }> {
  return `users/${userId}/blockers`;
}

/** Returns a name that the blocker can already see. */
async function getVisibleName(
  transaction: Transaction,
  blocked: User,
  newestThread?: Thread,
): Promise<string> {
  if (blocked.role === 'customer') {
    return newestThread?.customer_name ?? maskCustomerName(blocked.display_name);
  }
  const profile = await transaction.get(paths.pro(blocked.id));
  if (!profile.was_verified) throw new Refusal('not_found');
  return profile.business_name;
}

/** A block exists only between a customer and a professional. It affects no job. */
export async function writeUserBlock(
  transaction: Transaction,
  blocker: User,
  blocked: User,
  isBlocked: boolean,
): Promise<void> {
  if (blocked.role === blocker.role || blocked.role === 'operator') throw new Refusal('forbidden');
  const [customer, pro] = blocker.role === 'customer' ? [blocker, blocked] : [blocked, blocker];
  const threads = await transaction.list({
    collection: collections.threads,
    where: [
      ['customer_id', '==', customer.id],
      ['pro_id', '==', pro.id],
    ],
    orderBy: [['updated_at', 'desc']],
    limit: MAX_THREAD_COUNT,
  });
  for (const thread of threads) {
    const otherIds = thread.blocker_ids.filter((id) => id !== blocker.id);
    transaction.update(paths.thread(thread.id), {
      blocker_ids: isBlocked ? [...otherIds, blocker.id] : otherIds,
    });
  }

  const blockPath = paths.block(blocker.id, blocked.id);
  const blockerPath = getDocumentPath(getBlockersCollection(blocked.id), blocker.id);
  if (isBlocked) {
    const name = await getVisibleName(transaction, blocked, threads[0]);
    transaction.set(blockPath, { id: blocked.id, name, created_at: transaction.now });
    transaction.set(blockerPath, { id: blocker.id });
  } else {
    transaction.delete(blockPath);
    transaction.delete(blockerPath);
  }
}

export const setUserBlock = defineCallable(setUserBlockContract, (input, context) =>
  runTransaction(context, async (transaction) => {
    const blocked = await transaction.get(paths.user(input.user_id));
    await writeUserBlock(transaction, context.user, blocked, input.is_blocked);
    return null;
  }),
);

import {
  collections,
  LIMITS,
  paths,
  registerPushTokenContract,
  revokePushTokenContract,
} from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import type { Dependencies } from '../core/dependencies';
import { runTransaction } from '../core/transaction';

/** A token names a device, so it leaves whoever used that device before. */
export const registerPushToken = defineCallable(registerPushTokenContract, ({ token }, context) =>
  runTransaction(context, async (transaction) => {
    const holders = await transaction.list({
      collection: collections.users,
      where: [['push_token', '==', token]],
      limit: LIMITS.pageSize,
    });
    for (const { id } of holders) transaction.update(paths.user(id), { push_token: null });
    transaction.update(paths.user(context.user.id), { push_token: token });
    return null;
  }),
);

/** Keeps a different token, which another device of the user has registered since. */
export function clearPushToken(dependencies: Dependencies, userId: string, token: string): Promise<void> {
  return runTransaction(dependencies, async (transaction) => {
    const user = await transaction.find(paths.user(userId));
    if (user?.push_token === token) transaction.update(paths.user(userId), { push_token: null });
  });
}

/** The reply is the same in every case. */
export const revokePushToken = defineCallable(
  revokePushTokenContract,
  async ({ user_id, token }, context) => {
    await clearPushToken(context, user_id, token);
    return null;
  },
);

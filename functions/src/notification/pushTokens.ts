import {
  collections,
  LIMITS,
  paths,
  registerPushTokenContract,
  revokePushTokenContract,
} from '@bulbit/domain';

import { defineCallable } from '../core/callable';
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

/** Keeps a token that another device of the user has registered since. The reply is the same in every case. */
export const revokePushToken = defineCallable(revokePushTokenContract, ({ user_id, token }, context) =>
  runTransaction(context, async (transaction) => {
    const user = await transaction.find(paths.user(user_id));
    if (user?.push_token === token) transaction.update(paths.user(user_id), { push_token: null });
    return null;
  }),
);

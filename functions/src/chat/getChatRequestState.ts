import { getChatRequestStateContract, paths } from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { getOwnThread } from './getOwnThread';

export const getChatRequestState = defineCallable(
  getChatRequestStateContract,
  async (input, { database, user }) => {
    const { thread } = await getOwnThread(database, input.thread_id, user);
    const { status, expires_at } = await database.get(paths.request(thread.request_id));
    return { status, expires_at };
  },
);

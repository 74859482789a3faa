import {
  cancelDeletionContract,
  collections,
  createBlockingJobsQuery,
  getErasureTime,
  paths,
  Refusal,
  requestDeletionContract,
  type User,
} from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import type { Reader } from '../core/database';
import type { Dependencies } from '../core/dependencies';
import { defineSweep } from '../core/sweep';
import { runTransaction } from '../core/transaction';
import { revertUserAcceptances } from '../payment/closeUnpaid';
import { closeOpenActivity } from './closeOpenActivity';
import { eraseAccount } from './eraseAccount';
import { findDeletionDelay } from './findDeletionDelay';

async function assertNoActiveJob(reader: Reader, user: User): Promise<void> {
  const [job] = await reader.list(createBlockingJobsQuery(user));
  if (job) throw new Refusal('deletion_blocked', { job_id: job.id });
}

export const requestDeletion = defineCallable(requestDeletionContract, async (_input, context) => {
  const { user } = context;
  // A refusal must leave the acceptances alone, and reconciling one can still create a job.
  await assertNoActiveJob(context.database, user);
  await revertUserAcceptances(context, user);

  await runTransaction(context, async (transaction) => {
    await assertNoActiveJob(transaction, user);
    const { deletion_requested_at } = await transaction.get(paths.user(user.id));
    transaction.update(paths.user(user.id), {
      deletion_requested_at: deletion_requested_at ?? transaction.now,
      deletion_delay: await findDeletionDelay(transaction, user),
    });
  });
  await closeOpenActivity(context, user);
  return null;
});

export const cancelDeletion = defineCallable(cancelDeletionContract, (_input, context) =>
  runTransaction(context, async (transaction) => {
    const user = await transaction.get(paths.user(context.user.id));
    if (user.erasure_started_at !== null) throw new Refusal('deletion_started');
    transaction.update(paths.user(user.id), { deletion_requested_at: null, deletion_delay: null });
    return null;
  }),
);

/** Refreshes the operators' flag, and returns true once the erasure has begun and cannot be cancelled. */
function startErasureIfDue(dependencies: Dependencies, userId: string): Promise<boolean> {
  return runTransaction(dependencies, async (transaction) => {
    const user = await transaction.find(paths.user(userId));
    if (!user || user.deletion_requested_at === null) return false;
    if (user.erasure_started_at !== null) return true;

    const delay = await findDeletionDelay(transaction, user);
    const isDue =
      delay !== 'active_job' && transaction.now >= getErasureTime(user.deletion_requested_at, delay);
    if (isDue) transaction.update(paths.user(userId), { erasure_started_at: transaction.now });
    if (delay !== user.deletion_delay) transaction.update(paths.user(userId), { deletion_delay: delay });
    return isDue;
  });
}

/** Also visits accounts in their grace period, to finish the closing that an interrupted request began. */
export const eraseDeletedAccounts = defineSweep({
  name: 'eraseDeletedAccounts',
  intervalMinutes: 60,
  collection: collections.users,
  dueField: 'deletion_requested_at',
  async handle({ id }, dependencies) {
    const user = await dependencies.database.find(paths.user(id));
    if (!user || user.deletion_requested_at === null) return;
    if (user.erasure_started_at === null) await closeOpenActivity(dependencies, user);
    if (await startErasureIfDue(dependencies, id)) await eraseAccount(dependencies, user);
  },
});

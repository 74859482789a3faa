import { z } from 'zod';

import { defineContract, DURATIONS_MS, LIMITS, type DocumentQuery, type EpochMs } from '../core';
import { ACTIVE_JOB_STATUSES, type Job } from '../job/types';
import { collections } from '../paths';
import type { DeletionDelay, User } from './types';

export const requestDeletionContract = defineContract()({
  name: 'requestDeletion',
  access: ['customer', 'pro'],
  allowsRestrictedAccount: true,
  input: z.object({}),
});

export const cancelDeletionContract = defineContract()({
  name: 'cancelDeletion',
  access: ['customer', 'pro'],
  allowsRestrictedAccount: true,
  input: z.object({}),
});

/** The field that names this user in a document that a customer and a professional share. */
export function getPartyField({ role }: Pick<User, 'role'>): 'customer_id' | 'pro_id' {
  return role === 'pro' ? 'pro_id' : 'customer_id';
}

/** Finds the jobs that block the deletion of the user's account. */
export function createBlockingJobsQuery(user: Pick<User, 'id' | 'role'>): DocumentQuery<Job> {
  return {
    collection: collections.jobs,
    where: [
      [getPartyField(user), '==', user.id],
      ['status', 'in', ACTIVE_JOB_STATUSES],
    ],
    limit: LIMITS.pageSize,
  };
}

/** The erasure follows the grace period, or with a `delay` the deadline at the latest. */
export function getErasureTime(requestedAt: EpochMs, delay: DeletionDelay | null): EpochMs {
  return requestedAt + (delay === null ? DURATIONS_MS.deletionGracePeriod : DURATIONS_MS.deletionDeadline);
}

/** Tells whether the account exists, and is neither suspended nor awaiting deletion. */
export function isAccountActive(user: User | null): boolean {
  return user !== null && user.suspended_at === null && user.deletion_requested_at === null;
}

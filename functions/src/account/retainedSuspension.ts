import {
  DURATIONS_MS,
  getDocumentPath,
  paths,
  type CollectionPath,
  type DocumentPath,
  type EpochMs,
  type User,
} from '@bulbit/domain';
import { compact } from 'es-toolkit';

import { computeKeyedHash } from '../auth/storedCode';
import type { Dependencies, Settings } from '../core/dependencies';
import { defineExpirySweep } from '../core/sweep';
import { runTransaction } from '../core/transaction';

/** Outlasts a suspended account, so that deletion lifts no suspension. Its id is the contact's keyed hash. */
interface RetainedSuspension {
  id: string;
  expires_at: EpochMs;
}

type UserContact = Pick<User, 'phone' | 'email'>;

const RETAINED_SUSPENSIONS: CollectionPath<RetainedSuspension> = 'retained_suspensions';

function listHashes(settings: Settings, { phone, email }: UserContact): string[] {
  return compact([phone, email]).map((contact) => computeKeyedHash(settings, `suspension:${contact}`));
}

function getSuspensionPath(hash: string): DocumentPath<RetainedSuspension> {
  return getDocumentPath(RETAINED_SUSPENSIONS, hash);
}

/** Does nothing for an account that is not suspended. It must run before the professional's profile is erased. */
export function retainSuspension(dependencies: Dependencies, user: User): Promise<void> {
  return runTransaction(dependencies, async (transaction) => {
    const profile = await transaction.find(paths.pro(user.id));
    if (user.suspended_at === null && profile?.status !== 'suspended') return;
    for (const id of listHashes(dependencies.settings, user)) {
      const expires_at = transaction.now + DURATIONS_MS.suspensionRetention;
      transaction.set(getSuspensionPath(id), { id, expires_at });
    }
  });
}

export async function hasRetainedSuspension(
  { database, clock, settings }: Dependencies,
  contact: UserContact,
): Promise<boolean> {
  const suspensions = await Promise.all(
    listHashes(settings, contact).map((hash) => database.find(getSuspensionPath(hash))),
  );
  return compact(suspensions).some(({ expires_at }) => expires_at > clock.getTime());
}

export async function deleteRetainedSuspension(
  { database, settings }: Dependencies,
  contact: UserContact,
): Promise<void> {
  for (const hash of listHashes(settings, contact)) {
    await database.firestore.doc(getSuspensionPath(hash)).delete();
  }
}

export const deleteExpiredSuspensions = defineExpirySweep('deleteExpiredSuspensions', RETAINED_SUSPENSIONS);

import { DEFAULT_NOTIFICATION_PREFERENCES, paths, POLICY_VERSION, type User } from '@bulbit/domain';

import type { Dependencies } from '../core/dependencies';

/** The admin script has these without any of the functions' secrets. */
export type ProfileDependencies = Pick<Dependencies, 'auth' | 'clock' | 'database'>;

type ProfileInput = Pick<User, 'id' | 'role' | 'display_name' | 'phone' | 'email' | 'language'>;

/** Creates the profile of an Auth user and sets the role claim. An existing profile keeps its role. */
export async function createProfile(
  { auth, clock, database }: ProfileDependencies,
  input: ProfileInput,
  { isSuspended = false } = {},
): Promise<User> {
  const reference = database.firestore.doc(paths.user(input.id));
  const user = await database.firestore.runTransaction(async (transaction) => {
    const existing = await transaction.get(reference);
    if (existing.exists) return existing.data() as User;
    const now = clock.getTime();
    const created: User = {
      ...input,
      push_token: null,
      notification_preferences: DEFAULT_NOTIFICATION_PREFERENCES,
      consent: { version: POLICY_VERSION, agreed_at: now },
      created_at: now,
      suspended_at: isSuspended ? now : null,
      deletion_requested_at: null,
      deletion_delay: null,
      erasure_started_at: null,
    };
    transaction.set(reference, created);
    return created;
  });
  await auth.setCustomUserClaims(user.id, { role: user.role });
  return user;
}

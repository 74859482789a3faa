import { DEFAULT_NOTIFICATION_PREFERENCES, paths, POLICY_VERSION, type User } from '@bulbit/domain';

import type { Dependencies } from '../core/dependencies';
import { runTransaction } from '../core/transaction';

type ProfileInput = Pick<User, 'id' | 'role' | 'display_name' | 'phone' | 'email' | 'language'>;

/** Creates the profile of an Auth user and sets the role claim. An existing profile keeps its role. */
export async function createProfile(dependencies: Dependencies, input: ProfileInput): Promise<User> {
  const user = await runTransaction(dependencies, async (transaction) => {
    const existing = await transaction.find(paths.user(input.id));
    if (existing) return existing;
    const created: User = {
      ...input,
      push_token: null,
      notification_preferences: DEFAULT_NOTIFICATION_PREFERENCES,
      consent: { version: POLICY_VERSION, agreed_at: transaction.now },
      created_at: transaction.now,
      suspended_at: null,
      deletion_requested_at: null,
    };
    transaction.set(paths.user(input.id), created);
    return created;
  });
  await dependencies.auth.setCustomUserClaims(user.id, { role: user.role });
  return user;
}

import { Refusal, type Contact } from '@bulbit/domain';
import type { Auth, UserRecord } from 'firebase-admin/auth';

export async function findAuthUser(auth: Auth, uid: string): Promise<UserRecord | null> {
  const { users } = await auth.getUsers([{ uid }]);
  return users[0] ?? null;
}

/** Does nothing when the user is already deleted. */
export async function deleteAuthUser(auth: Auth, uid: string): Promise<void> {
  if (await findAuthUser(auth, uid)) await auth.deleteUser(uid);
}

/** Returns the uid that belongs to `contact`, and creates the Auth user on first use. */
export async function resolveAuthUserId(auth: Auth, { kind, value }: Contact): Promise<string> {
  const identifier = kind === 'phone' ? { phoneNumber: value } : { email: value };
  const [existing] = (await auth.getUsers([identifier])).users;
  if (!existing) return (await auth.createUser({ ...identifier, emailVerified: kind === 'email' })).uid;
  // Only this function verifies an address. Anyone who claimed it through Firebase's own API may hold a session.
  if (kind === 'email' && !existing.emailVerified) throw new Refusal('forbidden');
  return existing.uid;
}

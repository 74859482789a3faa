import type { Contact, User } from '@bulbit/domain';

import { resolveAuthUserId } from '../auth/authUser';
import { createProfile, type ProfileDependencies } from './createProfile';

/** For the admin script only: no callable exposes it. Repeating it returns the same operator. */
export async function createOperator(
  dependencies: ProfileDependencies,
  contact: Contact,
  name: string,
): Promise<User> {
  const user = await createProfile(dependencies, {
    id: await resolveAuthUserId(dependencies.auth, contact),
    role: 'operator',
    display_name: name,
    phone: contact.kind === 'phone' ? contact.value : null,
    email: contact.kind === 'email' ? contact.value : null,
    language: 'ko',
  });
  if (user.role !== 'operator') {
    throw new Error(`The contact already belongs to an account with role=${user.role}. Use another contact.`);
  }
  return user;
}

import { cancelSignUpContract, paths, POLICY_VERSION, Refusal, signUpContract } from '@bulbit/domain';

import { createProfile } from '../account/createProfile';
import { deleteRetainedSuspension, hasRetainedSuspension } from '../account/retainedSuspension';
import { defineCallable } from '../core/callable';
import { deleteAuthUser, findAuthUser } from './authUser';

export const signUp = defineCallable(signUpContract, async (input, context) => {
  if (input.policy_version !== POLICY_VERSION) throw new Refusal('policy_outdated');

  // A deleted user's token is valid for another hour, and must not bring the profile back.
  const authUser = await findAuthUser(context.auth, context.uid);
  const phone = authUser?.phoneNumber ?? null;
  const email = authUser?.emailVerified ? (authUser.email ?? null) : null;
  if (phone === null && email === null) throw new Refusal('unauthenticated');

  const { role, display_name, language } = input;
  const profile = { id: context.uid, role, display_name, phone, email, language };
  // The suspension moves to the new account, where an operator can lift it: a phone number can change owner.
  const isSuspended = await hasRetainedSuspension(context, profile);
  await createProfile(context, profile, { isSuspended });
  if (isSuspended) await deleteRetainedSuspension(context, profile);
  return null;
});

export const cancelSignUp = defineCallable(cancelSignUpContract, async (_input, { database, auth, uid }) => {
  if (await database.find(paths.user(uid))) throw new Refusal('invalid_status');
  await deleteAuthUser(auth, uid);
  return null;
});

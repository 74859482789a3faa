import type { Contact, EpochMs } from '@bulbit/domain';

export type AuthParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignInCode: { contact: Contact; sentAt: EpochMs };
  SignUp: undefined;
};

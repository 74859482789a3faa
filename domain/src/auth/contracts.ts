import { z } from 'zod';

import { defineContract, LANGUAGES, nameSchema, SECOND_MS } from '../core';
import { contactSchema } from './contact';
import { parseOneTimeCode } from './oneTimeCode';

/** Operators are created by the admin script only. */
export const SIGN_UP_ROLES = ['customer', 'pro'] as const;
export type SignUpRole = (typeof SIGN_UP_ROLES)[number];

const oneTimeCodeSchema = z.string().max(500).transform(parseOneTimeCode).pipe(z.string());

export const requestCodeContract = defineContract()({
  name: 'requestCode',
  access: 'public',
  input: z.object({ contact: contactSchema, language: z.enum(LANGUAGES) }),
});

export const verifyCodeContract = defineContract<{ token: string }>()({
  name: 'verifyCode',
  access: 'public',
  input: z.object({ contact: contactSchema, code: oneTimeCodeSchema }),
});

export const signUpContract = defineContract()({
  name: 'signUp',
  access: 'signed_in',
  input: z.object({
    role: z.enum(SIGN_UP_ROLES),
    display_name: nameSchema,
    language: z.enum(LANGUAGES),
    /** The version of the documents that the app showed. */
    policy_version: z.string().max(40),
    agrees_to_terms: z.literal(true),
    agrees_to_privacy: z.literal(true),
    is_14_or_older: z.literal(true),
  }),
});

/** Deletes the Auth user of someone who leaves before giving consent. */
export const cancelSignUpContract = defineContract()({
  name: 'cancelSignUp',
  access: 'signed_in',
  timeoutMs: 5 * SECOND_MS,
  input: z.object({}),
});

import { z } from 'zod';

import { formatPhoneNumber, parseKoreanMobile } from './phone';

/** Where a one-time code goes. `value` is E.164 for a phone, and lower case for an e-mail address. */
export interface Contact {
  kind: 'phone' | 'email';
  value: string;
}

const emailSchema = z.email().max(254);

export function parseContact(text: string): Contact | null {
  const email = text.normalize('NFKC').trim().toLowerCase();
  if (emailSchema.safeParse(email).success) return { kind: 'email', value: email };
  const phone = parseKoreanMobile(text);
  return phone === null ? null : { kind: 'phone', value: phone };
}

export type ContactProblem = 'empty' | 'invalid_email' | 'foreign_phone' | 'invalid_phone';

/** Names the likely cause for a `text` that `parseContact` refuses. */
export function getContactProblem(text: string): ContactProblem {
  const trimmed = text.normalize('NFKC').trim();
  if (trimmed === '') return 'empty';
  if (/[@a-z가-힣ㄱ-ㅣ\u1100-\u11ff]/i.test(trimmed)) return 'invalid_email';
  return /^\+(?! *82)/.test(trimmed) ? 'foreign_phone' : 'invalid_phone';
}

/** Outputs a Contact. The message of its issue is a ContactProblem. */
export const contactSchema = z.string().transform((text, context) => {
  const contact = parseContact(text);
  if (contact === null) context.addIssue({ code: 'custom', message: getContactProblem(text) });
  return contact ?? z.NEVER;
});

export function formatContact({ kind, value }: Contact): string {
  return kind === 'phone' ? formatPhoneNumber(value) : value;
}

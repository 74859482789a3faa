import { POLICY_VERSION } from '@bulbit/domain';

import type { Controls } from '../functions/controls';

/** The part of a sign-up's input that accepts every policy. */
export const SAMPLE_CONSENTS = {
  policy_version: POLICY_VERSION,
  agrees_to_terms: true,
  agrees_to_privacy: true,
  is_14_or_older: true,
} as const;

export async function getLatestCode(controls: Controls): Promise<string> {
  const message = (await controls.listCodes()).at(-1);
  if (!message) throw new Error('No sign-in code has been delivered');
  return message.code;
}

/** Returns a well-formed code that differs from the latest one. */
export async function getWrongCode(controls: Controls): Promise<string> {
  return (await getLatestCode(controls)) === '000000' ? '111111' : '000000';
}

import type { Controls } from '../functions/controls';

export async function getLatestCode(controls: Controls): Promise<string> {
  const message = (await controls.listCodes()).at(-1);
  if (!message) throw new Error('No sign-in code has been delivered');
  return message.code;
}

/** Returns a well-formed code that differs from the latest one. */
export async function getWrongCode(controls: Controls): Promise<string> {
  return (await getLatestCode(controls)) === '000000' ? '111111' : '000000';
}

import { LIMITS } from '../core';

/** A run of digits, which may be written in groups: `012 345`, `010-1234-5678`. */
const DIGIT_RUN = /\d+(?:[ -]\d+)*/g;

/** Finds the code in typed text or in a pasted message. Returns null for no code, and for several. */
export function parseOneTimeCode(text: string): string | null {
  const runs = text.normalize('NFKC').match(DIGIT_RUN) ?? [];
  // In `012345 10분` the space ends the code, and in `012 345` it is inside the code.
  const candidates = runs.flatMap((run) => [run.replace(/[ -]/g, ''), ...run.split(' ')]);
  const codes = new Set(
    candidates.filter((digits) => /^\d+$/.test(digits) && digits.length === LIMITS.codeLength),
  );
  const [code] = codes;
  return code !== undefined && codes.size === 1 ? code : null;
}

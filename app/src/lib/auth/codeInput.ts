import { LIMITS, parseOneTimeCode } from '@bulbit/domain';

/**
 * Returns the digits to show after the input's text changes from `previousDigits` to `text`, or null for a
 * paste that holds no code. A paste lands after the digits that were already typed, and replaces them.
 */
export function readCodeInput(previousDigits: string, text: string): string | null {
  const addedText = text.startsWith(previousDigits) ? text.slice(previousDigits.length) : text;
  const code = parseOneTimeCode(addedText) ?? parseOneTimeCode(text);
  if (code !== null) return code;
  const digits = text.normalize('NFKC').replace(/[\s.,-]/g, '');
  return /^\d*$/.test(digits) && digits.length <= LIMITS.codeLength ? digits : null;
}

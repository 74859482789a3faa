export const ACCOUNT_NUMBER_LENGTH = { min: 10, max: 16 } as const;

/** One run of digits and separators. A Latin letter or `*` next to it is a mistyped or masked digit. */
const ACCOUNT_PATTERN = /^(?:[^\d*]*[^\dA-Za-z*])?(\d[\d\s.\u2010-\u2015-]*\d)(?![.-]?[A-Za-z])[^\d*]*$/;

/**
 * Returns the digits of an account number, or null. `text` may have separators, full-width digits, and the
 * bank's or holder's name around the number, as banking apps copy it.
 */
export function parseAccountNumber(text: string): string | null {
  const digits = ACCOUNT_PATTERN.exec(text.normalize('NFKC'))?.[1]?.replace(/\D/g, '') ?? '';
  const isValid = digits.length >= ACCOUNT_NUMBER_LENGTH.min && digits.length <= ACCOUNT_NUMBER_LENGTH.max;
  return isValid ? digits : null;
}

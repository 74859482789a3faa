import { z } from 'zod';

/** The country code and the trunk 0 are optional. 010 has 8 further digits, and the older prefixes 7 or 8. */
const KOREAN_MOBILE = /^(?:\+?82)?0?(10\d{8}|1[16-9]\d{7,8})$/;
const E164_MOBILE = /^\+82(1\d)(\d{3,4})(\d{4})$/;
const SEPARATORS = /[\s.()/~\u2010-\u2015\u2212-]/g;
/** Phones wrap a number that is copied from the contacts in invisible direction marks. */
const DIRECTION_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Returns a Korean mobile number as E.164, or null for any other text. */
export function parseKoreanMobile(text: string): string | null {
  const digits = text.normalize('NFKC').replace(DIRECTION_MARKS, '').replace(SEPARATORS, '');
  const nationalNumber = KOREAN_MOBILE.exec(digits)?.[1];
  return nationalNumber ? `+82${nationalNumber}` : null;
}

/** Accepts a Korean mobile number as people type it, and outputs E.164. */
export const koreanMobileSchema = z.string().transform((text, context) => {
  const phone = parseKoreanMobile(text);
  if (phone === null) context.addIssue({ code: 'custom', message: 'Expected a Korean mobile number' });
  return phone ?? z.NEVER;
});

/** Formats an E.164 number as `010-1234-5678`. Other text is returned unchanged. */
export function formatPhoneNumber(phone: string): string {
  return phone.replace(E164_MOBILE, '0$1-$2-$3');
}

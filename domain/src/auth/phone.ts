import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

/** 010 has 8 further digits, and the older carrier prefixes have 7 or 8. */
const KOREAN_MOBILE = /^\+82(10\d{8}|1[16-9]\d{7,8})$/;
/** Phones wrap a number that is copied from the contacts in invisible direction marks. */
const DIRECTION_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const MAX_TEXT_LENGTH = 40;

/** Returns a Korean mobile number as E.164, or null for any other text. */
export function parseKoreanMobile(text: string): string | null {
  const cleaned = text.normalize('NFKC').replace(DIRECTION_MARKS, '').trim();
  if (cleaned.length > MAX_TEXT_LENGTH) return null;
  const parsed = parsePhoneNumberFromString(cleaned, { defaultCountry: 'KR', extract: false });
  return parsed && !parsed.ext && KOREAN_MOBILE.test(parsed.number) ? parsed.number : null;
}

/** Accepts a Korean mobile number as people type it, and outputs E.164. */
export const koreanMobileSchema = z.string().transform((text, context) => {
  const phone = parseKoreanMobile(text);
  if (phone === null) context.addIssue({ code: 'custom', message: 'Expected a Korean mobile number' });
  return phone ?? z.NEVER;
});

/** Formats an E.164 number as `010-1234-5678`. Other text is returned unchanged. */
export function formatPhoneNumber(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatNational() ?? phone;
}

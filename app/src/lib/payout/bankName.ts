import { findBank } from '@bulbit/domain';

import { getLanguage } from '../i18n';

/** Falls back to `code` for a bank that a newer version of the app added. */
export function getBankName(code: string): string {
  return findBank(code)?.name[getLanguage()] ?? code;
}

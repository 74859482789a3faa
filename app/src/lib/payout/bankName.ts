import { findBank, type BankAccount } from '@bulbit/domain';

import { getLanguage } from '../i18n';

const SHOWN_DIGIT_COUNT = 4;

/** Falls back to `code` for a bank that a newer version of the app added. */
export function getBankName(code: string): string {
  return findBank(code)?.name[getLanguage()] ?? code;
}

export function formatMaskedAccount({ bank_code, account_no }: BankAccount): string {
  return `${getBankName(bank_code)} ••••${account_no.slice(-SHOWN_DIGIT_COUNT)}`;
}

import type { Language } from '../core';
import type { Address } from './types';

/** Pads each word with spaces, so that `includes` matches whole words only: 목동 is not in 목동남로. */
function padWords(text: string): string {
  return ` ${text.toLowerCase().replace(/[\s,()]+/g, ' ')} `;
}

/** Writes the address on one line: from district to unit in Korean, and the reverse in English. */
export function formatAddress(
  { district, street, unit }: Pick<Address, 'district' | 'street' | 'unit'>,
  language: Language,
): string {
  const separator = language === 'ko' ? ' ' : ', ';
  const isMissingFromStreet = (part: string): boolean => !padWords(street).includes(padWords(part));
  const districtText = district.name[language].split(separator).filter(isMissingFromStreet).join(separator);
  const parts = [districtText, street, isMissingFromStreet(unit) ? unit : ''].filter(Boolean);
  return (language === 'ko' ? parts : parts.reverse()).join(separator);
}

import { parseKrwAmount } from '@bulbit/domain';

const GROUPED_DIGITS = /^(\d{1,3}(,\d{3})*)?$/;

/** Works on the text, so that deleting the first digit of 1,000 keeps its zeros. */
function groupDigits(text: string): string {
  return text.replaceAll(',', '').replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatAmountText(amountKrw: number): string {
  return groupDigits(String(amountKrw));
}

/** Finds the one span in which `next` differs from `previous`. */
function findEdit(previous: string, next: string): { index: number; removed: string; inserted: string } {
  const maxSharedLength = Math.min(previous.length, next.length);
  let index = 0;
  while (index < maxSharedLength && previous[index] === next[index]) index += 1;
  let suffixLength = 0;
  while (
    index + suffixLength < maxSharedLength &&
    previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return {
    index,
    removed: previous.slice(index, previous.length - suffixLength),
    inserted: next.slice(index, next.length - suffixLength),
  };
}

/**
 * Returns what an amount field shows after an edit. It regroups the digits when only digits were typed or
 * deleted. Any other text stays as entered, so that `35.5` gets an error and never becomes 355.
 */
export function applyAmountEdit(previous: string, next: string): string {
  const { index, removed, inserted } = findEdit(previous, next);
  if (!GROUPED_DIGITS.test(previous) || !/^\d*$/.test(inserted)) return next;
  // Regrouping would restore a deleted comma, so the digit before it is deleted instead.
  if (removed === ',' && inserted === '') return groupDigits(next.slice(0, index - 1) + next.slice(index));
  return groupDigits(previous === '0' && index === 1 && inserted !== '' ? inserted : next);
}

/** Rewrites a valid amount such as `3만5천` as `35,000`, and keeps any other text. */
export function normalizeAmountText(text: string): string {
  const amountKrw = parseKrwAmount(text);
  return amountKrw === null ? text : formatAmountText(amountKrw);
}

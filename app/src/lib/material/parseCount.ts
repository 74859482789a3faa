/** Parses a whole number as people type it, such as `1,200` or `30개`. Returns null for any other text. */
export function parseCount(text: string): number | null {
  const digits = /^(\d+|\d{1,3}(?:,\d{3})+)\s*[개곳건]?$/.exec(text.normalize('NFKC').trim())?.[1];
  return digits ? Number(digits.replaceAll(',', '')) : null;
}

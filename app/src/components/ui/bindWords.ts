const NO_BREAK_SPACE = '\u00A0';

const UNBREAKABLE_PHRASE = new RegExp(
  [
    /\d (?:[kcm]?m|k?W|V|[km]?A|K|MB|min|lm)\b/,
    /(?:\b(?:Sun|Mon|Tue|Wed|Thu|Fri|Sat) )?\d+ (?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)\b/,
    /\d월 \d+일(?: \(.\))?/,
    /\d동 \d+호/,
    /\([a-z]{1,4} [a-z]{1,5}\)/,
    / × \d/,
    / ·(?= )/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

/** Prevents a line break inside a measurement, a date, a unit number or a short parenthesis, and before × or ·. */
export function bindWords(text: string): string {
  return text.replace(UNBREAKABLE_PHRASE, (phrase) => phrase.replaceAll(' ', NO_BREAK_SPACE));
}

import type { Quote, QuoteAmounts } from './types';

/** The three cost columns of a quote, in display order. */
export const QUOTE_COST_FIELDS = ['travel_krw', 'material_krw', 'labor_krw'] as const;
export type QuoteCostField = (typeof QUOTE_COST_FIELDS)[number];

export function getQuoteLineTotal(line: QuoteAmounts): number {
  return line.travel_krw + line.material_krw + line.labor_krw;
}

/** Sums each cost column. */
export function getQuoteSubtotals(lines: readonly QuoteAmounts[]): QuoteAmounts {
  const sumColumn = (field: QuoteCostField): number => lines.reduce((sum, line) => sum + line[field], 0);
  return {
    travel_krw: sumColumn('travel_krw'),
    material_krw: sumColumn('material_krw'),
    labor_krw: sumColumn('labor_krw'),
  };
}

export function getQuoteTotal(lines: readonly QuoteAmounts[]): number {
  return getQuoteLineTotal(getQuoteSubtotals(lines));
}

/** Rounds down. Whole basis points keep a rate such as 8.2% free of floating-point error. */
export function getPlatformFee(totalKrw: number, feePercent: number): number {
  return Math.floor((totalKrw * Math.round(feePercent * 100)) / 10_000);
}

/** Returns what the professional receives. */
export function getQuoteNet(quote: Pick<Quote, 'total_krw' | 'fee_krw'>): number {
  return quote.total_krw - quote.fee_krw;
}

import {
  getQuoteLineTotal,
  getQuoteSubtotals,
  QUOTE_COST_FIELDS,
  type Quote,
  type QuoteAmounts,
  type QuoteCostField,
  type RequestTask,
} from '@bulbit/domain';
import { sortBy } from 'es-toolkit/array/sortBy';

export const QUOTE_SORT_ORDERS = ['price', 'rating', 'visit'] as const;
export type QuoteSortOrder = (typeof QUOTE_SORT_ORDERS)[number];

const SORT_KEYS: Record<QuoteSortOrder, ((quote: Quote) => number | string)[]> = {
  price: [],
  rating: [(quote) => -quote.pro.rating_avg, (quote) => -quote.pro.rating_count],
  visit: [(quote) => quote.earliest_visit],
};

/** The accepted quote comes first. Ties go to the lower total, then to the earlier quote. */
export function sortQuotes(quotes: Quote[], order: QuoteSortOrder): Quote[] {
  return sortBy(quotes, [
    (quote) => (quote.status === 'accepted' ? 0 : 1),
    ...SORT_KEYS[order],
    'total_krw',
    'created_at',
  ]);
}

/** Flags the lowest of `values`, ties included. When all are equal, none stands out and none is flagged. */
export function flagLowest<Value extends number | string>(values: Value[]): boolean[] {
  return values.map(
    (value) => values.every((other) => value <= other) && values.some((other) => value < other),
  );
}

const NO_AMOUNTS: QuoteAmounts = { travel_krw: 0, material_krw: 0, labor_krw: 0 };

export function getTaskAmounts(quote: Quote, task: RequestTask): QuoteAmounts {
  return quote.lines.find((line) => line.task_id === task.id) ?? NO_AMOUNTS;
}

export interface CostRow {
  /** Null in the rows that sum every task. */
  task: RequestTask | null;
  /** Null in the row that sums the three costs. */
  field: QuoteCostField | null;
  amountsKrw: number[];
}

/** Returns the sums over all tasks, then each task's own rows when there are several tasks. */
export function getCostRows(quotes: Quote[]): CostRow[] {
  const tasks = quotes[0]?.request.tasks ?? [];
  return [null, ...(tasks.length > 1 ? tasks : [])].flatMap((task) => {
    const amounts = quotes.map((quote) =>
      task ? getTaskAmounts(quote, task) : getQuoteSubtotals(quote.lines),
    );
    return [
      { task, field: null, amountsKrw: amounts.map(getQuoteLineTotal) },
      ...QUOTE_COST_FIELDS.map((field) => ({
        task,
        field,
        amountsKrw: amounts.map((costs) => costs[field]),
      })),
    ];
  });
}

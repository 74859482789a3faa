import {
  addDays,
  calendarDateSchema,
  getQuoteLineTotal,
  getSeoulDate,
  isQuoteDateAllowed,
  parseKrwAmount,
  QUOTE_COST_FIELDS,
  readKrwAmount,
  type CalendarDate,
  type Category,
  type EpochMs,
  type KrwAmountProblem,
  type NearbyRequest,
  type Quote,
  type QuoteAmounts,
  type RequestTask,
} from '@bulbit/domain';
import { z } from 'zod';

import { formatAmountText } from './amountText';

const amountTextsSchema = z.record(z.enum(QUOTE_COST_FIELDS), z.string());
export type AmountTexts = z.output<typeof amountTextsSchema>;

export const quoteDraftSchema = z.object({
  /** Set by the first attempt to send and cleared by an edit, so that only an identical retry reuses it. */
  quoteId: z.string().nullable(),
  /** The amounts as typed, by task id. */
  amounts: z.record(z.string(), amountTextsSchema),
  note: z.string(),
  earliestVisit: calendarDateSchema,
  validUntil: calendarDateSchema,
  /** The request's expiry, after which the draft is dropped. */
  expiresAt: z.number(),
});
export type QuoteDraft = z.output<typeof quoteDraftSchema>;

export const EMPTY_AMOUNT_TEXTS: AmountTexts = { travel_krw: '', material_krw: '', labor_krw: '' };

export function formatAmountTexts(amounts: QuoteAmounts): AmountTexts {
  return {
    travel_krw: formatAmountText(amounts.travel_krw),
    material_krw: formatAmountText(amounts.material_krw),
    labor_krw: formatAmountText(amounts.labor_krw),
  };
}

/** Counts an empty or invalid field as 0. `findAmountProblem` keeps an invalid one from being sent. */
export function parseAmountTexts(texts: AmountTexts): QuoteAmounts {
  return {
    travel_krw: parseKrwAmount(texts.travel_krw) ?? 0,
    material_krw: parseKrwAmount(texts.material_krw) ?? 0,
    labor_krw: parseKrwAmount(texts.labor_krw) ?? 0,
  };
}

export function findAmountProblem(text: string): Exclude<KrwAmountProblem, 'empty'> | null {
  const { problem } = readKrwAmount(text);
  return problem === 'empty' ? null : problem;
}

/** Starts from `previous` when there is one, without those of its dates that have passed. */
export function createQuoteDraft(
  request: Pick<NearbyRequest, 'preferred_dates' | 'expires_at'>,
  previous: Quote | null,
  now: EpochMs,
): QuoteDraft {
  const tomorrow = addDays(getSeoulDate(now), 1);
  const pickDate = (candidates: (CalendarDate | undefined)[]): CalendarDate =>
    candidates.find((date) => date !== undefined && isQuoteDateAllowed(date, now)) ?? tomorrow;
  return {
    quoteId: null,
    amounts: Object.fromEntries(previous?.lines.map((line) => [line.task_id, formatAmountTexts(line)]) ?? []),
    note: previous?.note ?? '',
    earliestVisit: pickDate([previous?.earliest_visit, ...[...request.preferred_dates].sort()]),
    validUntil: pickDate([previous?.valid_until, getSeoulDate(request.expires_at)]),
    expiresAt: request.expires_at,
  };
}

export interface LastPrices {
  task: RequestTask;
  amounts: QuoteAmounts;
}

/** Returns the first priced line of `category` in `quotes`, which are ordered newest first. */
export function findLastPrices(quotes: Quote[], category: Category): LastPrices | null {
  for (const quote of quotes) {
    const task = quote.request.tasks.find((candidate) => candidate.category === category);
    const amounts = quote.lines.find((line) => line.task_id === task?.id);
    if (task && amounts && getQuoteLineTotal(amounts) > 0) return { task, amounts };
  }
  return null;
}

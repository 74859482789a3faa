import {
  getPlatformFee,
  getQuoteTotal,
  getRequestSummary,
  getThreadId,
  HOUR_MS,
  isQuoteDateAllowed,
  isQuoteValid,
  isRequestListed,
  maskOptionalText,
  paths,
  Refusal,
  requestMachine,
  sendQuoteContract,
  type ParsedInput,
  type Quote,
  type QuoteLine,
  type WorkRequest,
} from '@bulbit/domain';

import { openThread } from '../chat/openThread';
import { defineCallable } from '../core/callable';
import { findOwnedDocument } from '../core/ownership';
import { consumeRateLimit } from '../core/rateLimit';
import { runTransaction, type Transaction } from '../core/transaction';
import { notifyUser } from '../notification/notifyUser';
import { findRefusalReasonWithBlock, getCoverage } from '../pro/coverage';
import { closeQuote } from './closeQuotes';
import { listActiveQuotes, refreshQuoteSummary } from './refreshQuoteSummary';

type Input = ParsedInput<typeof sendQuoteContract>;

/** Each replacement sends the customer a push. */
const REPLACEMENTS_PER_HOUR = 5;

/** Returns one line for each task, in the order of the tasks. */
function alignLines(lines: QuoteLine[], { tasks }: WorkRequest): QuoteLine[] {
  const aligned = tasks.flatMap((task) => lines.find((line) => line.task_id === task.id) ?? []);
  if (aligned.length !== tasks.length || lines.length !== tasks.length)
    throw new Refusal('quote_lines_mismatch');
  return aligned;
}

/** Keeps the professional at one active quote on the request. */
async function closePreviousQuote(transaction: Transaction, input: Input, proId: string): Promise<void> {
  const key = `replace_quote:${input.request_id}:${proId}`;
  await consumeRateLimit(transaction, { key, maxCount: REPLACEMENTS_PER_HOUR, windowMs: HOUR_MS });
  const previous = (await listActiveQuotes(transaction, input.request_id)).find(
    (quote) => quote.pro_id === proId,
  );
  if (!previous) return;
  if (!isQuoteValid(previous, transaction.now)) closeQuote(transaction, previous, 'expire', 'system');
  else if (previous.id === input.replaces_quote_id) closeQuote(transaction, previous, 'withdraw', 'pro');
  else throw new Refusal('quote_already_sent');
}

function takeQuoteSlot(transaction: Transaction, request: WorkRequest, quote: Quote): void {
  const changes = {
    status: requestMachine.getNextStatus(request.status, 'receive_quote', 'pro'),
    quoted_pro_ids: [...request.quoted_pro_ids, quote.pro_id],
    quote_count: request.quote_count + 1,
    lowest_quote_krw: Math.min(request.lowest_quote_krw ?? Infinity, quote.total_krw),
  };
  transaction.update(paths.request(request.id), { ...changes, is_listed: isRequestListed(changes) });
}

export const sendQuote = defineCallable(sendQuoteContract, (input, context) =>
  runTransaction(context, async (transaction) => {
    const { user, settings } = context;
    await transaction.prefetch([
      paths.quote(input.id),
      paths.pro(user.id),
      paths.serviceArea(user.id),
      paths.request(input.request_id),
      paths.thread(getThreadId(input.request_id, user.id)),
    ]);
    const existing = await findOwnedDocument(transaction, paths.quote(input.id), 'pro_id', user);
    if (existing) return existing;

    const coverage = await getCoverage(transaction, user.id);
    const request = await transaction.get(paths.request(input.request_id));
    await transaction.prefetch([
      paths.user(request.customer_id),
      paths.block(request.customer_id, user.id),
      paths.block(user.id, request.customer_id),
    ]);
    const refusalReason = await findRefusalReasonWithBlock(transaction, coverage, request, transaction.now);
    if (refusalReason) throw new Refusal(refusalReason);
    if (
      ![input.earliest_visit, input.valid_until].every((date) => isQuoteDateAllowed(date, transaction.now))
    ) {
      throw new Refusal('quote_date_out_of_range');
    }

    const lines = alignLines(input.lines, request);
    const totalKrw = getQuoteTotal(lines);
    const { business_name, license_type, rating_avg, rating_count } = coverage.profile;
    const quote: Quote = {
      id: input.id,
      request_id: request.id,
      customer_id: request.customer_id,
      pro_id: user.id,
      status: 'sent',
      lines,
      note: maskOptionalText(input.note),
      earliest_visit: input.earliest_visit,
      valid_until: input.valid_until,
      total_krw: totalKrw,
      fee_krw: getPlatformFee(totalKrw, settings.platformFeePercent),
      pro: { business_name, license_type, rating_avg, rating_count },
      request: getRequestSummary(request),
      created_at: transaction.now,
    };

    if (request.quoted_pro_ids.includes(user.id)) {
      await closePreviousQuote(transaction, input, user.id);
      await refreshQuoteSummary(transaction, request.id, quote);
    } else {
      takeQuoteSlot(transaction, request, quote);
    }
    transaction.set(paths.quote(quote.id), quote);
    await openThread(transaction, request, quote);
    notifyUser(transaction, {
      userId: request.customer_id,
      event: 'quote_received',
      refId: quote.id,
      subject: request,
    });
    return quote;
  }),
);

import {
  acceptQuoteContract,
  DURATIONS_MS,
  findAcceptanceRefusalReason,
  getAcceptanceTotal,
  getMissingContactFields,
  isAccountActive,
  isContactFieldRequired,
  isRequestListed,
  paths,
  quoteMachine,
  Refusal,
  requestMachine,
  type Acceptance,
  type ParsedInput,
  type WorkRequest,
} from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { getOwnedDocument } from '../core/ownership';
import { runTransaction, type Transaction } from '../core/transaction';
import { reserveStock } from '../material/stock';
import { notifyUser } from '../notification/notifyUser';
import { getPaymentWindowPath } from './paymentWindows';

async function assertProAvailable(transaction: Transaction, proId: string): Promise<void> {
  const [profile, user] = await Promise.all([
    transaction.find(paths.pro(proId)),
    transaction.find(paths.user(proId)),
  ]);
  if (profile?.status !== 'verified' || !isAccountActive(user))
    throw new Refusal('acceptance_pro_unavailable');
}

async function completeContact(
  transaction: Transaction,
  request: WorkRequest,
  input: ParsedInput<typeof acceptQuoteContract>,
): Promise<void> {
  const path = paths.requestContact(request.id);
  const stored = await transaction.get(path);
  const address = {
    ...stored.address,
    street: stored.address.street || (input.street ?? ''),
    unit: stored.address.unit || (input.unit ?? ''),
  };
  const phone = stored.phone ?? input.phone ?? null;

  const field = getMissingContactFields({ ...stored, address, phone }).find((missingField) =>
    isContactFieldRequired(missingField, request.space_type),
  );
  if (field) throw new Refusal('acceptance_contact_missing', { field });
  transaction.update(path, { address, phone });
}

export const acceptQuote = defineCallable(acceptQuoteContract, (input, context) =>
  runTransaction(context, async (transaction) => {
    const { now } = transaction;
    const quote = await getOwnedDocument(
      transaction,
      paths.quote(input.quote_id),
      'customer_id',
      context.user,
    );
    await transaction.prefetch([
      paths.request(quote.request_id),
      paths.requestContact(quote.request_id),
      paths.pro(quote.pro_id),
      paths.user(quote.pro_id),
    ]);
    const request = await transaction.get(paths.request(quote.request_id));

    const isRepeated = request.acceptance?.quote_id === quote.id;
    const materials =
      request.acceptance?.materials ??
      request.materials.filter((line) => !input.dropped_material_ids.includes(line.material_id));
    const refusalReason = isRepeated ? null : findAcceptanceRefusalReason(request, quote, now);
    if (refusalReason) throw new Refusal(refusalReason);
    if (getAcceptanceTotal(quote.total_krw, materials) !== input.amount_krw) {
      throw new Refusal('payment_amount_changed');
    }
    if (isRepeated) return null;

    if (!context.paymentGateway) throw new Refusal('payment_unavailable');
    await assertProAvailable(transaction, quote.pro_id);
    await completeContact(transaction, request, input);
    await reserveStock(transaction, materials);

    const acceptance: Acceptance = {
      quote_id: quote.id,
      pro_id: quote.pro_id,
      pro_name: quote.pro.business_name,
      quote_krw: quote.total_krw,
      materials,
      accepted_at: now,
      payment_due_at: now + DURATIONS_MS.paymentWindow,
    };
    const status = requestMachine.getNextStatus(request.status, 'accept_quote', 'customer');
    transaction.update(paths.request(request.id), {
      status,
      acceptance,
      is_listed: isRequestListed({ ...request, status }),
    });
    transaction.update(paths.quote(quote.id), {
      status: quoteMachine.getNextStatus(quote.status, 'accept', 'customer'),
    });
    transaction.set(getPaymentWindowPath(request.id), {
      id: request.id,
      customer_id: request.customer_id,
      pro_id: quote.pro_id,
      due_at: acceptance.payment_due_at,
    });
    notifyUser(transaction, {
      userId: quote.pro_id,
      event: 'quote_accepted',
      refId: quote.id,
      subject: request,
    });
    return null;
  }),
);

import { NOTIFICATION_EVENTS, paths, type DocumentPath, type PushReference, type Role } from '@bulbit/domain';

import type { RootParams } from '../../constants/routes';

export type Destination = {
  [Name in keyof RootParams]: { name: Name; params: RootParams[Name] };
}[keyof RootParams];

/** Resolves with null for a document that is missing, forbidden or unreachable. */
export type DocumentFinder = <T>(path: DocumentPath<T>) => Promise<T | null>;

function createJobDestination(jobId: string): Destination {
  return { name: 'JobDetail', params: { jobId } };
}

async function findRequestDestination(
  requestId: string,
  role: Role,
  find: DocumentFinder,
): Promise<Destination> {
  if (await find(paths.job(requestId))) return createJobDestination(requestId);
  return { name: role === 'pro' ? 'ProRequest' : 'RequestDetail', params: { requestId } };
}

async function findQuoteDestination(quoteId: string, role: Role, find: DocumentFinder): Promise<Destination> {
  const quote = await find(paths.quote(quoteId));
  if (role === 'pro') {
    const job = quote?.status === 'accepted' ? await find(paths.job(quote.request_id)) : null;
    return job ? createJobDestination(job.id) : { name: 'ProQuote', params: { quoteId } };
  }
  if (!quote || quote.status === 'sent') return { name: 'QuoteDetail', params: { quoteId } };
  return findRequestDestination(quote.request_id, role, find);
}

/** A notification can be older than its subject's status, so the screen follows the stored documents. */
export async function findDestination(
  { event, ref_id }: Pick<PushReference, 'event' | 'ref_id'>,
  role: Role,
  find: DocumentFinder,
): Promise<Destination> {
  switch (NOTIFICATION_EVENTS[event].target) {
    case 'request':
      return findRequestDestination(ref_id, role, find);
    case 'quote':
      return findQuoteDestination(ref_id, role, find);
    case 'job':
      return createJobDestination(ref_id);
    case 'order':
      return { name: 'OrderDetail', params: { orderId: ref_id } };
    case 'thread':
      return { name: 'Chat', params: { threadId: ref_id } };
    case 'pro':
      return { name: 'VerificationStatus', params: undefined };
  }
}

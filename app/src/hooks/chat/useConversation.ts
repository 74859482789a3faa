import {
  getChatClosure,
  getChatRequestStateContract,
  paths,
  type ChatClosure,
  type ChatParty,
  type ChatRequestState,
  type Job,
  type Quote,
  type Thread,
} from '@bulbit/domain';

import { getData, type Resource } from '../core/resource';
import { useCallableQuery } from '../core/useCallable';
import { useLiveDocument } from '../core/useLiveData';
import { useNow } from '../core/useNow';
import { useChatParty } from './useChatParty';

export interface Conversation {
  threadResource: Resource<Thread | null>;
  thread: Thread | null;
  /** Null for an operator. */
  party: ChatParty | null;
  quote: Quote | null;
  job: Job | null;
  closure: ChatClosure | null;
  /** True only when the thread is known to have no job. */
  isUnpaid: boolean;
}

function useRequestState(
  thread: Thread | null,
  party: ChatParty | null,
  quote: Quote | null,
): ChatRequestState | null {
  const request = useLiveDocument(thread && party === 'customer' ? paths.request(thread.request_id) : null);
  // A request closes its live quotes when it closes, so a professional with one needs no call.
  const hasClosedQuote = quote !== null && quote.status !== 'sent' && quote.status !== 'accepted';
  const state = useCallableQuery(
    getChatRequestStateContract,
    thread && party === 'pro' && hasClosedQuote ? { thread_id: thread.id } : null,
  );
  return getData(request) ?? getData(state) ?? null;
}

/** A document that is unavailable closes nothing, so the composer works offline. The server decides last. */
export function useConversation(threadId: string): Conversation {
  const party = useChatParty();
  const now = useNow();
  const threadResource = useLiveDocument(paths.thread(threadId));
  const thread = getData(threadResource) ?? null;
  const quote = getData(useLiveDocument(thread && paths.quote(thread.quote_id))) ?? null;
  const pro = getData(useLiveDocument(thread && paths.pro(thread.pro_id))) ?? null;
  const request = useRequestState(thread, party, quote);
  // The job of any other quote belongs to another thread.
  const job = getData(useLiveDocument(quote?.status === 'accepted' ? paths.job(quote.request_id) : null));

  return {
    threadResource,
    thread,
    party,
    quote,
    job: job ?? null,
    closure: thread && getChatClosure({ thread, request, quote, job: job ?? null, pro }, now),
    isUnpaid: quote !== null && job === null,
  };
}

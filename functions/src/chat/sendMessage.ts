import {
  getChatClosure,
  getOtherParty,
  maskContactDetails,
  MINUTE_MS,
  paths,
  Refusal,
  sendMessageContract,
  type ChatState,
  type ChatParty,
  type Thread,
} from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { findOwnedDocument } from '../core/ownership';
import { consumeRateLimit, getRateLimitPath } from '../core/rateLimit';
import { runTransaction, type Transaction } from '../core/transaction';
import { attachMedia } from '../media/attachMedia';
import { notifyUser } from '../notification/notifyUser';
import { appendMessage } from './appendMessage';
import { getOwnThread } from './getOwnThread';

/** Far above typing speed, so that a queue that was written offline still goes through. */
export const MESSAGES_PER_MINUTE = 300;

async function readChatState(transaction: Transaction, thread: Thread): Promise<ChatState> {
  const [request, quote, job, pro] = await Promise.all([
    transaction.find(paths.request(thread.request_id)),
    transaction.find(paths.quote(thread.quote_id)),
    transaction.find(paths.job(thread.request_id)),
    transaction.find(paths.pro(thread.pro_id)),
  ]);
  return { thread, request, quote, pro, job: job?.pro_id === thread.pro_id ? job : null };
}

/** The customer's street can be a building's name, which no pattern recognizes. */
async function maskBody(
  transaction: Transaction,
  thread: Thread,
  sender: ChatParty,
  body: string,
): Promise<string> {
  // Masking the street in a professional's message would confirm a guess of it.
  const contact =
    sender === 'customer' ? await transaction.find(paths.requestContact(thread.request_id)) : null;
  return maskContactDetails(body, contact ? [contact.address.street] : []);
}

export const sendMessage = defineCallable(sendMessageContract, (input, context) =>
  runTransaction(context, async (transaction) => {
    const { user } = context;
    const messagePath = paths.message(input.thread_id, input.message_id);
    const rateLimit = { key: `message:${user.id}`, maxCount: MESSAGES_PER_MINUTE, windowMs: MINUTE_MS };
    await transaction.prefetch([paths.thread(input.thread_id), messagePath, getRateLimitPath(rateLimit.key)]);
    const { thread, party } = await getOwnThread(transaction, input.thread_id, user);
    // A repeat succeeds even if the thread has closed since the first call.
    const existing = await findOwnedDocument(transaction, messagePath, 'sender_id', user);
    if (existing) return existing;

    const state = await readChatState(transaction, thread);
    const closure = getChatClosure(state, transaction.now);
    if (closure) throw new Refusal(closure);
    await consumeRateLimit(transaction, rateLimit);
    if (input.image_key) {
      await attachMedia(transaction, { keys: [input.image_key], ownerId: user.id, kind: 'chat' });
    }

    const body = state.job ? input.body : await maskBody(transaction, thread, party, input.body);
    const message = appendMessage(transaction, thread, {
      id: input.message_id,
      sender_id: user.id,
      body,
      image_key: input.image_key ?? null,
      is_masked: body !== input.body,
    });

    const recipient = getOtherParty(party);
    const unreadField = `${recipient}_unread_count` as const;
    transaction.update(paths.thread(thread.id), { [unreadField]: thread[unreadField] + 1 });
    notifyUser(transaction, {
      userId: thread[`${recipient}_id`],
      event: 'message_received',
      refId: thread.id,
      subject: thread.request,
    });
    return message;
  }),
);

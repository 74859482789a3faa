import { randomUUID } from 'node:crypto';

import {
  getThreadId,
  paths,
  SECOND_MS,
  sendMessageContract,
  type Message,
  type Quote,
  type User,
  type WorkRequest,
} from '@bulbit/domain';
import { chunk, range } from 'es-toolkit';

import type { Controls } from '../functions/controls';
import { createQuotedRequest } from './quote';

const WRITE_BATCH_SIZE = 500;

export interface SampleThread {
  customer: User;
  pro: User;
  request: WorkRequest;
  quote: Quote;
  threadId: string;
}

/** Opens a thread with a first quote. */
export async function createSampleThread(controls: Controls): Promise<SampleThread> {
  const { customer, pros, request, quotes } = await createQuotedRequest(controls);
  const [pro, quote] = [pros[0], quotes[0]];
  if (!pro || !quote) throw new Error('createQuotedRequest returned no quote');
  return { customer, pro, request, quote, threadId: getThreadId(request.id, pro.id) };
}

export function sendSampleMessage(
  controls: Controls,
  sender: Pick<User, 'id'>,
  threadId: string,
  body: string,
): Promise<Message> {
  return controls.call(sender, sendMessageContract, { thread_id: threadId, message_id: randomUUID(), body });
}

/** Fills an empty thread with read messages, `Message 1` to `Message <messageCount>`, by direct writes. */
export async function writeMessageHistory(
  controls: Controls,
  { threadId, customer, pro }: SampleThread,
  messageCount: number,
): Promise<void> {
  const now = await controls.getTime();
  const messages = range(1, messageCount + 1).map((sequence): Message => ({
    id: `history-${sequence}`,
    thread_id: threadId,
    sequence,
    sender_id: sequence % 2 === 0 ? pro.id : customer.id,
    body: `Message ${sequence}`,
    image_key: null,
    job_event: null,
    is_masked: false,
    is_hidden: false,
    sent_at: now - (messageCount - sequence) * SECOND_MS,
    read_at: now,
  }));
  for (const batch of chunk(messages, WRITE_BATCH_SIZE)) {
    await controls.write(
      Object.fromEntries(batch.map((message) => [paths.message(threadId, message.id), message])),
    );
  }
  await controls.write({ [paths.thread(threadId)]: { last_sequence: messageCount } });
}

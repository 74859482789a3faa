import { randomUUID } from 'node:crypto';

import { sendMessageContract, type Message, type User } from '@bulbit/domain';

import type { Controls } from '../functions/controls';

export function sendSampleMessage(
  controls: Controls,
  sender: User,
  threadId: string,
  body: string,
): Promise<Message> {
  return controls.call(sender, sendMessageContract, { thread_id: threadId, message_id: randomUUID(), body });
}

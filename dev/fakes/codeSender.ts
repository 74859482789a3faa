import type { CodeMessage, CodeSender } from '../../functions/src/auth/codeSender';

export interface FakeCodeSender extends CodeSender {
  messages: CodeMessage[];
}

export function createFakeCodeSender(onSend: (message: CodeMessage) => void): FakeCodeSender {
  const messages: CodeMessage[] = [];
  return {
    messages,
    async send(message) {
      messages.push(message);
      onSend(message);
    },
  };
}

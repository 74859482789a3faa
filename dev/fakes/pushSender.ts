import type { PushReference } from '@bulbit/domain';

import type { PushSender } from '../../functions/src/notification/pushSender';

export interface RecordedPush {
  token: string;
  title: string;
  reference: PushReference;
}

export interface FakePushSender extends PushSender {
  pushes: RecordedPush[];
  isFailing: boolean;
  invalidTokens: Set<string>;
}

export function createFakePushSender(): FakePushSender {
  const sender: FakePushSender = {
    pushes: [],
    isFailing: false,
    invalidTokens: new Set(),
    async send(token, title, reference) {
      if (sender.isFailing) throw new Error(`The fake push sender refused the push with id=${reference.id}`);
      if (sender.invalidTokens.has(token)) return 'invalid_token';
      sender.pushes.push({ token, title, reference });
      return 'sent';
    },
  };
  return sender;
}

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
}

export function createFakePushSender(): FakePushSender {
  const sender: FakePushSender = {
    pushes: [],
    isFailing: false,
    async send(token, title, reference) {
      if (sender.isFailing) throw new Error(`The fake push sender refused the push with id=${reference.id}`);
      sender.pushes.push({ token, title, reference });
    },
  };
  return sender;
}

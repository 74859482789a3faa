import type { PushReference } from '@bulbit/domain';

/** The server side of `PushService`. */
export interface PushSender {
  send(token: string, title: string, reference: PushReference): Promise<void>;
}

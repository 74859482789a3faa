import type { PushReference } from '@bulbit/domain';

/** The server side of `PushService`. `tests/contracts/pushSender.ts` defines what an adapter must do. */
export interface PushSender {
  /** Shows `title` on the device of `token`, with `reference` as the push's data. Rejects on a failure. */
  send(token: string, title: string, reference: PushReference): Promise<void>;
}

import type { PushReference } from '@bulbit/domain';

/** The server side of `PushService`. `tests/contracts/pushSender.ts` defines what an adapter must do. */
export interface PushSender {
  /**
   * Shows `title` on the device of `token`, with `reference` as the push's data. Resolves to `invalid_token`
   * when the vendor reports that `token` will never work again, and rejects on any other failure.
   */
  send(token: string, title: string, reference: PushReference): Promise<'sent' | 'invalid_token'>;
}

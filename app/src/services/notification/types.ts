import type { PushReference } from '@bulbit/domain';

import type { Unsubscribe } from '../core/backend';

/** `denied` can be changed only in the system's settings. */
export type PushPermission = 'granted' | 'requestable' | 'denied';

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;

  /** Returns this device's token, for the user's `push_token`. It never asks for the permission. */
  register(): Promise<string>;
  /** Invalidates the token and removes the pushes that are on display. */
  unregister(): Promise<void>;
  onTokenChange(listener: (token: string) => void): Unsubscribe;

  /** `handler` gets each push that arrives in the foreground, and returns whether to show its banner. */
  onReceive(handler: (reference: PushReference) => boolean): Unsubscribe;
  /** `handler` gets each tapped push once, including the one that launched the app. */
  onOpen(handler: (reference: PushReference) => void): Unsubscribe;
}

import type { EpochMs } from '@bulbit/domain';
import type { Auth } from 'firebase-admin/auth';

import type { CodeSender } from '../auth/codeSender';
import type { PushSender } from '../notification/pushSender';
import type { PaymentGateway } from '../payment/gateway';
import type { Database } from './database';

export interface Clock {
  getTime(): EpochMs;
}

export interface Settings {
  /** The HMAC key of one-time codes, rate-limit keys and retained suspensions. */
  codeSecret: string;
  /** The HMAC key of signed media URLs. */
  mediaSecret: string;
  /** The URL under which the HTTP functions are reachable, without a trailing slash. */
  functionsUrl: string;
  platformFeePercent: number;
}

/** Everything that differs between production and development. */
export interface Dependencies {
  database: Database;
  auth: Auth;
  clock: Clock;
  settings: Settings;
  codeSender: CodeSender;
  /** Without one, payments are refused with `payment_unavailable`. */
  paymentGateway: PaymentGateway | null;
  /** Without one, notifications appear in the app only. */
  pushSender: PushSender | null;
}

import type { PaymentTarget } from '@bulbit/domain';

export type PaymentParams = {
  Payment: { target: PaymentTarget };
  FailedRefunds: undefined;
};

import type { ReasonCode } from '../reasonCodes';

/** Values that the app interpolates into the translated reason. */
export type RefusalDetails = Record<string, string | number>;

/** A refused action. The app translates `reason`; the message is for logs. */
export class Refusal extends Error {
  constructor(
    readonly reason: ReasonCode,
    readonly details: RefusalDetails = {},
  ) {
    super(`Refused with reason=${reason} details=${JSON.stringify(details)}`);
    this.name = 'Refusal';
  }
}

export function getReasonCode(error: unknown): ReasonCode {
  return error instanceof Refusal ? error.reason : 'internal';
}

/** Tells whether the same call can succeed later. Every other failure is final. */
export function isRetryable(error: unknown): boolean {
  return ['unreachable', 'internal'].includes(getReasonCode(error));
}

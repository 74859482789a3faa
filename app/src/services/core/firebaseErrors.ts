import { Refusal, type ReasonCode } from '@bulbit/domain';

const REASONS_BY_CODE: Record<string, ReasonCode> = {
  'permission-denied': 'forbidden',
  unauthenticated: 'unauthenticated',
  unavailable: 'unreachable',
  'auth/network-request-failed': 'unreachable',
  'functions/unauthenticated': 'unauthenticated',
  'functions/deadline-exceeded': 'unreachable',
  'functions/unavailable': 'unreachable',
  // The Functions SDK reports a network failure with this code.
  'functions/internal': 'unreachable',
};

interface FirebaseFailure {
  code?: string;
  details?: Partial<Pick<Refusal, 'reason' | 'details'>>;
}

export function convertToRefusal(error: unknown): Refusal {
  const { code = '', details } = error as FirebaseFailure;
  const refusal = new Refusal(details?.reason ?? REASONS_BY_CODE[code] ?? 'internal', details?.details);
  refusal.cause = error;
  return refusal;
}

export function throwRefusal(error: unknown): never {
  throw convertToRefusal(error);
}

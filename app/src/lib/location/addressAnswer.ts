import type { Address } from '@bulbit/domain';

/** `typed` is text that is not resolved yet, such as an address entered offline. */
export type AddressAnswer = { kind: 'resolved'; address: Address } | { kind: 'typed'; text: string };

import type { Address } from '@bulbit/domain';

// PENDING: its owner replaces this body.
/** Returns the function that adds an address to the saved ones, or marks an equal one as last used. */
export function useSaveAddress(): (address: Address) => void {
  return () => {};
}

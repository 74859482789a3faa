import type { SavedAddress } from '@bulbit/domain';

export type LocationParams = {
  SavedAddresses: undefined;
  /** Without `address`, the screen adds one. */
  EditAddress: { address: SavedAddress } | undefined;
};

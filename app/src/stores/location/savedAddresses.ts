import { addressSchema, type SavedAddress } from '@bulbit/domain';
import { z } from 'zod';

import { createUserStore } from '../persistence';

/** A copy of the most recently used addresses, so that the wizard offers them at once and offline. */
export const useSavedAddressesStore = createUserStore<{ addresses: SavedAddress[] }>({
  name: 'savedAddresses',
  version: 1,
  schema: z.object({
    addresses: z.array(addressSchema.safeExtend({ id: z.string(), used_at: z.number() })),
  }),
  initialState: { addresses: [] },
});

import { addressSchema } from '@bulbit/domain';
import { z } from 'zod';

import { createUserStore } from '../persistence';

/** What the checkout form last held. A null text field shows the profile's value. */
export const useCheckoutDraftStore = createUserStore({
  name: 'checkout',
  version: 1,
  schema: z.object({
    name: z.string().nullable(),
    phone: z.string().nullable(),
    address: addressSchema.nullable().catch(null),
  }),
  initialState: { name: null, phone: null, address: null },
});

import { z } from 'zod';

import { draftAddressSchema } from '../../lib/location/addressAnswer';
import { createUserStore } from '../persistence';

/** What the checkout form last held. A null text field shows the profile's value. */
export const useCheckoutDraftStore = createUserStore({
  name: 'checkout',
  version: 1,
  schema: z.object({
    name: z.string().nullable(),
    phone: z.string().nullable(),
    address: draftAddressSchema.nullable(),
  }),
  initialState: { name: null, phone: null, address: null },
});

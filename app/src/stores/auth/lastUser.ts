import { z } from 'zod';

import { createDeviceStore } from '../persistence';

/** The user whose data is on this device, until that data is deleted. */
export const useLastUserStore = createDeviceStore<{ userId: string | null }>({
  name: 'lastUser',
  version: 1,
  schema: z.object({ userId: z.string().nullable() }),
  initialState: { userId: null },
});

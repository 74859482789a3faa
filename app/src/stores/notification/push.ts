import { z } from 'zod';

import { createDeviceStore, createUserStore } from '../persistence';

/** The token that the server may hold for this device. It outlasts sign-out until the server has revoked it. */
export const usePushRegistrationStore = createDeviceStore({
  name: 'push-registration',
  version: 1,
  schema: z.object({ registration: z.object({ user_id: z.string(), token: z.string() }).nullable() }),
  initialState: { registration: null },
});

/** The reasons for which the user has closed the card that asks for the push permission. */
export const usePushPromptStore = createUserStore({
  name: 'push-prompts',
  version: 1,
  schema: z.object({ dismissedReasons: z.array(z.string()) }),
  initialState: { dismissedReasons: [] },
});

import { ROLES, type User } from '@bulbit/domain';
import { z } from 'zod';

import { createUserStore } from './persistence';

const profileKeysSchema = z.object({ id: z.string(), role: z.enum(ROLES), display_name: z.string() });

/** The last profile from the server, with which the app opens at once and offline. */
export const useSessionStore = createUserStore<{ user: User | null }>({
  name: 'session',
  version: 1,
  schema: z.object({
    user: z.custom<User>((value) => profileKeysSchema.safeParse(value).success).nullable(),
  }),
  initialState: { user: null },
});

import { LANGUAGES } from '@bulbit/domain';
import { z } from 'zod';

import { createDeviceStore } from './persistence';

const preferencesSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  theme: z.enum(['system', 'light', 'dark']),
  textSize: z.enum(['normal', 'large', 'largest']),
});

export type Preferences = z.infer<typeof preferencesSchema>;

/** Belongs to the device, so it applies before sign-in and outlasts sign-out. */
export const usePreferencesStore = createDeviceStore({
  name: 'preferences',
  version: 1,
  schema: preferencesSchema,
  initialState: { language: 'system', theme: 'system', textSize: 'normal' },
});

import { z } from 'zod';

import { applicationDraftSchema } from '../../lib/pro/applicationDraft';
import { createUserStore } from '../persistence';

export const useApplicationDraftStore = createUserStore({
  name: 'pro-application',
  version: 1,
  schema: z.object({ draft: applicationDraftSchema.nullable() }),
  initialState: { draft: null },
});

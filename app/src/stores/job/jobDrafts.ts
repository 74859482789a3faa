import { PROBLEM_CATEGORIES } from '@bulbit/domain';
import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod';

import { createUserStore } from '../persistence';

const draftSchema = z
  .object({
    afterPhotoIds: z.array(z.string()),
    problem: z.object({ category: z.enum(PROBLEM_CATEGORIES).optional(), text: z.string() }),
    problemPhotoIds: z.array(z.string()),
    review: z.object({ stars: z.int(), text: z.string() }),
  })
  .partial();

/** What a user has entered for a job and not sent yet. */
export type JobDraft = z.infer<typeof draftSchema>;

export const useJobDraftStore = createUserStore({
  name: 'job-drafts',
  version: 1,
  schema: z.object({ draftsByJobId: z.record(z.string(), draftSchema) }),
  initialState: { draftsByJobId: {} },
});

export function getJobDraft(jobId: string): JobDraft {
  return useJobDraftStore.getState().draftsByJobId[jobId] ?? {};
}

export function updateJobDraft(jobId: string, changes: JobDraft): void {
  useJobDraftStore.setState(({ draftsByJobId }) => ({
    draftsByJobId: { ...draftsByJobId, [jobId]: { ...draftsByJobId[jobId], ...changes } },
  }));
}

export function deleteJobDraft(jobId: string): void {
  useJobDraftStore.setState(({ draftsByJobId }) => ({ draftsByJobId: omit(draftsByJobId, [jobId]) }));
}

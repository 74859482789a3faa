import { randomUUID } from 'node:crypto';

import { submitReviewContract, type ContractInput, type Job } from '@bulbit/domain';

import type { Controls } from '../functions/controls';

/** Reviews a completed job as its customer, by default with 5 stars. */
export async function submitSampleReview(
  controls: Controls,
  job: Pick<Job, 'id' | 'customer_id'>,
  overrides: Partial<ContractInput<typeof submitReviewContract>> = {},
): Promise<void> {
  await controls.call({ id: job.customer_id }, submitReviewContract, {
    submission_id: randomUUID(),
    job_id: job.id,
    stars: 5,
    text: '약속한 시간에 오셔서 깔끔하게 해 주셨어요.',
    ...overrides,
  });
}

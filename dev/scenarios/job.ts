import {
  addDays,
  approveJobContract,
  cancelJobContract,
  finishJobContract,
  getSeoulDate,
  getSeoulInstant,
  paths,
  reportProblemContract,
  setVisitTimeContract,
  startJobContract,
  type Job,
  type JobStatus,
  type User,
} from '@bulbit/domain';

import type { Controls } from '../functions/controls';
import { createPaidJob } from './payment';

interface JobParties {
  customer: Pick<User, 'id'>;
  pro: Pick<User, 'id'>;
  job: Pick<Job, 'id'>;
}

/**
 * Takes a job to `status` through the real handlers. `scheduled` sets a visit for tomorrow at 10:00,
 * `disputed` reports the finished work, and `refunded` is the customer's cancellation.
 */
export async function advanceJob(
  controls: Controls,
  { customer, pro, job }: JobParties,
  status: JobStatus,
): Promise<Job> {
  const input = { job_id: job.id };
  const tomorrow = addDays(getSeoulDate(await controls.getTime()), 1);

  const setVisit = (): Promise<null> =>
    controls.call(pro, setVisitTimeContract, { ...input, visit_at: getSeoulInstant(tomorrow, '10:00') });
  const startJob = (): Promise<null> => controls.call(pro, startJobContract, input);
  const finishJob = (): Promise<null> => controls.call(pro, finishJobContract, { ...input, photo_keys: [] });
  const approveJob = (): Promise<null> => controls.call(customer, approveJobContract, input);
  const reportProblem = (): Promise<null> =>
    controls.call(customer, reportProblemContract, {
      ...input,
      category: 'defect',
      text: '새로 단 거실 등이 계속 깜빡여요. 스위치를 껐다 켜도 그대로예요.',
      photo_keys: [],
    });
  const cancelJob = (): Promise<null> =>
    controls.call(customer, cancelJobContract, { ...input, reason: '이사 날짜가 바뀌었어요.' });

  const steps: Record<JobStatus, (() => Promise<null>)[]> = {
    scheduled: [setVisit],
    in_progress: [startJob],
    finished: [startJob, finishJob],
    completed: [startJob, finishJob, approveJob],
    disputed: [startJob, finishJob, reportProblem],
    refunded: [cancelJob],
  };
  for (const runStep of steps[status]) await runStep();
  return controls.get(paths.job(job.id));
}

/** Creates a paid job and takes it to `status`. A `scheduled` one has no visit time yet. */
export async function createJobInStatus(
  controls: Controls,
  status: JobStatus,
  options?: Parameters<typeof createPaidJob>[1],
): ReturnType<typeof createPaidJob> {
  const parties = await createPaidJob(controls, options);
  return status === 'scheduled' ? parties : { ...parties, job: await advanceJob(controls, parties, status) };
}

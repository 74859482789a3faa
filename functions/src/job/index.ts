import type { Area } from '../core/area';
import { approveJob, cancelJob, finishJob, reportProblem, setVisitTime, startJob } from './partyCallables';
import { resolveDispute } from './resolveDispute';
import { approveFinishedJobs, sendApprovalReminders } from './sweeps';

export const jobArea: Area = {
  callables: [setVisitTime, startJob, finishJob, approveJob, reportProblem, cancelJob, resolveDispute],
  sweeps: [approveFinishedJobs, sendApprovalReminders],
};

export type JobParams = {
  JobDetail: { jobId: string };
  VisitTime: { jobId: string };
  FinishJob: { jobId: string };
  ReportProblem: { jobId: string };
  DisputeDetail: { jobId: string };
};

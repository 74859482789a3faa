export type JobParams = {
  JobDetail: { jobId: string };
};

export type ReviewParams = {
  ProProfile: { proId: string };
  Review: { jobId: string };
};

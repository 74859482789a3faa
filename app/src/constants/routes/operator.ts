export type OperatorParams = {
  Reports: undefined;
  ReportDetail: { reportId: string };
  BlockedUsers: undefined;
};

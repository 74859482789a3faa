export type OperatorParams = {
  Reports: undefined;
  BlockedUsers: undefined;
};

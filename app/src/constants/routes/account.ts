export type AccountParams = {
  RestrictedAccount: undefined;
  DeleteAccount: undefined;
  Help: undefined;
  Business: undefined;
  Policy: { document: 'terms' | 'privacy' };
  Licenses: undefined;
  ActionLog: undefined;
  DelayedDeletions: undefined;
};

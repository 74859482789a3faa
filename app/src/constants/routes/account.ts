export type AccountParams = {
  RestrictedAccount: undefined;
};

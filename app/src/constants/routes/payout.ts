export type PayoutParams = {
  BankAccount: undefined;
  OperatorPayouts: undefined;
};

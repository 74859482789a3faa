export const payout = {
  errors: {},
};

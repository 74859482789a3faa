import type { payout as korean } from '../ko/payout';

export const payout: typeof korean = {
  errors: {},
};

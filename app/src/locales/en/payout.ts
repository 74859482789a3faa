import type { payout as korean } from '../ko/payout';

export const payout: typeof korean = {
  errors: { bank_account_missing: 'This electrician has not entered a bank account yet.' },
};

import type { payment as korean } from '../ko/payment';

export const payment: typeof korean = {
  errors: {},
};

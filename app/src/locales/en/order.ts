import type { order as korean } from '../ko/order';

export const order: typeof korean = {
  errors: {},
};

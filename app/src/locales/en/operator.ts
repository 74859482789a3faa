import type { operator as korean } from '../ko/operator';

export const operator: typeof korean = {
  errors: {},
};

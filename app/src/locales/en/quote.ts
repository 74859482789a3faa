import type { quote as korean } from '../ko/quote';

export const quote: typeof korean = {
  errors: {},
};

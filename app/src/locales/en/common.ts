import type { common as korean } from '../ko/common';

export const common: typeof korean = {
  errors: {},
};

import type { pro as korean } from '../ko/pro';

export const pro: typeof korean = {
  errors: {},
};

import type { auth as korean } from '../ko/auth';

export const auth: typeof korean = {
  errors: {},
};

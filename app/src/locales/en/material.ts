import type { material as korean } from '../ko/material';

export const material: typeof korean = {
  errors: {},
};

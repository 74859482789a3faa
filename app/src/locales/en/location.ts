import type { location as korean } from '../ko/location';

export const location: typeof korean = {
  errors: {},
};

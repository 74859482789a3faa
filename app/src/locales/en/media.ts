import type { media as korean } from '../ko/media';

export const media: typeof korean = {
  errors: {},
};

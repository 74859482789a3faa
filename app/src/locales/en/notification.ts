import type { notification as korean } from '../ko/notification';

export const notification: typeof korean = {
  errors: {},
};

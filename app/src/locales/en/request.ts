import type { request as korean } from '../ko/request';

export const request: typeof korean = {
  errors: {},
};

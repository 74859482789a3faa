import type { job as korean } from '../ko/job';

export const job: typeof korean = {
  errors: {},
};

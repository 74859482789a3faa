import type { job as korean } from '../ko/job';

export const job: typeof korean = {
  errors: {
    invalid_visit_time: 'Choose a time later than now, within the next six months.',
    report_window_closed: 'The job was approved automatically. Please contact support.',
  },
};

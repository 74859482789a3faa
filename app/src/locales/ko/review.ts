export const review = {
  errors: {
    already_reviewed: '이미 후기를 남겼어요',
    job_not_completed: '작업이 완료된 뒤에 후기를 남길 수 있어요.',
  },
};

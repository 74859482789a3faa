export const job = {
  errors: {
    invalid_visit_time: '지금 이후, 6개월 안의 시간을 골라 주세요.',
    report_window_closed: '이미 자동으로 승인됐어요. 고객센터로 문의해 주세요.',
  },
};

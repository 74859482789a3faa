export const request = {
  errors: {
    too_many_open_requests:
      '견적을 받는 요청은 {{max_count}}개까지 둘 수 있어요. 필요 없는 요청을 먼저 취소해 주세요.',
    daily_request_limit: '오늘 보낼 수 있는 요청을 모두 보냈어요. 내일 다시 보내 주세요.',
    preferred_date_out_of_range: '날짜는 오늘부터 {{day_count}}일 안에서 골라 주세요.',
    request_district_unknown: '동네를 찾지 못했어요. 주소를 다시 골라 주세요.',
    material_outside_tasks: '고른 작업에 맞지 않는 자재가 있어요. 자재를 다시 확인해 주세요.',
  },
};

import { proQuoting } from './proQuoting';
import { proVerification } from './proVerification';

export const pro = {
  ...proVerification,
  ...proQuoting,
  errors: {
    pro_not_verified: '기사님 인증이 끝나야 요청을 보고 견적을 보낼 수 있어요.',
    request_not_matching: '활동 지역이나 작업 분야에 맞지 않는 요청이에요.',
    application_changed: '신청서가 방금 바뀌었어요. 새 내용을 확인한 뒤 다시 결정해 주세요.',
    request_not_quotable: '지금은 견적을 받지 않는 요청이에요.',
    quote_cap_reached: '이 요청은 견적 10개가 모두 찼어요.',
    quote_already_sent: '이 요청에는 이미 견적을 보냈어요. 보낸 견적에서 고쳐 보낼 수 있어요.',
    quote_lines_mismatch: '모든 작업에 금액을 한 줄씩 적어 주세요.',
    quote_date_out_of_range: '방문일과 유효 기간은 오늘부터 60일 안에서 골라 주세요.',
  },
};

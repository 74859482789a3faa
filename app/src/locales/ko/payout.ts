export const payout = {
  errors: { bank_account_missing: '기사님이 아직 정산 계좌를 등록하지 않았어요.' },
};

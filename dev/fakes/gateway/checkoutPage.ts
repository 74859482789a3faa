import { escape } from 'es-toolkit';

import type { Charge, CheckoutOutcome } from './charges';

const STYLES = `
  @font-face { font-family: Pretendard; src: url('?font'); font-weight: 400 800; font-display: swap; }
  * { box-sizing: border-box; }
  body { margin: 0; background: #f2f4f7; color: #17202e; font: 16px/1.5 Pretendard, system-ui, sans-serif;
    word-break: keep-all; overflow-wrap: anywhere; }
  main { max-width: 460px; margin: 0 auto; padding: 24px 20px 40px; display: grid; gap: 16px; }
  header { display: flex; align-items: center; justify-content: space-between; font-weight: 800; font-size: 18px; }
  header span { padding: 4px 10px; border-radius: 8px; background: #dfe8fd; color: #1740a8; font-size: 13px; }
  section, details { padding: 20px; border-radius: 18px; background: #fff; }
  h1 { margin: 0; font-size: 17px; font-weight: 600; }
  p { margin: 0; color: #4b5565; font-size: 14px; }
  .amount { margin-top: 4px; color: #17202e; font-size: 34px; font-weight: 800; letter-spacing: -1px; }
  .card { display: grid; gap: 28px; background: linear-gradient(135deg, #1740a8, #17202e); color: #fff; }
  .card p { color: #fff; font-size: 18px; letter-spacing: 2px; }
  form { display: grid; gap: 10px; }
  button, a { display: block; width: 100%; min-height: 52px; padding: 14px; border: 0; border-radius: 14px;
    background: #e3e7ee; color: inherit; font: inherit; font-weight: 600; text-align: center;
    text-decoration: none; cursor: pointer; }
  button:active, a:active { opacity: 0.8; }
  .primary { background: #1d4ed8; color: #fff; }
  details { padding: 6px 20px; }
  summary { padding: 12px 0; font-weight: 600; cursor: pointer; }
  details button { margin-bottom: 12px; text-align: left; font-weight: 400; }
`;

const FAULT_LABELS: Record<Exclude<CheckoutOutcome, 'success' | 'cancel'>, string> = {
  decline: '잔액 부족으로 거절',
  timeout_without_capture: '응답 지연 뒤 결제 실패',
  timeout_with_capture: '응답 지연 뒤 결제 성공',
  late_capture: '결제 시간이 지난 뒤 승인',
  wrong_amount: '다른 금액으로 승인',
  refund_failure: '결제는 성공, 환불은 두 번 실패',
};

function renderPage(content: string): string {
  return `<!doctype html>
<html lang="ko">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>테스트페이</title>
<style>${STYLES}</style>
</head>
<body><main><header>테스트페이 <span>테스트 결제</span></header>${content}</main></body>
</html>`;
}

export function renderCheckoutPage({ title, amountKrw }: Pick<Charge, 'title' | 'amountKrw'>): string {
  const amount = `${amountKrw.toLocaleString('ko-KR')}원`;
  const faultButtons = Object.entries(FAULT_LABELS).map(
    ([outcome, label]) => `<button name="outcome" value="${outcome}">${label}</button>`,
  );
  return renderPage(`
<section><h1>${escape(title)}</h1><p class="amount">${amount}</p><p>실제로 청구되지 않아요.</p></section>
<section class="card"><strong>테스트 카드 · 일시불</strong><p>•••• •••• •••• 0000</p></section>
<form method="post">
  <button class="primary" name="outcome" value="success">${amount} 결제하기</button>
  <button name="outcome" value="cancel">결제 취소</button>
  <details><summary>다른 결과 시험하기</summary>${faultButtons.join('')}</details>
</form>`);
}

/** The preview opens the checkout as a popup, which has no URL scheme to return to and closes instead. */
export function renderReturnPage({ returnUrl }: Pick<Charge, 'returnUrl'>): string {
  return renderPage(`
<section><h1>앱에서 결과를 확인해 주세요</h1><p>앱이 열리지 않으면 이 창을 닫아도 돼요.</p></section>
<a class="primary" href="${escape(returnUrl)}">앱으로 돌아가기</a>
<script>window.opener ? window.close() : location.replace(document.querySelector('a').href);</script>`);
}

export function renderMissingPage(): string {
  return renderPage(
    '<section><h1>결제 정보를 찾을 수 없어요</h1><p>이 창을 닫고 앱에서 다시 시도해 주세요.</p></section>',
  );
}

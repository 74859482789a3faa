import type { payment as korean } from '../ko/payment';

export const payment: typeof korean = {
  title: 'Payment',
  amountDue: 'Total to pay · VAT included',
  timeLeft: 'Time left to pay',
  breakdown: {
    quote: 'Quote from {{name}}',
    materials: 'Materials with shipping',
    total: 'Total',
  },
  escrow: 'The electrician is paid only after the work is approved. You can cancel until the work starts.',
  window: {
    request: "If you don't pay in time, the acceptance is undone.",
    order:
      "If you don't pay in time, the order is canceled. You can cancel for a full refund until it ships.",
  },
  pay: { ready: 'Pay', unfinished: 'Continue', failed: 'Retry' },
  checkAgain: 'Check again',
  offline: 'Connect to the internet to pay.',
  unfinished: {
    title: "The payment isn't finished",
    body: "Open the checkout again to continue. You won't be charged twice.",
  },
  checking: {
    title: 'Your payment is being checked',
    body: "The payment provider is slow to answer. There's no need to pay again. We keep checking if you leave this screen.",
  },
  failed: {
    title: "The payment didn't go through",
    insufficient_funds: 'It was declined for insufficient funds. Try another card.',
    card_rejected: 'Your card issuer declined it. Try another card.',
    cancelled: 'You canceled the payment. Nothing was charged.',
    timed_out: "The payment provider didn't process it in time. Nothing was charged.",
    amount_mismatch: 'A different amount was charged, so all of it goes back to you.',
    late_capture: 'It was charged after the time ran out, so all of it goes back to you.',
    abandoned: 'We received no result. If you were charged, you are refunded automatically.',
  },
  undo: {
    action: 'Undo acceptance',
    confirm: 'Yes, undo it',
    title: 'Undo the acceptance?',
    description:
      'You can choose a quote again. If your payment has already gone through, the job stays booked.',
    done: 'Acceptance undone',
  },
  closed: {
    request: { title: 'The acceptance was undone', action: 'View request' },
    order: { title: 'The order was canceled', action: 'View order' },
    body: 'It was canceled or not paid within 30 minutes. Any late charge is refunded automatically.',
  },
  paid: {
    title: 'Payment complete',
    request: 'The electrician will set a visit time.',
    order: "We'll tell you when it ships.",
  },
  refund: {
    pending: { title: 'Refunding {{amount}}', body: "It's on its way back to your payment method." },
    failed: {
      title: 'Your {{amount}} refund is delayed',
      body: "We keep trying until it goes through. You don't need to do anything.",
    },
    done: { title: '{{amount}} refunded', body: 'It can take 3 to 5 business days to show on your card.' },
  },
  failedRefunds: {
    title: 'Failed refunds',
    retryNote: 'Each refund is retried automatically until it succeeds, and is never paid twice.',
    empty: {
      title: 'No failed refunds',
      body: "Refunds that the provider couldn't make appear here.",
    },
    failureCount_one: 'Failed once',
    failureCount_other: 'Failed {{count}} times',
    requestedAt: 'Requested',
    nextAttempt: 'Next automatic attempt',
    reference: 'Provider order reference',
    copyReference: 'Copy the reference',
    referenceCopied: 'Reference copied',
    retry: 'Retry refund now',
    done: 'Refund sent',
  },
  errors: {
    acceptance_request_closed: "This request is closed, so its quotes can't be accepted.",
    acceptance_exists: "You've already accepted a quote. Undo that first to choose another.",
    acceptance_quote_closed: 'This quote was withdrawn or has closed.',
    acceptance_quote_expired: 'This quote is no longer valid. Ask for a new one in the chat.',
    acceptance_pro_unavailable: "This electrician can't take the job now. Please choose another quote.",
    acceptance_contact_missing: 'Enter the address and phone number that the electrician needs.',
    payment_amount_changed: 'The amount has changed. Check it and try again.',
    payment_unavailable: "We can't take payments at the moment. Please contact support.",
    payment_window_closed: 'The time to pay has run out.',
    payment_already_made: 'This has already been paid.',
    payment_being_checked: 'Your earlier payment is being checked. Please wait a moment.',
    payment_gateway_unreachable: "We couldn't open the checkout. Please try again in a moment.",
    refund_failed_again: 'The refund failed again. Contact the payment provider with the order reference.',
  },
};

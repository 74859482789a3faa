export type PaymentReasonCode =
  | 'acceptance_request_closed'
  | 'acceptance_exists'
  | 'acceptance_quote_closed'
  | 'acceptance_quote_expired'
  | 'acceptance_pro_unavailable'
  | 'acceptance_contact_missing'
  | 'payment_amount_changed'
  | 'payment_unavailable'
  | 'payment_window_closed'
  | 'payment_already_made'
  | 'payment_being_checked'
  | 'payment_gateway_unreachable'
  | 'refund_failed_again';

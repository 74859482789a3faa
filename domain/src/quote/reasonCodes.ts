export type QuoteReasonCode =
  | 'request_not_quotable'
  | 'quote_cap_reached'
  | 'quote_already_sent'
  | 'quote_lines_mismatch'
  | 'quote_date_out_of_range';

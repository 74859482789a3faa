export type RequestReasonCode =
  | 'too_many_open_requests'
  | 'daily_request_limit'
  | 'preferred_date_out_of_range'
  | 'request_district_unknown'
  | 'material_outside_tasks';

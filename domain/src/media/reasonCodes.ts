export type MediaReasonCode =
  | 'photo_format_unsupported'
  | 'photo_too_large'
  | 'photo_dimensions_exceeded'
  | 'photo_unavailable'
  | 'upload_limit_reached';

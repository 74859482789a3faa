/** Why a thread is read-only. */
export type ChatClosure =
  | 'chat_party_deleted'
  | 'chat_period_ended'
  | 'chat_request_cancelled'
  | 'chat_request_expired'
  | 'chat_quote_declined'
  | 'chat_pro_suspended'
  | 'chat_blocked';

export type ChatReasonCode = ChatClosure | 'chat_photo_missing';

import type { CoreReasonCode } from './core/reasonCodes';
import type { AccountReasonCode } from './account/reasonCodes';
import type { AuthReasonCode } from './auth/reasonCodes';
import type { ChatReasonCode } from './chat/reasonCodes';
import type { JobReasonCode } from './job/reasonCodes';
import type { LocationReasonCode } from './location/reasonCodes';
import type { MaterialReasonCode } from './material/reasonCodes';
import type { MediaReasonCode } from './media/reasonCodes';
import type { NotificationReasonCode } from './notification/reasonCodes';
import type { OperatorReasonCode } from './operator/reasonCodes';
import type { OrderReasonCode } from './order/reasonCodes';
import type { PaymentReasonCode } from './payment/reasonCodes';
import type { PayoutReasonCode } from './payout/reasonCodes';
import type { ProReasonCode } from './pro/reasonCodes';
import type { QuoteReasonCode } from './quote/reasonCodes';
import type { RequestReasonCode } from './request/reasonCodes';
import type { ReviewReasonCode } from './review/reasonCodes';

/** Every reason for which a call can fail. The locales hold one sentence for each. */
export type ReasonCode =
  | CoreReasonCode
  | AccountReasonCode
  | AuthReasonCode
  | ChatReasonCode
  | JobReasonCode
  | LocationReasonCode
  | MaterialReasonCode
  | MediaReasonCode
  | NotificationReasonCode
  | OperatorReasonCode
  | OrderReasonCode
  | PaymentReasonCode
  | PayoutReasonCode
  | ProReasonCode
  | QuoteReasonCode
  | RequestReasonCode
  | ReviewReasonCode;

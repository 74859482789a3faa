import type { pro as korean } from '../ko/pro';
import { proQuoting } from './proQuoting';
import { proVerification } from './proVerification';

export const pro: typeof korean = {
  ...proVerification,
  ...proQuoting,
  errors: {
    pro_not_verified: 'You can see requests and send quotes once you are verified.',
    request_not_matching: 'This request is outside your service area or categories.',
    application_changed: 'The application has just changed. Check the new details, then decide again.',
    request_not_quotable: 'This request is not taking quotes now.',
    quote_cap_reached: 'This request already has 10 quotes.',
    quote_already_sent: 'You have already quoted on this request. Open that quote to replace it.',
    quote_lines_mismatch: 'Give one line of amounts for every task.',
    quote_date_out_of_range: 'Choose visit and validity dates between today and 60 days from now.',
  },
};

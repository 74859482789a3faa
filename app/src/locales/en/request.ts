import type { request as korean } from '../ko/request';

export const request: typeof korean = {
  errors: {
    too_many_open_requests: 'You can have {{max_count}} open requests. Cancel one that you no longer need.',
    daily_request_limit: "You've sent the most requests allowed in a day. Please send this one tomorrow.",
    preferred_date_out_of_range: 'Choose dates within {{day_count}} days from today.',
    request_district_unknown: "We couldn't find that neighborhood. Please choose the address again.",
    material_outside_tasks: "A material doesn't fit the chosen work. Please check your materials.",
  },
};

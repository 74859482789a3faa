import type { ReasonCode } from '@bulbit/domain';

import { account } from './account';
import { auth } from './auth';
import { chat } from './chat';
import { common } from './common';
import { job } from './job';
import { legal } from './legal';
import { location } from './location';
import { material } from './material';
import { media } from './media';
import { notification } from './notification';
import { operator } from './operator';
import { order } from './order';
import { payment } from './payment';
import { payout } from './payout';
import { pro } from './pro';
import { quote } from './quote';
import { request } from './request';
import { review } from './review';

const errors: Record<ReasonCode, string> = {
  ...common.errors,
  ...account.errors,
  ...auth.errors,
  ...chat.errors,
  ...job.errors,
  ...location.errors,
  ...material.errors,
  ...media.errors,
  ...notification.errors,
  ...operator.errors,
  ...order.errors,
  ...payment.errors,
  ...payout.errors,
  ...pro.errors,
  ...quote.errors,
  ...request.errors,
  ...review.errors,
};

export const en = {
  common,
  account,
  auth,
  chat,
  job,
  location,
  material,
  media,
  notification,
  operator,
  order,
  payment,
  payout,
  pro,
  quote,
  request,
  review,
  legal,
  errors,
};

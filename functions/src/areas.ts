import { accountArea } from './account';
import { authArea } from './auth';
import { chatArea } from './chat';
import { jobArea } from './job';
import { locationArea } from './location';
import { materialArea } from './material';
import { mediaArea } from './media';
import { notificationArea } from './notification';
import { operatorArea } from './operator';
import { orderArea } from './order';
import { paymentArea } from './payment';
import { payoutArea } from './payout';
import { proArea } from './pro';
import { quoteArea } from './quote';
import { requestArea } from './request';
import { reviewArea } from './review';
import type { Area } from './core/area';
import { deleteExpiredRateLimits } from './core/rateLimit';

const AREAS: Area[] = [
  { sweeps: [deleteExpiredRateLimits] },
  accountArea,
  authArea,
  chatArea,
  jobArea,
  locationArea,
  materialArea,
  mediaArea,
  notificationArea,
  operatorArea,
  orderArea,
  paymentArea,
  payoutArea,
  proArea,
  quoteArea,
  requestArea,
  reviewArea,
];

export const CALLABLES = AREAS.flatMap((area) => area.callables ?? []);
export const SWEEPS = AREAS.flatMap((area) => area.sweeps ?? []);
export const ENDPOINTS = AREAS.flatMap((area) => area.endpoints ?? []);

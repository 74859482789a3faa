import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

export const LIMITS = {
  nameLength: 40,
  addressLength: 200,
  noteLength: 1000,
  messageLength: 2000,
  reviewLength: 500,

  codeLength: 6,
  codeAttemptCount: 5,
  codesPerHour: 5,

  quantity: 99,
  photoCount: 5,
  photoBytes: 10 * 1024 * 1024,
  photoPixelCount: 40_000_000,
  uploadsPerDay: 200,
  preferredDateCount: 3,
  preferredDateDays: 60,
  materialLineCount: 30,
  openRequestCount: 10,
  requestsPerDay: 20,

  quoteCount: 10,
  amountKrw: 10_000_000,
  minRadiusKm: 1,
  maxRadiusKm: 50,

  pageSize: 20,
} as const;

export const DURATIONS_MS = {
  codeLifetime: 10 * MINUTE_MS,
  codeResendDelay: 60 * SECOND_MS,
  requestLifetime: 7 * DAY_MS,
  paymentWindow: 30 * MINUTE_MS,
  unknownPaymentWatch: 24 * HOUR_MS,
  autoApproval: 72 * HOUR_MS,
  autoApprovalReminder: 24 * HOUR_MS,
  chatAfterJob: 14 * DAY_MS,
  unattachedMediaLifetime: 7 * DAY_MS,
  deletionGracePeriod: 7 * DAY_MS,
  deletionDeadline: 30 * DAY_MS,
  suspensionRetention: 365 * DAY_MS,
} as const;

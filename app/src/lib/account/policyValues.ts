import { DAY_MS, DURATIONS_MS, HOUR_MS, LIMITS, MINUTE_MS } from '@bulbit/domain';

/** The numbers that the help, the terms and the privacy policy quote, from the rules that enforce them. */
export const POLICY_VALUES = {
  codeMinutes: DURATIONS_MS.codeLifetime / MINUTE_MS,
  quoteCount: LIMITS.quoteCount,
  requestDays: DURATIONS_MS.requestLifetime / DAY_MS,
  paymentMinutes: DURATIONS_MS.paymentWindow / MINUTE_MS,
  approvalHours: DURATIONS_MS.autoApproval / HOUR_MS,
  chatDays: DURATIONS_MS.chatAfterJob / DAY_MS,
  uploadDays: DURATIONS_MS.unattachedMediaLifetime / DAY_MS,
  graceDays: DURATIONS_MS.deletionGracePeriod / DAY_MS,
  suspensionDays: DURATIONS_MS.suspensionRetention / DAY_MS,
  deadlineDays: DURATIONS_MS.deletionDeadline / DAY_MS,
};

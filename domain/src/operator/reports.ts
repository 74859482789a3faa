import { defineStateMachine } from '../core';
import { REPORT_DECISIONS, type ContentReport, type ReportDecision, type ReportStatus } from './types';

export const MAX_REPORTS_PER_DAY = 20;

export const reportMachine = defineStateMachine<ReportStatus, 'resolve'>([
  { from: ['open'], event: 'resolve', actors: ['operator'], to: 'resolved' },
]);

/** A profile cannot be hidden apart from its account, and a deleted account cannot be suspended. */
export function getReportDecisions(
  report: Pick<ContentReport, 'target' | 'reported_name'>,
): ReportDecision[] {
  const isAvailable = {
    hide: report.target.kind !== 'profile',
    suspend: report.reported_name !== null,
    dismiss: true,
  };
  return REPORT_DECISIONS.filter((decision) => isAvailable[decision]);
}

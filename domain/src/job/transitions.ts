import { defineStateMachine } from '../core';
import type { JobStatus } from './types';

export const JOB_EVENTS = [
  'set_visit',
  'start',
  'finish',
  'approve',
  'report',
  'cancel',
  'resolve_completed',
  'resolve_refunded',
] as const;
export type JobEvent = (typeof JOB_EVENTS)[number];

export const REPORTABLE_JOB_STATUSES: readonly JobStatus[] = ['scheduled', 'in_progress', 'finished'];

/** `system` approves when the auto-approval is due, and reports when the professional is suspended. */
export const jobMachine = defineStateMachine<JobStatus, JobEvent>([
  { from: ['scheduled'], event: 'set_visit', actors: ['pro'], to: 'scheduled' },
  { from: ['scheduled'], event: 'start', actors: ['pro'], to: 'in_progress' },
  { from: ['in_progress'], event: 'finish', actors: ['pro'], to: 'finished' },
  { from: ['finished'], event: 'approve', actors: ['customer', 'system'], to: 'completed' },
  { from: REPORTABLE_JOB_STATUSES, event: 'report', actors: ['customer', 'system'], to: 'disputed' },
  { from: ['scheduled'], event: 'cancel', actors: ['customer', 'pro'], to: 'refunded' },
  { from: ['disputed'], event: 'resolve_completed', actors: ['operator'], to: 'completed' },
  { from: ['disputed'], event: 'resolve_refunded', actors: ['operator'], to: 'refunded' },
]);

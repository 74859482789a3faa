import { describe, expect, test } from 'vitest';

import { ROLES } from '../account/types';
import { Refusal, type Actor } from '../core';
import { JOB_EVENTS, jobMachine } from './transitions';
import { JOB_STATUSES, type JobStatus } from './types';

const ACTORS: Actor[] = [...ROLES, 'system'];

/** Keyed by `status event actor`. Every other combination is refused. */
const EXPECTED_TARGETS: Record<string, JobStatus> = {
  'scheduled set_visit pro': 'scheduled',
  'scheduled start pro': 'in_progress',
  'scheduled report customer': 'disputed',
  'scheduled report system': 'disputed',
  'scheduled cancel customer': 'refunded',
  'scheduled cancel pro': 'refunded',
  'in_progress finish pro': 'finished',
  'in_progress report customer': 'disputed',
  'in_progress report system': 'disputed',
  'finished approve customer': 'completed',
  'finished approve system': 'completed',
  'finished report customer': 'disputed',
  'finished report system': 'disputed',
  'disputed resolve_completed operator': 'completed',
  'disputed resolve_refunded operator': 'refunded',
};

describe.each(JOB_STATUSES)('a job that is %s', (status) => {
  describe.each(JOB_EVENTS)('on %s', (event) => {
    for (const actor of ACTORS) {
      const expected = EXPECTED_TARGETS[`${status} ${event} ${actor}`];
      if (expected) {
        test(`by ${actor} becomes ${expected}`, () => {
          expect(jobMachine.getNextStatus(status, event, actor)).toBe(expected);
        });
      } else {
        test(`by ${actor} is refused`, () => {
          expect(() => jobMachine.getNextStatus(status, event, actor)).toThrow(Refusal);
        });
      }
    }
  });
});

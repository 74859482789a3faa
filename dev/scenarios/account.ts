import { DURATIONS_MS, requestDeletionContract, type User } from '@bulbit/domain';

import type { Controls } from '../functions/controls';

/** Requests the deletion, moves the clock past every delay, and runs the sweeps. */
export async function eraseSampleAccount(controls: Controls, user: Pick<User, 'id'>): Promise<void> {
  await controls.call(user, requestDeletionContract, {});
  await controls.advanceClock(DURATIONS_MS.deletionDeadline);
  await controls.runSweeps();
}

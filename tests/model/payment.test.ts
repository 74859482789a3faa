import { expect, test } from 'vitest';

import { runPaymentModel } from '../../dev/model/paymentModel';
import { setUpBackend } from '../support/functions';

const { controls } = setUpBackend();

test(
  'random actions, repeats, clock jumps and gateway faults lose no money',
  { timeout: 240_000 },
  async () => {
    const { snapshot } = await runPaymentModel(controls, 1, 70);

    expect(snapshot.jobs.length).toBeGreaterThan(0);
    expect(snapshot.refunds.length).toBeGreaterThan(0);
  },
);

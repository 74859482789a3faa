import { getSeoulInstant, HOUR_MS, Refusal } from '@bulbit/domain';
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import type { Controls } from '../functions/controls';
import { createMaterial } from '../scenarios/material';
import { createVerifiedPro } from '../scenarios/pro';
import { listActions, type ModelAction, type ModelContext } from './paymentActions';
import { assertMoneyAccounted, assertStepInvariants, readSnapshot, type Snapshot } from './paymentInvariants';

/** Low enough that the material sells out in some runs. */
const INITIAL_STOCK = 8;
const REPEAT_PROBABILITY = 0.25;
const RANDOM_RANGE = 1_000_000;
const START_TIME = getSeoulInstant('2027-03-01', '09:00');

/** Exceeds every delay of the gateway and of the refund retries. */
const FINAL_CLOCK_JUMP_MS = 7 * HOUR_MS;
const FINAL_SWEEP_COUNT = 4;

export interface ModelResult {
  callCount: number;
  refusalCount: number;
  snapshot: Snapshot;
}

/** Returns a generator of numbers in [0, 1). */
function createRandom(seed: number): () => number {
  const [values] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat(RANDOM_RANGE - 1))), { seed, numRuns: 1 });
  if (!values) throw new Error(`fc.sample returned no stream for seed=${seed}`);
  return () => values.next().value / RANDOM_RANGE;
}

async function createContext(controls: Controls, getRandom: () => number): Promise<ModelContext> {
  await controls.reset();
  await controls.setTime(START_TIME);
  const operator = await controls.createUser('operator');
  const [customer, material, pros] = await Promise.all([
    controls.createUser('customer'),
    createMaterial(controls, { stock: INITIAL_STOCK }),
    Promise.all(range(2).map(() => createVerifiedPro(controls, { operator }))),
  ]);
  const pickItem = <T>(items: readonly T[]): T => items[Math.floor(getRandom() * items.length)] as T;
  return { controls, customer, operator, pros, material, pickItem };
}

function pickAction(actions: ModelAction[], random: number): ModelAction {
  let remainingWeight = random * sumBy(actions, (action) => action.weight);
  for (const action of actions) {
    remainingWeight -= action.weight;
    if (remainingWeight < 0) return action;
  }
  throw new Error(`No action matches random=${random}`);
}

/** A refusal is a valid result. Any other error is a defect. */
async function tryAction(action: ModelAction): Promise<'done' | 'refused'> {
  try {
    await action.run();
    return 'done';
  } catch (error) {
    if (error instanceof Refusal) return 'refused';
    throw error;
  }
}

/**
 * Empties the backend, runs `stepCount` random actions against the real handlers, and checks the invariants
 * after each. It then lets the sweeps reconcile, and checks the money. A failure lists the steps taken.
 */
export async function runPaymentModel(
  controls: Controls,
  seed: number,
  stepCount: number,
): Promise<ModelResult> {
  const getRandom = createRandom(seed);
  const context = await createContext(controls, getRandom);
  const history: { name: string; outcome: string }[] = [];
  let snapshot = await readSnapshot(controls);

  async function checkStep(): Promise<void> {
    snapshot = await readSnapshot(controls);
    assertStepInvariants(snapshot, INITIAL_STOCK);
  }

  try {
    for (let index = 0; index < stepCount; index += 1) {
      const action = pickAction(listActions(context, snapshot), getRandom());
      for (let callsLeft = getRandom() < REPEAT_PROBABILITY ? 2 : 1; callsLeft > 0; callsLeft -= 1) {
        const entry = { name: action.name, outcome: 'threw' };
        history.push(entry);
        entry.outcome = await tryAction(action);
      }
      await checkStep();
    }

    await controls.setGatewayFault('none');
    for (let round = 0; round < FINAL_SWEEP_COUNT; round += 1) {
      await controls.advanceClock(FINAL_CLOCK_JUMP_MS);
      await controls.runSweeps();
      await checkStep();
    }
    assertMoneyAccounted(snapshot);
  } catch (cause) {
    const steps = history.map(({ name, outcome }) => `${name}:${outcome}`).join(' ');
    throw new Error(`The payment model failed with seed=${seed} after ${steps}`, { cause });
  }
  const refusalCount = history.filter(({ outcome }) => outcome === 'refused').length;
  return { callCount: history.length, refusalCount, snapshot };
}

import {
  DURATIONS_MS,
  paths,
  requestDeletionContract,
  restoreCustomerContract,
  signUpContract,
} from '@bulbit/domain';
import { expect, test } from 'vitest';

import { SAMPLE_CONSENTS } from '../../../dev/scenarios/auth';
import { dumpDatabase } from '../../../tests/support/dumpDatabase';
import { setUpBackend } from '../../../tests/support/functions';
import { resolveAuthUserId } from '../auth/authUser';

const { controls, dependencies } = setUpBackend();
const PHONE = '+821023456789';

async function signUp(role = 'customer') {
  const id = await resolveAuthUserId(dependencies.auth, { kind: 'phone', value: PHONE });
  await controls.call({ id }, signUpContract, {
    role,
    display_name: '김서연',
    language: 'ko',
    ...SAMPLE_CONSENTS,
  });
  return controls.get(paths.user(id));
}

async function deleteAccount(user) {
  await controls.call(user, requestDeletionContract, {});
  await controls.advanceClock(DURATIONS_MS.deletionGracePeriod);
  await controls.runSweeps();
}

async function deleteSuspendedCustomer() {
  const customer = await signUp();
  await controls.write({ [paths.user(customer.id)]: { suspended_at: 1 } });
  await deleteAccount(customer);
}

test('a suspended customer who deletes the account and signs up again is still suspended', async () => {
  await deleteSuspendedCustomer();
  expect((await signUp('pro')).suspended_at).not.toBeNull();
});

test('a suspended professional who deletes the account and signs up again is still suspended', async () => {
  const pro = await signUp('pro');
  await controls.write({ [paths.pro(pro.id)]: { id: pro.id, status: 'suspended' } });
  await deleteAccount(pro);
  expect((await signUp()).suspended_at).not.toBeNull();
});

test('only a keyed hash and its expiry remain of the suspended account', async () => {
  await deleteSuspendedCustomer();
  expect(Object.values(await dumpDatabase(dependencies))).toEqual([
    { id: expect.stringMatching(/^[0-9a-f]{64}$/), expires_at: expect.any(Number) },
  ]);
});

test('the hash is deleted after its retention period', async () => {
  await deleteSuspendedCustomer();
  await controls.advanceClock(DURATIONS_MS.suspensionRetention);
  await controls.runSweeps();
  expect(await dumpDatabase(dependencies)).toEqual({});
});

test('a suspension that an operator lifts does not return with the next account', async () => {
  await deleteSuspendedCustomer();
  const customer = await signUp();
  await controls.call(await controls.createUser('operator'), restoreCustomerContract, {
    user_id: customer.id,
    reason: '번호의 새 주인이에요.',
  });
  await deleteAccount(customer);
  expect((await signUp()).suspended_at).toBeNull();
});

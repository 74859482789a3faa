import { randomUUID } from 'node:crypto';

import { getReasonCode, LIMITS, paths, ROLES } from '@bulbit/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createLocalBackend } from '../../dev/emulators/createLocalBackend';
import { uploadSamplePhoto } from '../../dev/scenarios/media';
import { createVerifiedPro } from '../../dev/scenarios/pro';
import { CALLABLES } from '../../functions/src/areas';
import { dumpDatabase } from '../support/dumpDatabase';
import { createSampleCalls } from './sampleCalls';

const { controls, dependencies, close } = createLocalBackend();
const CONTRACTS = CALLABLES.map(({ contract }) => contract);
const ROLE_CONTRACTS = CONTRACTS.filter(({ access }) => Array.isArray(access));
const INPUT_REASONS = ['invalid_input', 'photo_too_large'];
const OVERSIZED_TEXT = '1'.repeat(5000);
const OVERSIZED_PHOTO = Buffer.alloc(LIMITS.photoBytes + 1).toString('base64');
const OVERSIZED_NUMBER = 2 ** 60;
/** They are only compared, so any number is harmless. */
const UNBOUNDED_NUMBER_FIELDS = ['submitted_at', 'created_at'];
const OVERSIZED_LENGTH = 1000;

let samples, otherUsers, strangerPhotoKeys, suspendedUsers, deletingUsers, initialState;

beforeAll(async () => {
  samples = await createSampleCalls(controls);
  otherUsers = {
    customer: await controls.createUser('customer'),
    pro: await createVerifiedPro(controls),
    operator: await controls.createUser('operator'),
  };
  strangerPhotoKeys = {
    request: await uploadSamplePhoto(controls, otherUsers.customer, 'request'),
    dispute: await uploadSamplePhoto(controls, otherUsers.customer, 'dispute'),
    job: await uploadSamplePhoto(controls, otherUsers.pro, 'job'),
    chat: await uploadSamplePhoto(controls, otherUsers.pro, 'chat'),
  };
  suspendedUsers = await createUsersByRole({ suspended_at: 1 });
  deletingUsers = await createUsersByRole({ deletion_requested_at: 1 });
  initialState = await readState();
});
afterAll(close);

async function createUsersByRole(fields) {
  const users = {};
  for (const role of ROLES) {
    users[role] = await controls.createUser(role);
    await controls.write({ [paths.user(users[role].id)]: fields });
  }
  return users;
}

async function readState() {
  return {
    documents: await dumpDatabase(dependencies),
    authUserCount: (await dependencies.auth.listUsers()).users.length,
    codeCount: (await controls.listCodes()).length,
    charges: await controls.listCharges(),
  };
}

function getRefusalReason(user, contract, input = samples.inputs[contract.name]) {
  return controls.call(user, contract, input).then(() => 'not refused', getReasonCode);
}

function getAllowedCaller({ access }) {
  return otherUsers[Array.isArray(access) ? access[0] : 'customer'];
}

/** Returns `[path, copy]` pairs, each with one nested value of `input` replaced by `replaceValue(value, key)`. */
function listMutations(input, replaceValue) {
  return Object.entries(input).flatMap(([key, value]) => {
    const replaceField = (field) =>
      Array.isArray(input) ? input.with(Number(key), field) : { ...input, [key]: field };
    const replacement = replaceValue(value, key);
    const nested = typeof value === 'object' ? listMutations(value, replaceValue) : [];
    return [
      ...(replacement === undefined ? [] : [[key, replaceField(replacement)]]),
      ...nested.map(([path, field]) => [`${key}.${path}`, replaceField(field)]),
    ];
  });
}

async function listAcceptedPaths(contract, replaceValue) {
  const acceptedPaths = [];
  for (const [path, input] of listMutations(samples.inputs[contract.name], replaceValue)) {
    const reason = await getRefusalReason(getAllowedCaller(contract), contract, input);
    if (!INPUT_REASONS.includes(reason)) acceptedPaths.push(path);
  }
  return acceptedPaths;
}

describe.each(CONTRACTS)('$name', (contract) => {
  test('has a well-formed sample input', () => {
    expect(contract.input.safeParse(samples.inputs[contract.name]).error).toBeUndefined();
  });

  test('refuses an input that is no object', async () => {
    expect(await getRefusalReason(getAllowedCaller(contract), contract, 'text')).toBe('invalid_input');
  });

  test('refuses each field with a wrong type', async () => {
    expect(await listAcceptedPaths(contract, (value) => (typeof value === 'object' ? 1 : [{}]))).toEqual([]);
  });

  test('refuses each id that is a path', async () => {
    const replaceId = (_value, key) => (/(^|_)id$/.test(key) ? 'first/private/contact' : undefined);
    expect(await listAcceptedPaths(contract, replaceId)).toEqual([]);
  });

  test('refuses each oversized text, number and list', async () => {
    const enlargeValue = (value, key) => {
      if (typeof value === 'string') return key === 'base64' ? OVERSIZED_PHOTO : OVERSIZED_TEXT;
      if (typeof value === 'number' && !UNBOUNDED_NUMBER_FIELDS.includes(key)) return OVERSIZED_NUMBER;
      return Array.isArray(value) ? Array(OVERSIZED_LENGTH).fill(value[0] ?? 'a') : undefined;
    };
    expect(await listAcceptedPaths(contract, enlargeValue)).toEqual([]);
  });
});

test.each(CONTRACTS.filter(({ access }) => access !== 'public'))(
  '$name refuses a signed-out caller',
  async (contract) => {
    expect(await getRefusalReason(null, contract)).toBe('unauthenticated');
  },
);

test.each(ROLE_CONTRACTS)('$name refuses a deleted user', async (contract) => {
  expect(await getRefusalReason({ id: 'deleted' }, contract)).toBe('unauthenticated');
});

test.each(ROLE_CONTRACTS.filter((contract) => !contract.allowsRestrictedAccount))(
  '$name refuses a suspended user',
  async (contract) => {
    expect(await getRefusalReason(suspendedUsers[contract.access[0]], contract)).toBe('account_suspended');
  },
);

test.each(ROLE_CONTRACTS.filter((contract) => !contract.allowsRestrictedAccount))(
  '$name refuses a user who awaits deletion',
  async (contract) => {
    expect(await getRefusalReason(deletingUsers[contract.access[0]], contract)).toBe('account_deleting');
  },
);

test.each(
  ROLE_CONTRACTS.flatMap((contract) =>
    ROLES.filter((role) => !contract.access.includes(role)).map((role) => [contract.name, role, contract]),
  ),
)('%s refuses the role %s', async (_name, role, contract) => {
  expect(await getRefusalReason(otherUsers[role], contract)).toBe('forbidden');
});

test("every callable refuses another user's documents", async () => {
  const unexpectedResults = [];
  for (const contract of ROLE_CONTRACTS.filter(({ name }) => name in samples.owned)) {
    for (const role of contract.access.filter((name) => name !== 'operator')) {
      const reason = await getRefusalReason(otherUsers[role], contract);
      if (reason !== 'forbidden') unexpectedResults.push([contract.name, role, reason]);
    }
  }
  expect(unexpectedResults).toEqual([]);
});

test("the test above leaves out only callables that may name another user's document", () => {
  const uncheckedNames = ROLE_CONTRACTS.filter(({ access }) => access.some((role) => role !== 'operator'))
    .map(({ name }) => name)
    .filter((name) => !(name in samples.owned) && /_(id|key)s?":/.test(JSON.stringify(samples.inputs[name])));
  expect(uncheckedNames.sort()).toEqual(['getNearbyRequest', 'setUserBlock']);
});

test.each([
  ['submitRequest', 'customer', 'request', (key) => ({ request_id: randomUUID(), photo_keys: [key] })],
  ['reportProblem', 'customer', 'dispute', (key) => ({ photo_keys: [key] })],
  ['finishJob', 'pro', 'job', (key) => ({ photo_keys: [key] })],
  ['sendMessage', 'pro', 'chat', (key) => ({ image_key: key })],
])("%s refuses another user's photo in the caller's own document", async (name, role, kind, getChanges) => {
  const input = { ...samples.inputs[name], ...getChanges(strangerPhotoKeys[kind]) };
  expect(await getRefusalReason(samples[role], { name }, input)).toBe('forbidden');
});

// This compares the backend with its state before the tests above, so it stays last.
test('the refused calls changed nothing', async () => {
  expect(await readState()).toEqual(initialState);
});

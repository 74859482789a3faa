import {
  cancelSignUpContract,
  DURATIONS_MS,
  HOUR_MS,
  paths,
  POLICY_VERSION,
  requestCodeContract,
  signUpContract,
  verifyCodeContract,
} from '@bulbit/domain';
import { range } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';

import { getLatestCode, getWrongCode, SAMPLE_CONSENTS } from '../../../dev/scenarios/auth';
import { setUpBackend } from '../../../tests/support/functions';
import { CODES_PER_ADDRESS_PER_HOUR, requestCode as requestCodeCallable } from './requestCode';
import { SIGN_IN_CODES } from './storedCode';

const { controls, dependencies, codeSender } = setUpBackend();
const PHONE = '010-1234-5678';

const requestCode = (contact = PHONE) =>
  controls.call(null, requestCodeContract, { contact, language: 'ko' });
const verifyCode = (code, contact = PHONE) => controls.call(null, verifyCodeContract, { contact, code });
const decodeToken = (token) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());

async function signIn(contact = PHONE) {
  await requestCode(contact);
  return decodeToken((await verifyCode(await getLatestCode(controls), contact)).token);
}

describe('requestCode', () => {
  test('stores neither the code nor its destination', async () => {
    await requestCode();
    expect(await controls.list({ collection: SIGN_IN_CODES })).toEqual([
      {
        id: expect.stringMatching(/^[0-9a-f]{64}$/),
        code_hash: expect.stringMatching(/^[0-9a-f]{64}$/),
        attempt_count: 0,
        sent_at: expect.any(Number),
        expires_at: expect.any(Number),
      },
    ]);
  });

  test('replies the same for a known and an unknown destination', async () => {
    const { phone } = await controls.createUser('customer');
    expect(await requestCode(phone)).toEqual(await requestCode(PHONE));
  });

  test('sends no text to a foreign number', async () => {
    await expect(requestCode('+1 202 555 0123')).rejects.toMatchObject({ reason: 'invalid_input' });
  });

  test('refuses a resend within 60 seconds, however the number is written', async () => {
    await requestCode();
    await expect(requestCode('+821012345678')).rejects.toMatchObject({ reason: 'code_resend_too_soon' });
  });

  test('sends one code for three concurrent requests', async () => {
    await Promise.allSettled(range(3).map(() => requestCode()));
    expect(await controls.listCodes()).toHaveLength(1);
  });

  test('refuses a sixth code until the hour has passed', async () => {
    for (let index = 0; index < 5; index += 1) {
      await requestCode();
      await controls.advanceClock(DURATIONS_MS.codeResendDelay);
    }
    await expect(requestCode()).rejects.toMatchObject({
      reason: 'code_limit_reached',
      details: { retry_after_minutes: 55 },
    });
    await controls.advanceClock(HOUR_MS);
    await expect(requestCode()).resolves.toBeNull();
  });

  test('limits one caller address across destinations, and no other address', async () => {
    const requestCodeFrom = (ipAddress, index) =>
      requestCodeCallable.invoke(
        dependencies,
        { uid: null, ipAddress },
        { contact: `user${index}@example.com`, language: 'ko' },
      );
    for (const index of range(CODES_PER_ADDRESS_PER_HOUR)) await requestCodeFrom('first-address', index);
    await expect(requestCodeFrom('first-address', 'next')).rejects.toMatchObject({
      reason: 'code_limit_reached',
    });
    await expect(requestCodeFrom('second-address', 'next')).resolves.toBeNull();
  });

  test('allows another request at once after a failed delivery', async () => {
    vi.spyOn(codeSender, 'send').mockRejectedValueOnce(new Error('The gateway is unavailable'));
    await expect(requestCode()).rejects.toMatchObject({ reason: 'code_delivery_failed' });
    await expect(requestCode()).resolves.toBeNull();
  });

  test('the sweep deletes an expired code', async () => {
    await requestCode();
    await controls.advanceClock(DURATIONS_MS.codeLifetime);
    await controls.runSweeps();
    expect(await controls.list({ collection: SIGN_IN_CODES })).toEqual([]);
  });
});

describe('verifyCode', () => {
  test('failure case 2: three spellings of a number reach one account', async () => {
    const uids = new Set();
    for (const contact of [PHONE, '01012345678', '+82 10 1234 5678']) uids.add((await signIn(contact)).uid);
    expect(uids.size).toBe(1);
  });

  test('failure case 2: an e-mail account is stored in lower case', async () => {
    const { uid } = await signIn(' Kim@Example.com ');
    expect((await dependencies.auth.getUser(uid)).email).toBe('kim@example.com');
  });

  test('failure case 1: an incomplete code uses no attempt', async () => {
    await requestCode();
    await expect(verifyCode('01234')).rejects.toMatchObject({ reason: 'invalid_input' });
    expect(await controls.list({ collection: SIGN_IN_CODES })).toMatchObject([{ attempt_count: 0 }]);
  });

  test("returns a token without claims for the number's existing user", async () => {
    const user = await controls.createUser('pro');
    const { uid, claims } = await signIn(user.phone);
    expect({ uid, claims }).toEqual({ uid: user.id, claims: undefined });
  });

  test('accepts a code once, also from three concurrent calls', async () => {
    await requestCode();
    const code = await getLatestCode(controls);
    const results = await Promise.allSettled(range(3).map(() => verifyCode(code)));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('counts the attempts down, and then refuses even the right code', async () => {
    await requestCode();
    const wrongCode = await getWrongCode(controls);
    for (const remaining_attempts of [4, 3, 2, 1]) {
      await expect(verifyCode(wrongCode)).rejects.toMatchObject({
        reason: 'code_wrong',
        details: { remaining_attempts },
      });
    }
    const exhausted = { reason: 'code_attempts_exhausted' };
    await expect(verifyCode(wrongCode)).rejects.toMatchObject(exhausted);
    await expect(verifyCode(await getLatestCode(controls))).rejects.toMatchObject(exhausted);
  });

  test('refuses a code after 10 minutes', async () => {
    await requestCode();
    await controls.advanceClock(DURATIONS_MS.codeLifetime);
    await expect(verifyCode(await getLatestCode(controls))).rejects.toMatchObject({ reason: 'code_expired' });
  });

  test('refuses the previous code after a resend', async () => {
    await requestCode();
    const previousCode = await getLatestCode(controls);
    await controls.advanceClock(DURATIONS_MS.codeResendDelay);
    await requestCode();
    await expect(verifyCode(previousCode)).rejects.toMatchObject({ reason: 'code_wrong' });
  });

  test("refuses another destination's code", async () => {
    await requestCode();
    await expect(verifyCode(await getLatestCode(controls), 'kim@example.com')).rejects.toMatchObject({
      reason: 'code_expired',
    });
  });

  test('does not sign in to an Auth user who holds the address unverified', async () => {
    await dependencies.auth.createUser({ email: 'kim@example.com' });
    await expect(signIn('kim@example.com')).rejects.toMatchObject({ reason: 'forbidden' });
  });
});

describe('signUp', () => {
  const INPUT = {
    role: 'pro',
    display_name: ' 박정호 ',
    language: 'en',
    ...SAMPLE_CONSENTS,
  };
  const signUp = (uid, overrides) => controls.call({ id: uid }, signUpContract, { ...INPUT, ...overrides });

  test('stores the profile with the verified number and the consent', async () => {
    const { uid } = await signIn();
    await signUp(uid);
    expect(await controls.get(paths.user(uid))).toMatchObject({
      display_name: '박정호',
      phone: '+821012345678',
      language: 'en',
      consent: { version: POLICY_VERSION, agreed_at: expect.any(Number) },
    });
  });

  test('keeps the first role in the profile and in the claim', async () => {
    const { uid } = await signIn();
    await signUp(uid);
    await signUp(uid, { role: 'customer' });
    expect((await controls.get(paths.user(uid))).role).toBe('pro');
    expect((await dependencies.auth.getUser(uid)).customClaims).toEqual({ role: 'pro' });
  });

  test.each([
    [{ role: 'operator' }, 'invalid_input'],
    [{ display_name: '  ' }, 'invalid_input'],
    [{ agrees_to_privacy: false }, 'invalid_input'],
    [{ is_14_or_older: false }, 'invalid_input'],
    [{ policy_version: '2020-01-01' }, 'policy_outdated'],
  ])('refuses %j', async (overrides, reason) => {
    await expect(signUp((await signIn()).uid, overrides)).rejects.toMatchObject({ reason });
  });

  test('refuses an Auth user who never verified a code', async () => {
    const { uid } = await dependencies.auth.createUser({});
    await expect(signUp(uid)).rejects.toMatchObject({ reason: 'unauthenticated' });
  });

  test('leaving before the consent deletes the Auth user', async () => {
    await controls.call({ id: (await signIn()).uid }, cancelSignUpContract, {});
    expect((await dependencies.auth.listUsers()).users).toEqual([]);
  });

  test('a member cannot use cancelSignUp to skip account deletion', async () => {
    const user = await controls.createUser('customer');
    await expect(controls.call(user, cancelSignUpContract, {})).rejects.toMatchObject({
      reason: 'invalid_status',
    });
  });
});

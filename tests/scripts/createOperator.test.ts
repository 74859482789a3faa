import { collections } from '@bulbit/domain';
import { execa } from 'execa';
import { expect, test } from 'vitest';

import { EMULATOR_ENVIRONMENT } from '../../dev/emulators/settings';
import { createOperator } from '../../functions/src/account/createOperator';
import { setUpBackend } from '../support/functions';

const { controls, dependencies, projectId } = setUpBackend();

test('the script creates an operator with the role claim', async () => {
  const options = ['--project', projectId, '--contact', 'Ops@Example.com', '--name', '이운영'];
  await execa('tsx', ['scripts/createOperator.ts', ...options], {
    preferLocal: true,
    env: EMULATOR_ENVIRONMENT,
  });
  const [user] = await controls.list({ collection: collections.users });
  expect(user).toMatchObject({ role: 'operator', display_name: '이운영', email: 'ops@example.com' });
  expect((await dependencies.auth.getUser(user.id)).customClaims).toEqual({ role: 'operator' });
});

test('a repeated run returns the same operator', async () => {
  const contact = { kind: 'phone', value: '+821012345678' };
  const operator = await createOperator(dependencies, contact, '이운영');
  expect(await createOperator(dependencies, contact, '이운영')).toEqual(operator);
});

test("a customer's account is not promoted", async () => {
  const { id, phone } = await controls.createUser('customer');
  await expect(createOperator(dependencies, { kind: 'phone', value: phone }, '이운영')).rejects.toThrow(
    'role=customer',
  );
  expect((await dependencies.auth.getUser(id)).customClaims).toEqual({ role: 'customer' });
});

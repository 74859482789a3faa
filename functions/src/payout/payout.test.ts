import {
  collections,
  getEarningsPath,
  paths,
  recordPayoutContract,
  saveBankAccountContract,
} from '@bulbit/domain';
import { expect, test } from 'vitest';

import { eraseSampleAccount } from '../../../dev/scenarios/account';
import { createJobInStatus } from '../../../dev/scenarios/job';
import { saveSampleAccount } from '../../../dev/scenarios/payout';
import { setUpBackend } from '../../../tests/support/functions';

const { controls } = setUpBackend();

async function createPayout(jobStatus) {
  const parties = await createJobInStatus(controls, jobStatus);
  const operator = await controls.createUser('operator');
  const recordPayout = (account) =>
    controls.call(operator, recordPayoutContract, { payout_id: parties.job.id, account });
  return { ...parties, recordPayout };
}

test('a quote of 137,000 is held as a fee of 13,700 and a net of 123,300', async () => {
  const { job } = await createJobInStatus(controls, 'scheduled');
  expect(await controls.get(paths.payout(job.id))).toMatchObject({
    status: 'held',
    total_krw: 137_000,
    fee_krw: 13_700,
    net_krw: 123_300,
  });
});

test('two concurrent records of a transfer count and log it once', { timeout: 30_000 }, async () => {
  const { pro, recordPayout } = await createPayout('completed');
  await saveSampleAccount(controls, pro);
  await Promise.all([recordPayout(), recordPayout()]);
  const earnings = await controls.get(getEarningsPath(pro.id));
  expect(earnings.net_krw_by_status).toEqual({ held: 0, eligible: 0, paid: 123_300, cancelled: 0 });
  expect(Object.values(earnings.months)).toEqual([{ net_krw: 123_300, job_count: 1 }]);
  expect(
    await controls.list({
      collection: collections.operatorActions,
      where: [['kind', '==', 'record_payout']],
    }),
  ).toHaveLength(1);
});

test('the payout of a job that is not completed cannot be transferred', async () => {
  const { pro, recordPayout } = await createPayout('finished');
  await saveSampleAccount(controls, pro);
  await expect(recordPayout()).rejects.toMatchObject({ reason: 'invalid_status' });
});

test('a transfer needs a bank account', async () => {
  const { job, recordPayout } = await createPayout('completed');
  await expect(recordPayout()).rejects.toMatchObject({ reason: 'bank_account_missing' });
  expect((await controls.get(paths.payout(job.id))).status).toBe('eligible');
});

test('a transfer names the account that received it, until the professional is erased', async () => {
  const { pro, job, recordPayout } = await createPayout('completed');
  await saveSampleAccount(controls, pro);
  await recordPayout();
  await saveSampleAccount(controls, { ...pro, display_name: '다른예금주' });
  expect((await controls.get(paths.payout(job.id))).account).toEqual({
    bank_code: '088',
    account_no: '110123456789',
    holder_name: pro.display_name,
  });

  await eraseSampleAccount(controls, pro);
  expect((await controls.get(paths.payout(job.id))).account).toBeNull();
});

test('a transfer names the account that the operator saw, and not one that was saved since', async () => {
  const { pro, job, recordPayout } = await createPayout('completed');
  const seenAccount = { bank_code: '004', account_no: '123456789012', holder_name: pro.display_name };
  await saveSampleAccount(controls, pro);
  await recordPayout(seenAccount);
  expect((await controls.get(paths.payout(job.id))).account).toEqual(seenAccount);
});

test('the payout of an erased professional can be recorded, and restores none of their data', async () => {
  const { pro, job, recordPayout } = await createPayout('completed');
  await eraseSampleAccount(controls, pro);
  await recordPayout();
  expect(await controls.get(paths.payout(job.id))).toMatchObject({ status: 'paid', account: null });
  expect(await controls.find(getEarningsPath(pro.id))).toBeNull();
  expect(
    await controls.list({ collection: collections.notifications, where: [['user_id', '==', pro.id]] }),
  ).toEqual([]);
});

test('a professional cannot record a transfer', async () => {
  const pro = await controls.createUser('pro');
  await expect(controls.call(pro, recordPayoutContract, { payout_id: 'payout' })).rejects.toMatchObject({
    reason: 'forbidden',
  });
});

test('an account is stored as digits', async () => {
  const pro = await controls.createUser('pro');
  await controls.call(pro, saveBankAccountContract, {
    bank_code: '088',
    account_no: '신한 110-123-456789',
    holder_name: ' 박정호 ',
  });
  expect(await controls.get(paths.bankAccount(pro.id))).toEqual({
    bank_code: '088',
    account_no: '110123456789',
    holder_name: '박정호',
  });
});

test('an unknown bank is refused', async () => {
  const account = { bank_code: '999', account_no: '110123456789', holder_name: '박정호' };
  await expect(
    controls.call(await controls.createUser('pro'), saveBankAccountContract, account),
  ).rejects.toMatchObject({
    reason: 'invalid_input',
    details: { field: 'bank_code' },
  });
});

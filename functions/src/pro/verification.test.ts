import {
  approveProContract,
  collections,
  getMediaUrlsContract,
  paths,
  rejectProContract,
  restoreProContract,
  suspendProContract,
  updateProSettingsContract,
} from '@bulbit/domain';
import { beforeEach, describe, expect, test } from 'vitest';

import { uploadSamplePhoto } from '../../../dev/scenarios/media';
import { createAcceptedRequest, createPaidJob } from '../../../dev/scenarios/payment';
import { applyAsPro, SAMPLE_AREA } from '../../../dev/scenarios/pro';
import { createQuotedRequest } from '../../../dev/scenarios/quote';
import { setUpBackend } from '../../../tests/support/functions';

const { controls } = setUpBackend();

let operator;
beforeEach(async () => {
  operator = await controls.createUser('operator');
});

const suspendPro = (pro) =>
  controls.call(operator, suspendProContract, { pro_id: pro.id, reason: '자격 정지' });

describe('an application', () => {
  let pro;
  let decision;
  beforeEach(async () => {
    pro = await controls.createUser('pro');
    const { submitted_at } = await applyAsPro(controls, pro);
    decision = { pro_id: pro.id, submitted_at };
  });

  const getProfile = () => controls.get(paths.pro(pro.id));
  const getCredentials = () => controls.get(paths.proCredentials(pro.id));
  const approvePro = (caller = operator) => controls.call(caller, approveProContract, decision);

  test('a repeated approval verifies, notifies and logs once', async () => {
    await approvePro();
    await approvePro();
    expect(await getProfile()).toMatchObject({ status: 'verified', was_verified: true });
    expect(await controls.list({ collection: collections.notifications })).toMatchObject([
      { user_id: pro.id, event: 'pro_verified' },
    ]);
    expect(await controls.list({ collection: collections.operatorActions })).toMatchObject([
      { actor_id: operator.id, kind: 'approve_pro' },
    ]);
  });

  test('the decision deletes the ID photo and keeps the license photo', async () => {
    const { id_doc_key, license_doc_key } = await getCredentials();
    await approvePro();
    const call = applyAsPro(controls, pro, { id_doc_key, license_doc_key });
    await expect(call).rejects.toMatchObject({ reason: 'photo_unavailable' });
    expect(await applyAsPro(controls, pro, { license_doc_key })).toMatchObject({ status: 'pending' });
  });

  test('another professional gets no URL for the documents', async () => {
    const { id_doc_key, license_doc_key } = await getCredentials();
    const keys = [id_doc_key, license_doc_key];
    expect(await controls.call(await controls.createUser('pro'), getMediaUrlsContract, { keys })).toEqual({});
  });

  test("another user's photo is refused", async () => {
    const license_doc_key = await uploadSamplePhoto(controls, await controls.createUser('pro'), 'license');
    await expect(applyAsPro(controls, pro, { license_doc_key })).rejects.toMatchObject({
      reason: 'forbidden',
    });
  });

  test('a professional cannot approve', async () => {
    await expect(approvePro(pro)).rejects.toMatchObject({ reason: 'forbidden' });
  });

  test('an approval of an application that has since changed is refused', async () => {
    await applyAsPro(controls, pro, { license_no: '서울-99999' });
    await expect(approvePro()).rejects.toMatchObject({ reason: 'application_changed' });
  });

  test('a rejection needs a reason', async () => {
    const call = controls.call(operator, rejectProContract, { ...decision, reason: ' ' });
    await expect(call).rejects.toMatchObject({ reason: 'invalid_input' });
  });

  test('a license change returns the status to pending and keeps the rating', async () => {
    await approvePro();
    await controls.write({ [paths.pro(pro.id)]: { rating_avg: 4.5, rating_count: 2 } });
    const profile = await applyAsPro(controls, pro, { license_no: '서울-99999' });
    expect(profile).toMatchObject({ status: 'pending', was_verified: true, rating_avg: 4.5 });
  });

  test('a change of area keeps the verification and the introduction', async () => {
    await approvePro();
    const before = await getProfile();
    await controls.call(pro, updateProSettingsContract, { area: { ...SAMPLE_AREA, radius_km: 50 } });
    expect(await getProfile()).toEqual(before);
    expect((await controls.get(paths.serviceArea(pro.id))).radius_km).toBe(50);
  });

  test('a radius outside 1 to 50 km, a center abroad and no category are refused', async () => {
    const areas = [{ radius_km: 0 }, { radius_km: 51 }, { lng: 139.7 }].map((changes) => ({
      area: { ...SAMPLE_AREA, ...changes },
    }));
    for (const input of [...areas, { categories: [] }]) {
      await expect(controls.call(pro, updateProSettingsContract, input)).rejects.toMatchObject({
        reason: 'invalid_input',
      });
    }
  });

  test('the introduction is masked', async () => {
    await controls.call(pro, updateProSettingsContract, { introduction: '문의 010-1234-5678' });
    expect((await getProfile()).introduction).toMatch(/^문의 \D+$/);
  });

  test('a suspended professional cannot resubmit', async () => {
    await suspendPro(pro);
    await expect(applyAsPro(controls, pro)).rejects.toMatchObject({ reason: 'invalid_status' });
  });

  test('restoring a professional who was never approved does not verify them', async () => {
    await suspendPro(pro);
    await controls.call(operator, restoreProContract, { pro_id: pro.id, reason: '소명을 확인했어요.' });
    expect(await getProfile()).toMatchObject({ status: 'rejected', was_verified: false });
  });

  test('the reason of a restoration is logged, and is not shown as a rejection reason', async () => {
    await suspendPro(pro);
    await controls.call(operator, restoreProContract, { pro_id: pro.id, reason: '소명을 확인했어요.' });
    expect(await controls.list({ collection: collections.operatorActions })).toContainEqual(
      expect.objectContaining({ kind: 'restore_pro', reason: '소명을 확인했어요.' }),
    );
    expect((await controls.get(paths.proCredentials(pro.id))).reject_reason).toBeNull();
  });
});

test('the rejection of a changed license reverts an unpaid acceptance', async () => {
  const { pro, quote } = await createAcceptedRequest(controls);
  const { submitted_at } = await applyAsPro(controls, pro);
  await controls.call(operator, rejectProContract, { pro_id: pro.id, submitted_at, reason: '만료된 자격증' });
  expect((await controls.get(paths.quote(quote.id))).status).toBe('withdrawn');
});

describe('a suspension', () => {
  test('withdraws the sent quotes', async () => {
    const { pros, quotes } = await createQuotedRequest(controls);
    await suspendPro(pros[0]);
    expect((await controls.get(paths.quote(quotes[0].id))).status).toBe('withdrawn');
  });

  test('reverts an unpaid acceptance and withdraws its quote', async () => {
    const { pro, request, quote } = await createAcceptedRequest(controls);
    await suspendPro(pro);
    expect(await controls.get(paths.request(request.id))).toMatchObject({
      status: 'quoted',
      acceptance: null,
      quote_count: 0,
    });
    expect((await controls.get(paths.quote(quote.id))).status).toBe('withdrawn');
  });

  test('moves an active job to disputed', async () => {
    const { pro, job } = await createPaidJob(controls);
    await suspendPro(pro);
    expect((await controls.get(paths.job(job.id))).status).toBe('disputed');
  });
});

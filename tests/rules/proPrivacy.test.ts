import { readFileSync } from 'node:fs';

import { getNearbyRequestContract, listFeedContract, paths } from '@bulbit/domain';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { LOOPBACK_HOST, PORTS } from '../../dev/emulators/settings';
import { SAMPLE_ADDRESS } from '../../dev/scenarios/location';
import { acceptSampleQuote, payForTarget, startSamplePayment } from '../../dev/scenarios/payment';
import { createVerifiedPro } from '../../dev/scenarios/pro';
import { createSampleLines, sendSampleQuote } from '../../dev/scenarios/quote';
import { submitSampleRequest } from '../../dev/scenarios/request';
import { setUpBackend } from '../support/functions';
import { writeVerifiedPro } from '../support/pros';

const { controls, dependencies, projectId } = setUpBackend();

const ADDRESS = { ...SAMPLE_ADDRESS, lat: 37.556789, lng: 126.901234, is_approximate: false };
const PRIVATE_VALUES = ['월드컵로13길', '502호', '37.556789', '126.901234', '23456789', '2345-6789'];
const COMPETITOR_TOTAL_KRW = 136_999;

let environment;
beforeAll(async () => {
  setLogLevel('silent');
  const rules = readFileSync('firestore.rules', 'utf8');
  environment = await initializeTestEnvironment({
    projectId,
    firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules },
  });
});
afterAll(() => environment.cleanup());

async function listDocumentPaths(parent = dependencies.database.firestore) {
  const documentLists = await Promise.all(
    (await parent.listCollections()).map((collection) => collection.listDocuments()),
  );
  const pathLists = await Promise.all(
    documentLists.flat().map(async (document) => [document.path, ...(await listDocumentPaths(document))]),
  );
  return pathLists.flat();
}

/** Tries every stored document as `pro`, and returns the text of those that the rules allow. */
async function readAllowedDocuments(pro) {
  const firestore = environment.authenticatedContext(pro.id, { role: 'pro' }).firestore();
  const results = await Promise.allSettled(
    (await listDocumentPaths()).map((path) => firestore.doc(path).get()),
  );
  expect(results.filter(({ reason }) => reason && reason.code !== 'permission-denied')).toEqual([]);
  return JSON.stringify(results.map(({ value }) => value?.data()));
}

async function callReads(pro, request) {
  const feed = await controls.call(pro, listFeedContract, {});
  const view = await controls.call(pro, getNearbyRequestContract, { request_id: request.id });
  return JSON.stringify([feed, view]);
}

const findPrivateValues = (text) => PRIVATE_VALUES.filter((value) => text.includes(value));

test('nothing that a professional can read or call holds the address, coordinates or phone number until payment', async () => {
  const pro = await createVerifiedPro(controls);
  await controls.write({ [paths.user(pro.id)]: { push_token: 'token' } });
  const customer = await controls.createUser('customer', { phone: '+821023456789' });
  const request = await submitSampleRequest(controls, customer, {
    address: ADDRESS,
    note: '010-2345-6789로 전화 주세요, 101동 502호',
    tasks: [{ category: 'other', quantity: 1, detail: '502호 현관, 01023456789' }],
  });
  const target = { kind: 'request', id: request.id };

  const repliesBeforeQuote = await callReads(pro, request);
  const quote = await sendSampleQuote(controls, pro, request);
  await acceptSampleQuote(controls, customer, quote);
  await startSamplePayment(controls, customer, target);
  const visibleText = [
    repliesBeforeQuote,
    JSON.stringify([quote, await controls.listPushes()]),
    await callReads(pro, request),
    await readAllowedDocuments(pro),
  ].join();
  expect(visibleText).toContain('망원동');
  expect(findPrivateValues(visibleText)).toEqual([]);
  expect(visibleText).not.toContain(String(request.lng));

  await payForTarget(controls, customer, target);
  expect(findPrivateValues(await readAllowedDocuments(pro))).toEqual(PRIVATE_VALUES);
});

test("nothing that a professional can read or call holds a competitor's total", async () => {
  const [pro, competitor] = [await writeVerifiedPro(controls), await writeVerifiedPro(controls)];
  const request = await submitSampleRequest(controls, await controls.createUser('customer'));
  await sendSampleQuote(controls, pro, request);
  const lines = createSampleLines(request, COMPETITOR_TOTAL_KRW - 137_000);
  await sendSampleQuote(controls, competitor, request, { lines });

  const visibleText = (await callReads(pro, request)) + (await readAllowedDocuments(pro));
  expect(visibleText).toContain(':137000');
  expect(visibleText).not.toContain(`:${COMPETITOR_TOTAL_KRW}`);
});

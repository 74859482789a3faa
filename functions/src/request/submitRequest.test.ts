import { randomUUID } from 'node:crypto';

import {
  addDays,
  cancelRequestContract,
  collections,
  DAY_MS,
  getDistanceKm,
  getSeoulDate,
  LIMITS,
  paths,
  snapToGrid,
} from '@bulbit/domain';
import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';

import { SAMPLE_ADDRESS } from '../../../dev/scenarios/location';
import { createMaterial } from '../../../dev/scenarios/material';
import { uploadSamplePhoto } from '../../../dev/scenarios/media';
import { createVerifiedPro } from '../../../dev/scenarios/pro';
import { submitSampleRequest } from '../../../dev/scenarios/request';
import { setUpBackend } from '../../../tests/support/functions';

const { controls } = setUpBackend();

let customer;
beforeEach(async () => {
  customer = await controls.createUser('customer');
});

const submitRequest = (overrides) => submitSampleRequest(controls, customer, overrides);
const listRequests = () => controls.list({ collection: collections.requests });
const pickMaterial = ({ id, price_krw }) => [{ material_id: id, quantity: 2, price_krw }];

function writeOpenRequests(count, expiresAt) {
  const fields = { customer_id: customer.id, status: 'open', expires_at: expiresAt };
  return controls.write(
    Object.fromEntries(range(count).map((index) => [paths.request(`r${index}`), fields])),
  );
}

test('a new request is open and listed for 7 days', async () => {
  const request = await submitRequest();
  expect(request).toMatchObject({
    status: 'open',
    is_listed: true,
    categories: ['lighting', 'leakage_check'],
  });
  expect(request.expires_at - request.created_at).toBe(7 * DAY_MS);
});

test('the public position is on the grid, and the exact address is private', async () => {
  const request = await submitRequest();
  expect(request).toMatchObject(snapToGrid(SAMPLE_ADDRESS));
  expect(getDistanceKm(request, SAMPLE_ADDRESS)).toBeGreaterThan(0);
  expect(JSON.stringify(request)).not.toMatch(/월드컵로|502호/);
  expect((await controls.get(paths.requestContact(request.id))).address).toEqual(SAMPLE_ADDRESS);
});

test('the street is masked when the note repeats it', async () => {
  expect((await submitRequest({ note: `${SAMPLE_ADDRESS.street} 정문이에요` })).note).toBe('*** 정문이에요');
});

test('failure case 18: free text is stored masked, with the originals in the private document', async () => {
  const note = '010-1234-5678로 전화 주세요, 101동 502호, 등 12개 220V';
  const request = await submitRequest({
    note,
    tasks: [{ category: 'other', quantity: 1, detail: '환풍기 kim@example.com' }],
  });

  expect(request).toMatchObject({
    note: '***로 전화 주세요, ***, 등 12개 220V',
    tasks: [{ detail: '환풍기 ***' }],
  });
  expect(await controls.get(paths.requestContact(request.id))).toMatchObject({
    note,
    task_details: { [request.tasks[0].id]: '환풍기 kim@example.com' },
  });
});

test("the district's name comes from its code and not from the caller", async () => {
  const name = { ko: '010-1234-5678', en: 'Call me' };
  const request = await submitRequest({
    address: { ...SAMPLE_ADDRESS, district: { ...SAMPLE_ADDRESS.district, name } },
  });
  expect(request.district).toEqual(SAMPLE_ADDRESS.district);
});

test('concurrent calls with one id create one request', async () => {
  const request_id = randomUUID();
  await Promise.all([submitRequest({ request_id }), submitRequest({ request_id })]);
  expect(await listRequests()).toHaveLength(1);
});

test('a repeated call succeeds even after its preferred date has passed', async () => {
  const input = {
    request_id: randomUUID(),
    preferred_dates: [addDays(getSeoulDate(await controls.getTime()), 1)],
  };
  const request = await submitRequest(input);
  await controls.advanceClock(3 * DAY_MS);
  expect(await submitRequest(input)).toEqual(request);
});

test('a matching professional is notified once, also when the call is repeated', async () => {
  const { lat, lng, district } = SAMPLE_ADDRESS;
  const pro = await createVerifiedPro(controls, { area: { lat, lng, district, radius_km: 10 } });
  await controls.write({ [paths.user(pro.id)]: { push_token: 'token' } });
  const { id } = await submitRequest();
  await submitRequest({ request_id: id });
  expect(await controls.listPushes()).toHaveLength(1);
});

test("another customer's id is refused", async () => {
  const { id } = await submitSampleRequest(controls, await controls.createUser('customer'));
  await expect(submitRequest({ request_id: id })).rejects.toMatchObject({ reason: 'forbidden' });
});

test('a professional cannot submit', async () => {
  const pro = await controls.createUser('pro');
  await expect(submitSampleRequest(controls, pro)).rejects.toMatchObject({ reason: 'forbidden' });
});

test("another customer's photo is refused", async () => {
  const key = await uploadSamplePhoto(controls, await controls.createUser('customer'), 'request');
  await expect(submitRequest({ photo_keys: [key] })).rejects.toMatchObject({ reason: 'forbidden' });
});

test("a material's price stays as it was at submission", async () => {
  const material = await createMaterial(controls);
  const { id } = await submitRequest({ materials: pickMaterial(material) });
  await controls.write({ [paths.material(material.id)]: { price_krw: 30_000 } });
  expect((await controls.get(paths.request(id))).materials).toMatchObject([
    { quantity: 2, price_krw: 25_000 },
  ]);
});

test('a price that the customer did not see is refused', async () => {
  const materials = pickMaterial({ ...(await createMaterial(controls)), price_krw: 24_000 });
  await expect(submitRequest({ materials })).rejects.toMatchObject({ reason: 'material_price_changed' });
});

test('a material of another task is refused', async () => {
  const materials = pickMaterial(await createMaterial(controls, { category: 'outlet_switch' }));
  await expect(submitRequest({ materials })).rejects.toMatchObject({ reason: 'material_outside_tasks' });
});

const LIGHT = { category: 'lighting', quantity: 1 };

test.each([
  ['no task', { tasks: [] }, 'invalid_input'],
  ['a task twice', { tasks: [LIGHT, LIGHT] }, 'invalid_input'],
  ['a quantity of 100', { tasks: [{ ...LIGHT, quantity: 100 }] }, 'invalid_input'],
  ['two leakage checks', { tasks: [{ category: 'leakage_check', quantity: 2 }] }, 'invalid_input'],
  ['a detail of another task', { tasks: [{ ...LIGHT, detail_codes: ['doorbell'] }] }, 'invalid_input'],
  ['a note of 1,001 characters', { note: '가'.repeat(1001) }, 'invalid_input'],
  [
    'a position in 강남 with the district 망원동',
    { address: { ...SAMPLE_ADDRESS, lat: 37.5, lng: 127.03 } },
    'request_district_unknown',
  ],
  ['a position in Tokyo', { address: { ...SAMPLE_ADDRESS, lat: 35.68, lng: 139.69 } }, 'invalid_input'],
  ['a past date', { preferred_dates: ['2020-01-01'] }, 'preferred_date_out_of_range'],
  [
    'an unknown district',
    { address: { ...SAMPLE_ADDRESS, district: { ...SAMPLE_ADDRESS.district, code: '0000000000' } } },
    'request_district_unknown',
  ],
])('a request with %s is refused', async (_, overrides, reason) => {
  await expect(submitRequest(overrides)).rejects.toMatchObject({ reason });
});

test('of three submissions one below the open-request limit, one succeeds', async () => {
  await writeOpenRequests(LIMITS.openRequestCount - 1, (await controls.getTime()) + DAY_MS);
  const results = await Promise.allSettled([submitRequest(), submitRequest(), submitRequest()]);

  expect(results.flatMap(({ reason: error }) => error?.reason ?? [])).toEqual(
    Array(2).fill('too_many_open_requests'),
  );
  expect(await listRequests()).toHaveLength(LIMITS.openRequestCount);
});

test('overdue requests do not count as open', async () => {
  await writeOpenRequests(LIMITS.openRequestCount, (await controls.getTime()) - 1);
  expect((await submitRequest()).status).toBe('open');
});

test('the 21st request of a day is refused until a day has passed', async () => {
  for (let index = 0; index < LIMITS.requestsPerDay; index += 1) {
    await controls.call(customer, cancelRequestContract, { request_id: (await submitRequest()).id });
  }
  await expect(submitRequest()).rejects.toMatchObject({ reason: 'daily_request_limit' });
  await controls.advanceClock(DAY_MS);
  expect((await submitRequest()).status).toBe('open');
});

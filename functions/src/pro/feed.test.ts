import {
  collections,
  DAY_MS,
  getDistanceKm,
  getNearbyRequestContract,
  listFeedContract,
  paths,
  setUserBlockContract,
  updateProSettingsContract,
} from '@bulbit/domain';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { SAMPLE_AREA } from '../../../dev/scenarios/pro';
import { sendSampleQuote } from '../../../dev/scenarios/quote';
import { submitSampleRequest } from '../../../dev/scenarios/request';
import { setUpBackend } from '../../../tests/support/functions';
import { writeVerifiedPro } from '../../../tests/support/pros';

const { controls } = setUpBackend();

const submitRequest = async () => submitSampleRequest(controls, await controls.createUser('customer'));

async function listPages(pro, category) {
  const pages = [];
  let cursor = null;
  do {
    const page = await controls.call(pro, listFeedContract, { category, cursor });
    pages.push(page.requests.map(({ id }) => id));
    cursor = page.next_cursor;
  } while (cursor);
  return pages;
}

/** Writes requests around `SAMPLE_AREA`. Many share a creation time, which a cursor must not skip. */
async function writeScatteredRequests() {
  const template = await submitRequest();
  const arbitrary = fc.record({
    latOffset: fc.integer({ min: -110, max: 110 }),
    lngOffset: fc.integer({ min: -140, max: 140 }),
    ageMs: fc.integer({ min: 1, max: 12 }),
    categories: fc.subarray(['lighting', 'outlet_switch', 'other'], { minLength: 1 }),
    status: fc.constantFrom('open', 'open', 'quoted', 'cancelled'),
  });
  const requests = fc.sample(fc.noBias(arbitrary), { seed: 4, numRuns: 240 }).map((sample, index) => ({
    ...template,
    id: `request-${index}`,
    lat: SAMPLE_AREA.lat + sample.latOffset / 1000,
    lng: SAMPLE_AREA.lng + sample.lngOffset / 1000,
    created_at: template.created_at - sample.ageMs,
    categories: sample.categories,
    status: sample.status,
    is_listed: sample.status !== 'cancelled',
  }));
  await controls.write(Object.fromEntries(requests.map((request) => [paths.request(request.id), request])));
  return [template, ...requests];
}

describe('the feed', () => {
  test.each([
    [['lighting', 'other'], null],
    [['lighting', 'other'], 'other'],
    [['lighting', 'breaker_panel', 'leakage_check', 'other'], null],
  ])('pages for %j with the filter %s equal a brute-force haversine search', async (categories, filter) => {
    const expectedCategories = filter ? [filter] : categories;
    const requests = await writeScatteredRequests();
    const pro = await writeVerifiedPro(controls, { categories });
    const expectedIds = requests
      .filter((request) => request.status !== 'cancelled' && getDistanceKm(SAMPLE_AREA, request) <= 10)
      .filter((request) => request.categories.some((category) => expectedCategories.includes(category)))
      .sort((a, b) => b.created_at - a.created_at || (a.id < b.id ? 1 : -1))
      .map(({ id }) => id);

    const pages = await listPages(pro, filter);

    expect(pages.length).toBeGreaterThan(2);
    expect(pages.slice(0, -1).map((page) => page.length)).toEqual(range(pages.length - 1).map(() => 20));
    expect(pages.flat()).toEqual(expectedIds);
  });

  test('a filter outside the own categories lists nothing', async () => {
    await submitRequest();
    expect(await listPages(await writeVerifiedPro(controls, { categories: ['other'] }), 'lighting')).toEqual([
      [],
    ]);
  });

  test('a request whose customer blocks the professional is not listed', async () => {
    const { customer_id } = await submitRequest();
    const pro = await writeVerifiedPro(controls, { was_verified: true });
    await controls.call({ id: customer_id }, setUserBlockContract, { user_id: pro.id, is_blocked: true });
    expect(await listPages(pro)).toEqual([[]]);
  });

  test('an expired request is not listed, even before the sweep', async () => {
    await submitRequest();
    await controls.advanceClock(7 * DAY_MS);
    expect(await listPages(await writeVerifiedPro(controls))).toEqual([[]]);
  });

  test('a pending professional and one who has not applied are refused', async () => {
    for (const pro of [
      await writeVerifiedPro(controls, { status: 'pending' }),
      await controls.createUser('pro'),
    ]) {
      await expect(listPages(pro)).rejects.toMatchObject({ reason: 'pro_not_verified' });
    }
  });
});

describe('the request view', () => {
  test('is refused outside the service area', async () => {
    const request = await submitRequest();
    const pro = await writeVerifiedPro(controls, { area: { ...SAMPLE_AREA, radius_km: 1 } });
    const call = controls.call(pro, getNearbyRequestContract, { request_id: request.id });
    await expect(call).rejects.toMatchObject({ reason: 'request_not_matching' });
  });

  test('stays open to a professional who has quoted and then moved away', async () => {
    const request = await submitRequest();
    const pro = await writeVerifiedPro(controls, { introduction: null });
    await sendSampleQuote(controls, pro, request);
    await controls.call(pro, updateProSettingsContract, { area: { ...SAMPLE_AREA, radius_km: 1 } });
    expect(await controls.call(pro, getNearbyRequestContract, { request_id: request.id })).toMatchObject({
      request: { id: request.id, has_quoted: true },
      refusal_reason: 'request_not_matching',
    });
  });
});

describe('a new request', () => {
  async function listNotifiedIds() {
    const notifications = await controls.list({ collection: collections.notifications });
    return notifications.map(({ user_id }) => user_id).sort();
  }

  test('notifies only the matching professionals', async () => {
    const matchingPro = await writeVerifiedPro(controls);
    await writeVerifiedPro(controls, { status: 'suspended' });
    await writeVerifiedPro(controls, { categories: ['other'] });
    // The request is inside this area's bounding box and outside its circle.
    await writeVerifiedPro(controls, { area: { lat: 37.48, lng: 126.8, radius_km: 10 } });
    await submitRequest();
    expect(await listNotifiedIds()).toEqual([matchingPro.id]);
  });

  test('notifies more professionals than one page holds', async () => {
    const pros = await Promise.all(range(53).map(() => writeVerifiedPro(controls)));
    await submitRequest();
    expect(await listNotifiedIds()).toEqual(pros.map(({ id }) => id).sort());
  });
});

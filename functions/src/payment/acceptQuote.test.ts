import {
  acceptQuoteContract,
  collections,
  DAY_MS,
  DURATIONS_MS,
  MINUTE_MS,
  paths,
  undoAcceptanceContract,
} from '@bulbit/domain';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { SAMPLE_ADDRESS } from '../../../dev/scenarios/location';
import { createMaterial } from '../../../dev/scenarios/material';
import { acceptSampleQuote, beginCheckout, createAcceptedRequest } from '../../../dev/scenarios/payment';
import { createQuotedRequest } from '../../../dev/scenarios/quote';
import { setUpBackend } from '../../../tests/support/functions';
import { acceptQuote as acceptQuoteCallable } from './acceptQuote';
import { revertUserAcceptances } from './closeUnpaid';

const { controls, dependencies, clock } = setUpBackend();

afterEach(() => vi.restoreAllMocks());

function acceptQuote({ customer, quotes }, overrides = {}) {
  const input = { quote_id: quotes[0].id, amount_krw: quotes[0].total_krw, dropped_material_ids: [] };
  return controls.call(customer, acceptQuoteContract, { ...input, ...overrides });
}

async function createRequestWithMaterial() {
  const material = await createMaterial(controls, { stock: 5 });
  const materials = [{ material_id: material.id, quantity: 2, price_krw: 25_000 }];
  return { material, ...(await createQuotedRequest(controls, { request: { materials } })) };
}

const getStock = async (material) => (await controls.get(paths.material(material.id))).stock;
const getRequest = (request) => controls.get(paths.request(request.id));
const getQuoteStatus = async (quote) => (await controls.get(paths.quote(quote.id))).status;

describe('acceptQuote', () => {
  test('is refused without a payment gateway', async () => {
    const { customer, quotes } = await createQuotedRequest(controls);
    const input = { quote_id: quotes[0].id, amount_krw: quotes[0].total_krw, dropped_material_ids: [] };
    await expect(
      acceptQuoteCallable.invoke({ ...dependencies, paymentGateway: null }, { uid: customer.id }, input),
    ).rejects.toMatchObject({ reason: 'payment_unavailable' });
  });

  test('unlists the request, starts the 30 minutes and tells the professional', async () => {
    const { request, quote, pro } = await createAcceptedRequest(controls);

    const { status, is_listed, acceptance } = await getRequest(request);
    expect([status, is_listed]).toEqual(['accepted', false]);
    expect(acceptance.payment_due_at - acceptance.accepted_at).toBe(30 * MINUTE_MS);
    expect(await controls.find(paths.notification(`${pro.id}:quote_accepted:${quote.id}`))).not.toBeNull();
  });

  test('reserves stock once when it is repeated', async () => {
    const scenario = await createRequestWithMaterial();
    await acceptQuote(scenario, { amount_krw: 187_000 });
    await acceptQuote(scenario, { amount_krw: 187_000 });
    expect(await getStock(scenario.material)).toBe(3);
  });

  test('names a sold-out material, and accepts once it is dropped', async () => {
    const { material, ...scenario } = await createRequestWithMaterial();
    await controls.write({ [paths.material(material.id)]: { stock: 1 } });

    await expect(acceptQuote(scenario, { amount_krw: 187_000 })).rejects.toMatchObject({
      reason: 'material_unavailable',
      details: { material_id: material.id },
    });
    await acceptQuote(scenario, { dropped_material_ids: [material.id] });
    expect((await getRequest(scenario.request)).acceptance.materials).toEqual([]);
  });

  test('refuses an amount that differs from the total', async () => {
    const scenario = await createQuotedRequest(controls);
    await expect(acceptQuote(scenario, { amount_krw: 1000 })).rejects.toMatchObject({
      reason: 'payment_amount_changed',
    });
  });

  test('refuses everyone but the customer of the request', async () => {
    const { quotes, pros } = await createQuotedRequest(controls);
    for (const customer of [pros[0], await controls.createUser('customer')]) {
      await expect(acceptQuote({ customer, quotes })).rejects.toMatchObject({ reason: 'forbidden' });
    }
  });

  test('refuses a professional who is no longer verified', async () => {
    const scenario = await createQuotedRequest(controls);
    await controls.write({ [paths.pro(scenario.pros[0].id)]: { status: 'pending' } });
    await expect(acceptQuote(scenario)).rejects.toMatchObject({ reason: 'acceptance_pro_unavailable' });
  });

  test('requires the missing contact details, and stores them without replacing the others', async () => {
    const scenario = await createQuotedRequest(controls, {
      request: { address: { ...SAMPLE_ADDRESS, unit: '' } },
    });
    const contactPath = paths.requestContact(scenario.request.id);
    await controls.write({ [contactPath]: { phone: null } });

    await expect(acceptQuote(scenario, { unit: '502호' })).rejects.toMatchObject({
      reason: 'acceptance_contact_missing',
      details: { field: 'phone' },
    });
    await acceptQuote(scenario, { street: '다른로 1', unit: ' 502호 ', phone: '010 1234 5678' });
    expect(await controls.get(contactPath)).toMatchObject({
      address: { street: SAMPLE_ADDRESS.street, unit: '502호' },
      phone: '+821012345678',
    });
  });

  test('failure case 5: refuses at 15:00:00Z what it accepts at 14:59:59Z', async () => {
    await controls.setTime(Date.parse('2027-01-09T03:00:00Z'));
    const scenario = await createQuotedRequest(controls);
    expect(scenario.quotes[0].valid_until).toBe('2027-01-14');

    const getTime = vi.spyOn(clock, 'getTime').mockReturnValue(Date.parse('2027-01-14T15:00:00Z'));
    await expect(acceptQuote(scenario)).rejects.toMatchObject({ reason: 'acceptance_quote_expired' });
    getTime.mockReturnValue(Date.parse('2027-01-14T14:59:59Z'));
    await expect(acceptQuote(scenario)).resolves.toBeNull();
  });

  test('failure case 14: quotes A and B accepted together give one acceptance', async () => {
    const { customer, quotes } = await createQuotedRequest(controls, { quoteCount: 2 });
    const results = await Promise.allSettled(
      quotes.map((quote) => acceptQuote({ customer, quotes: [quote] })),
    );

    expect(results.flatMap((result) => result.reason?.reason ?? [])).toEqual(['acceptance_exists']);
    expect((await Promise.all(quotes.map(getQuoteStatus))).sort()).toEqual(['accepted', 'sent']);
  });
});

describe('reverting an acceptance', () => {
  test('undo restores the request, the quote and the stock, once', async () => {
    const { customer, request, quotes, material } = await createRequestWithMaterial();
    await acceptSampleQuote(controls, customer, quotes[0]);
    await controls.call(customer, undoAcceptanceContract, { quote_id: quotes[0].id });
    await controls.call(customer, undoAcceptanceContract, { quote_id: quotes[0].id });

    expect(await getRequest(request)).toEqual(request);
    expect(await getQuoteStatus(quotes[0])).toBe('sent');
    expect(await getStock(material)).toBe(5);
  });

  test('undo honors a payment that the app never reported', async () => {
    const { customer, request, quote, target } = await createAcceptedRequest(controls);
    await beginCheckout(controls, customer, target);

    await expect(
      controls.call(customer, undoAcceptanceContract, { quote_id: quote.id }),
    ).rejects.toMatchObject({
      reason: 'payment_already_made',
    });
    expect((await getRequest(request)).status).toBe('paid');
  });

  test('the sweep reverts after 30 minutes and not before', async () => {
    const { request } = await createAcceptedRequest(controls);
    await controls.advanceClock(28 * MINUTE_MS);
    await controls.runSweeps();
    expect((await getRequest(request)).status).toBe('accepted');

    await controls.advanceClock(2 * MINUTE_MS);
    await controls.runSweeps();
    expect((await getRequest(request)).status).toBe('quoted');
  });

  test('a request whose 7 days passed during the window expires with its quotes', async () => {
    const { request, quote, customer } = await createAcceptedRequest(controls);
    await controls.advanceClock(7 * DAY_MS + DURATIONS_MS.paymentWindow);
    await revertUserAcceptances(dependencies, customer);

    expect(await getRequest(request)).toMatchObject({ status: 'expired', is_listed: false, quote_count: 0 });
    expect(await getQuoteStatus(quote)).toBe('expired');
  });

  test("reverting a professional's acceptances tells both parties", async () => {
    const { pro, customer } = await createAcceptedRequest(controls);
    await revertUserAcceptances(dependencies, pro);

    const notifications = await controls.list({
      collection: collections.notifications,
      where: [['event', '==', 'acceptance_reverted']],
    });
    expect(notifications.map(({ user_id }) => user_id).sort()).toEqual([pro.id, customer.id].sort());
  });
});

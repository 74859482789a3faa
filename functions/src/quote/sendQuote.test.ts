import { randomUUID } from 'node:crypto';

import {
  addDays,
  collections,
  DAY_MS,
  getSeoulDate,
  getSeoulInstant,
  getThreadId,
  paths,
  withdrawQuoteContract,
} from '@bulbit/domain';
import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';

import { SAMPLE_AREA } from '../../../dev/scenarios/pro';
import { createSampleLines, sendSampleQuote } from '../../../dev/scenarios/quote';
import { submitSampleRequest } from '../../../dev/scenarios/request';
import { setUpBackend } from '../../../tests/support/functions';
import { writeVerifiedPro } from '../../../tests/support/pros';

const { controls } = setUpBackend();

let customer;
let request;
let pro;

beforeEach(async () => {
  await controls.setTime(getSeoulInstant('2030-03-04', '10:00'));
  customer = await controls.createUser('customer');
  request = await submitSampleRequest(controls, customer);
  pro = await writeVerifiedPro(controls);
});

const sendQuote = (overrides, sender = pro) => sendSampleQuote(controls, sender, request, overrides);
const getRequest = () => controls.get(paths.request(request.id));
const getStatus = async (quote) => (await controls.get(paths.quote(quote.id))).status;
const listQuotes = () => controls.list({ collection: collections.quotes });

test('the server computes the total and the fee', async () => {
  expect(await sendQuote({ total_krw: 1, fee_krw: 0 })).toMatchObject({
    total_krw: 137_000,
    fee_krw: 13_700,
  });
});

test('the first quote marks the request as quoted and opens the thread', async () => {
  const quote = await sendQuote();
  expect(await getRequest()).toMatchObject({ status: 'quoted', quote_count: 1, lowest_quote_krw: 137_000 });
  expect(await controls.get(paths.thread(getThreadId(request.id, pro.id)))).toMatchObject({
    quote_id: quote.id,
  });
});

test('the note is masked', async () => {
  const { note } = await sendQuote({ note: '010-1234-5678로 전화 주세요. 등 12개' });
  expect(note).not.toContain('5678');
  expect(note).toContain('12개');
});

test('an amount outside 0 to 10,000,000, a fraction and a total of 0 are refused', async () => {
  const zeroLines = request.tasks.map(({ id }) => ({
    task_id: id,
    travel_krw: 0,
    material_krw: 0,
    labor_krw: 0,
  }));
  const sendLaborQuote = (labor_krw) => sendQuote({ lines: [{ ...zeroLines[0], labor_krw }, zeroLines[1]] });
  for (const laborKrw of [-1, 10_000_001, 35.5, 0]) {
    await expect(sendLaborQuote(laborKrw)).rejects.toMatchObject({ reason: 'invalid_input' });
  }
  expect((await sendLaborQuote(10_000_000)).total_krw).toBe(10_000_000);
});

test('every task needs exactly one line', async () => {
  const [first, second] = createSampleLines(request);
  for (const lines of [[first], [first, first], [first, second, { ...first, task_id: 'unknown' }]]) {
    await expect(sendQuote({ lines })).rejects.toMatchObject({ reason: 'quote_lines_mismatch' });
  }
});

test('a past date is refused', async () => {
  const yesterday = addDays(getSeoulDate(await controls.getTime()), -1);
  for (const overrides of [{ valid_until: yesterday }, { earliest_visit: yesterday }]) {
    await expect(sendQuote(overrides)).rejects.toMatchObject({ reason: 'quote_date_out_of_range' });
  }
});

test('sending applies the matching rule', async () => {
  const distantPro = await writeVerifiedPro(controls, { area: { ...SAMPLE_AREA, lat: 36.5 } });
  await expect(sendQuote({}, distantPro)).rejects.toMatchObject({ reason: 'request_not_matching' });
});

test('a customer cannot send a quote', async () => {
  await expect(sendQuote({}, customer)).rejects.toMatchObject({ reason: 'forbidden' });
});

test('a professional whom the customer has blocked cannot send a quote', async () => {
  await controls.write({ [paths.block(customer.id, pro.id)]: { id: pro.id } });
  await expect(sendQuote()).rejects.toMatchObject({ reason: 'request_not_quotable' });
});

test('an expired request takes no quote, even before the sweep', async () => {
  await controls.advanceClock(7 * DAY_MS);
  await expect(sendQuote()).rejects.toMatchObject({ reason: 'request_not_quotable' });
});

test('a repeated call returns the first quote', async () => {
  const id = randomUUID();
  const quote = await sendQuote({ id });
  expect(await sendQuote({ id })).toEqual(quote);
  expect(await listQuotes()).toHaveLength(1);
});

test("another professional's quote id is refused", async () => {
  const { id } = await sendQuote();
  await expect(sendQuote({ id }, await writeVerifiedPro(controls))).rejects.toMatchObject({
    reason: 'forbidden',
  });
});

test('a second active quote is refused', async () => {
  await sendQuote();
  await expect(sendQuote()).rejects.toMatchObject({ reason: 'quote_already_sent' });
});

test('a replacement withdraws the old quote and uses no new slot', async () => {
  const old = await sendQuote();
  await sendQuote({ replaces_quote_id: old.id, lines: createSampleLines(request, 3000) });
  expect(await getStatus(old)).toBe('withdrawn');
  expect(await getRequest()).toMatchObject({
    quoted_pro_ids: [pro.id],
    quote_count: 1,
    lowest_quote_krw: 140_000,
  });
});

test("a withdrawal updates the request's count and lowest total", async () => {
  const cheapest = await sendQuote();
  await sendQuote({ lines: createSampleLines(request, 3000) }, await writeVerifiedPro(controls));
  await controls.call(pro, withdrawQuoteContract, { quote_id: cheapest.id });
  expect(await getRequest()).toMatchObject({ quote_count: 1, lowest_quote_krw: 140_000 });
});

test("a professional cannot withdraw another's quote", async () => {
  const { id } = await sendQuote();
  const call = controls.call(await writeVerifiedPro(controls), withdrawQuoteContract, { quote_id: id });
  await expect(call).rejects.toMatchObject({ reason: 'forbidden' });
});

test('the sweep expires a quote once its last day in Seoul has ended', async () => {
  const quote = await sendQuote();
  await controls.setTime(getSeoulInstant(quote.valid_until, '23:55'));
  await controls.runSweeps();
  expect(await getStatus(quote)).toBe('sent');

  await controls.setTime(getSeoulInstant(addDays(quote.valid_until, 1)));
  await controls.runSweeps();
  expect(await getStatus(quote)).toBe('expired');
  expect(await getRequest()).toMatchObject({ quote_count: 0, lowest_quote_krw: null });
});

test('three concurrent quotes on a request that has 9 leave exactly 10', async () => {
  const pros = await Promise.all(range(12).map(() => writeVerifiedPro(controls)));
  for (const sender of pros.slice(0, 9)) await sendQuote({}, sender);

  const results = await Promise.allSettled(pros.slice(9).map((sender) => sendQuote({}, sender)));

  expect(await listQuotes()).toHaveLength(10);
  expect(results.flatMap((result) => result.reason?.reason ?? [])).toEqual([
    'quote_cap_reached',
    'quote_cap_reached',
  ]);
  expect(await getRequest()).toMatchObject({ is_listed: false, quote_count: 10 });
});

import {
  addDays,
  cancelRequestContract,
  getSeoulDate,
  getThreadId,
  MINUTE_MS,
  withdrawQuoteContract,
} from '@bulbit/domain';

import { sendSampleMessage } from '../scenarios/chat';
import { uploadSamplePhoto } from '../scenarios/media';
import { acceptSampleQuote } from '../scenarios/payment';
import { createSampleLines, sendSampleQuote } from '../scenarios/quote';
import { submitSampleRequest } from '../scenarios/request';
import { submitRequestAt, type SeedContext } from './context';

/** A quoted request that the sweep expires once its seven days have passed, and a cancelled one. */
export async function seedClosedRequests({ controls, customer, pro }: SeedContext): Promise<void> {
  const unansweredRequest = await submitSampleRequest(controls, customer, {
    tasks: [{ category: 'lighting', quantity: 1 }],
  });
  await sendSampleQuote(controls, pro, unansweredRequest);

  const cancelledRequest = await submitSampleRequest(controls, customer, {
    tasks: [{ category: 'outlet_switch', quantity: 1 }],
  });
  const quote = await sendSampleQuote(controls, pro, cancelledRequest);
  await controls.call(pro, withdrawQuoteContract, { quote_id: quote.id });
  await controls.call(customer, cancelRequestContract, { request_id: cancelledRequest.id });
}

/** The professional's feed, and a request of the customer with three quotes to compare. */
export async function seedOpenRequests(context: SeedContext): Promise<void> {
  const { controls, customer, pro, otherCustomers, otherPros, getMaterial } = context;
  const today = getSeoulDate(await controls.getTime());

  const officeRequest = await submitRequestAt(context, otherCustomers[1], '영등포구 여의도동', {
    space_type: 'office',
    tasks: [{ category: 'breaker_panel', quantity: 2, detail_codes: ['add_breaker'] }],
    symptom_codes: ['trips_under_load'],
    preferred_dates: [addDays(today, 6)],
  });
  await sendSampleQuote(controls, otherPros[0], officeRequest);
  await controls.advanceClock(50 * MINUTE_MS);
  await submitRequestAt(context, otherCustomers[2], '마포구 합정동', {
    space_type: 'house',
    tasks: [{ category: 'leakage_check', quantity: 1, detail_codes: ['trips_in_rain'] }],
    symptom_codes: ['trips_in_rain'],
    photo_keys: [await uploadSamplePhoto(controls, otherCustomers[2], 'request')],
  });

  const { id: material_id, price_krw } = getMaterial('room-light-50w');
  const request = await submitSampleRequest(controls, customer, {
    photo_keys: [await uploadSamplePhoto(controls, customer, 'request')],
    preferred_dates: [addDays(today, 3), addDays(today, 6)],
    materials: [{ material_id, price_krw, quantity: 2 }],
    note: '안방과 작은방 등이에요. 주차는 지하에 하시면 돼요.',
  });
  await sendSampleQuote(controls, pro, request);
  await sendSampleQuote(controls, otherPros[0], request, {
    lines: createSampleLines(request, 18_000),
    earliest_visit: addDays(today, 1),
    note: null,
  });
  await sendSampleQuote(controls, otherPros[1], request, {
    lines: createSampleLines(request, 35_000),
    earliest_visit: addDays(today, 6),
    note: null,
  });
  await sendSampleMessage(
    controls,
    pro,
    getThreadId(request.id, pro.id),
    '전기가 나갈 때 쓰고 있던 기기가 있었나요?',
  );

  await controls.advanceClock(50 * MINUTE_MS);
  await submitRequestAt(context, otherCustomers[0], '마포구 연남동', {
    space_type: 'shop',
    note: '카페 영업 전인 오전 9시 전에 부탁드려요.',
    tasks: [
      { category: 'lighting', quantity: 12, detail_codes: ['replace_fixture', 'high_ceiling'] },
      { category: 'outlet_switch', quantity: 3, detail_codes: ['add_outlet'] },
    ],
  });
}

/** An acceptance that awaits payment, with the quote that it will decline. */
export async function seedAcceptedRequest(context: SeedContext): Promise<void> {
  const { controls, pro, otherCustomers, otherPros } = context;
  const request = await submitRequestAt(context, otherCustomers[1], '서대문구 연희동', {
    tasks: [{ category: 'other', quantity: 1 }],
  });
  await sendSampleQuote(controls, otherPros[1], request, { lines: createSampleLines(request, 20_000) });
  await acceptSampleQuote(controls, otherCustomers[1], await sendSampleQuote(controls, pro, request));
}

import { randomUUID } from 'node:crypto';

import {
  addDays,
  getSeoulDate,
  paths,
  sendQuoteContract,
  type ContractInput,
  type Quote,
  type QuoteAmounts,
  type QuoteLine,
  type SubmitRequestInput,
  type User,
  type WorkRequest,
} from '@bulbit/domain';

import type { Controls } from '../functions/controls';
import { createVerifiedPro } from './pro';
import { submitSampleRequest } from './request';

const BUSINESS_NAMES = [
  '밝은전기',
  '한빛전기공사',
  '우리동네 전기',
  '대성전력',
  '새빛조명',
  '든든전기',
  '마포전업사',
  '으뜸전기',
  '한결전기',
  '바른전기',
];

const SAMPLE_AMOUNTS: QuoteAmounts[] = [
  { travel_krw: 20_000, material_krw: 35_000, labor_krw: 40_000 },
  { travel_krw: 0, material_krw: 12_000, labor_krw: 30_000 },
];
const SINGLE_TASK_AMOUNTS: QuoteAmounts = { travel_krw: 20_000, material_krw: 47_000, labor_krw: 70_000 };
const NO_AMOUNTS: QuoteAmounts = { travel_krw: 0, material_krw: 0, labor_krw: 0 };
const EXTRA_LABOR_STEP_KRW = 15_000;

/** Prices any request at 137,000 plus `extraLaborKrw`. */
export function createSampleLines({ tasks }: Pick<WorkRequest, 'tasks'>, extraLaborKrw = 0): QuoteLine[] {
  return tasks.map((task, index) => {
    const amounts = tasks.length === 1 ? SINGLE_TASK_AMOUNTS : (SAMPLE_AMOUNTS[index] ?? NO_AMOUNTS);
    return { ...amounts, task_id: task.id, labor_krw: amounts.labor_krw + (index === 0 ? extraLaborKrw : 0) };
  });
}

/** Sends 137,000, with a visit in 3 days and 5 days of validity. */
export async function sendSampleQuote(
  controls: Controls,
  pro: Pick<User, 'id'>,
  request: Pick<WorkRequest, 'id' | 'tasks'>,
  overrides: Partial<ContractInput<typeof sendQuoteContract>> = {},
): Promise<Quote> {
  const today = getSeoulDate(await controls.getTime());
  return controls.call(pro, sendQuoteContract, {
    id: randomUUID(),
    request_id: request.id,
    lines: createSampleLines(request),
    note: '오전에 방문할 수 있어요. 떼어 낸 자재는 가져가서 버려 드립니다.',
    earliest_visit: addDays(today, 3),
    valid_until: addDays(today, 5),
    ...overrides,
  });
}

export interface QuotedRequestOptions {
  quoteCount?: number;
  request?: Partial<SubmitRequestInput>;
}

export interface QuotedRequest {
  customer: User;
  pros: User[];
  request: WorkRequest;
  quotes: Quote[];
}

/** The first quote is 137,000, and each further one is 15,000 higher. */
export async function createQuotedRequest(
  controls: Controls,
  { quoteCount = 1, request: inputOverrides }: QuotedRequestOptions = {},
): Promise<QuotedRequest> {
  const [customer, operator] = await Promise.all([
    controls.createUser('customer'),
    controls.createUser('operator'),
  ]);
  const request = await submitSampleRequest(controls, customer, inputOverrides);
  const area = { lat: request.lat, lng: request.lng + 0.02, district: request.district, radius_km: 10 };
  const pros = await Promise.all(
    BUSINESS_NAMES.slice(0, quoteCount).map((business_name) =>
      createVerifiedPro(controls, { business_name, area, operator }),
    ),
  );
  const quotes: Quote[] = [];
  for (const [index, pro] of pros.entries()) {
    const lines = createSampleLines(request, index * EXTRA_LABOR_STEP_KRW);
    quotes.push(await sendSampleQuote(controls, pro, request, { lines }));
  }
  return { customer, pros, request: await controls.get(paths.request(request.id)), quotes };
}

import { randomUUID } from 'node:crypto';

import {
  DAY_MS,
  getThreadId,
  HOUR_MS,
  markThreadReadContract,
  MINUTE_MS,
  recordPayoutContract,
  reportContentContract,
  saveBankAccountContract,
  submitReviewContract,
  type Job,
  type JobStatus,
  type SubmitRequestInput,
  type User,
} from '@bulbit/domain';

import { sendSampleMessage } from '../scenarios/chat';
import { advanceJob } from '../scenarios/job';
import { acceptSampleQuote, payForTarget } from '../scenarios/payment';
import { createSampleLines, sendSampleQuote } from '../scenarios/quote';
import { submitSampleRequest } from '../scenarios/request';
import type { SeedContext } from './context';

interface JobSeed {
  customer: User;
  pro: User;
  status: JobStatus;
  /** Also quotes, and is declined by the payment. */
  competitor?: User;
  request: Partial<SubmitRequestInput>;
  extraLaborKrw?: number;
}

export async function seedJob(
  { controls }: SeedContext,
  { customer, pro, competitor, status, request: input, extraLaborKrw }: JobSeed,
): Promise<Job> {
  const request = await submitSampleRequest(controls, customer, input);
  const quote = await sendSampleQuote(controls, pro, request, {
    lines: createSampleLines(request, extraLaborKrw),
  });
  if (competitor)
    await sendSampleQuote(controls, competitor, request, { lines: createSampleLines(request, 40_000) });
  await controls.advanceClock(12 * MINUTE_MS);
  await acceptSampleQuote(controls, customer, quote);
  await payForTarget(controls, customer, { kind: 'request', id: request.id });
  await controls.advanceClock(20 * MINUTE_MS);
  return advanceJob(controls, { customer, pro, job: { id: request.id } }, status);
}

const PAST_JOBS = [
  {
    ageDays: 95,
    category: 'lighting',
    quantity: 6,
    extraLaborKrw: 120_000,
    stars: 5,
    text: '약속 시간에 딱 맞춰 오셨고 정리까지 깔끔했어요.',
  },
  {
    ageDays: 64,
    category: 'breaker_panel',
    quantity: 1,
    extraLaborKrw: 210_000,
    stars: 5,
    text: '왜 차단기가 내려가는지 쉽게 설명해 주셨어요.',
  },
  {
    ageDays: 38,
    category: 'leakage_check',
    quantity: 1,
    extraLaborKrw: 0,
    stars: 4,
    text: '원인을 금방 찾으셨어요. 견적 그대로 받으셨고요.',
  },
  {
    ageDays: 23,
    category: 'outlet_switch',
    quantity: 2,
    extraLaborKrw: 15_000,
    stars: 5,
    text: '어머니 댁 콘센트를 바꿨는데 친절하셨대요.',
  },
] as const;

/** Completed and reviewed jobs of the last months, which give ratings and earnings. It moves the clock. */
export async function seedPastJobs(context: SeedContext, now: number): Promise<void> {
  const { controls, customer, pro, operator, otherCustomers, otherPros } = context;
  await controls.call(pro, saveBankAccountContract, {
    bank_code: '004',
    account_no: '000000-00-000000',
    holder_name: pro.display_name,
  });

  async function seedReviewedJob(
    seed: Omit<JobSeed, 'status'>,
    review: { stars: number; text: string },
  ): Promise<Job> {
    const job = await seedJob(context, { ...seed, status: 'completed' });
    await controls.call(seed.customer, submitReviewContract, {
      ...review,
      submission_id: randomUUID(),
      job_id: job.id,
    });
    return job;
  }

  for (const [index, { ageDays, category, quantity, extraLaborKrw, stars, text }] of PAST_JOBS.entries()) {
    await controls.setTime(now - ageDays * DAY_MS);
    const request = { tasks: [{ category, quantity }] };
    const job = await seedReviewedJob(
      { customer: otherCustomers[index] ?? customer, pro, request, extraLaborKrw },
      { stars, text },
    );
    await controls.call(operator, recordPayoutContract, { payout_id: job.id });
  }

  await controls.setTime(now - 4 * DAY_MS);
  const [firstCustomer, secondCustomer] = otherCustomers;
  await seedReviewedJob(
    { customer: firstCustomer, pro: otherPros[0], competitor: pro, request: {} },
    { stars: 4, text: '가게 문 열기 전에 끝내 주셨어요.' },
  );
  await seedJob(context, {
    customer: secondCustomer,
    pro,
    status: 'completed',
    request: { tasks: [{ category: 'lighting', quantity: 2 }] },
  });
  await seedJob(context, {
    customer,
    pro,
    status: 'refunded',
    request: { tasks: [{ category: 'other', quantity: 1 }] },
  });
}

/** One job in each active status, with a chat and a reported message. */
export async function seedActiveJobs(context: SeedContext): Promise<void> {
  const { controls, customer, pro, otherCustomers, otherPros, getMaterial } = context;

  const disputedJob = await seedJob(context, {
    customer: otherCustomers[2],
    pro: otherPros[1],
    status: 'disputed',
    request: { tasks: [{ category: 'lighting', quantity: 1 }] },
  });
  const thread_id = getThreadId(disputedJob.id, disputedJob.pro_id);
  const message = await sendSampleMessage(
    controls,
    otherPros[1],
    thread_id,
    '다시 가려면 출장비를 현금으로 따로 주셔야 해요.',
  );
  await controls.call(otherCustomers[2], reportContentContract, {
    report_id: randomUUID(),
    target: { kind: 'message', thread_id, message_id: message.id },
    category: 'outside_payment',
    note: '앱 밖에서 돈을 달라고 해요.',
    should_block: false,
  });

  await seedJob(context, {
    customer,
    pro,
    status: 'finished',
    request: { tasks: [{ category: 'breaker_panel', quantity: 2, detail_codes: ['replace_breaker'] }] },
  });
  await seedJob(context, {
    customer: otherCustomers[0],
    pro,
    status: 'in_progress',
    request: { space_type: 'shop', tasks: [{ category: 'lighting', quantity: 8 }] },
    extraLaborKrw: 160_000,
  });

  await controls.advanceClock(HOUR_MS);
  const { id: material_id, price_krw } = getMaterial('wall-outlet-double');
  const scheduledJob = await seedJob(context, {
    customer,
    pro,
    status: 'scheduled',
    request: {
      tasks: [{ category: 'outlet_switch', quantity: 4, detail_codes: ['replace_outlet'] }],
      materials: [{ material_id, price_krw, quantity: 4 }],
    },
  });
  const conversation = [
    [pro, '안녕하세요. 콘센트 네 곳 모두 같은 방인가요?'],
    [customer, '거실 두 곳, 주방 두 곳이에요.'],
    [pro, '네, 한 시간쯤 걸려요. 그동안 전기를 잠깐 내릴게요.'],
  ] as const;
  for (const [sender, body] of conversation) {
    await controls.advanceClock(2 * MINUTE_MS);
    const { thread_id, sequence } = await sendSampleMessage(
      controls,
      sender,
      getThreadId(scheduledJob.id, pro.id),
      body,
    );
    await controls.call(sender, markThreadReadContract, { thread_id, sequence });
  }
}

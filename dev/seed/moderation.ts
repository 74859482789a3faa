import { randomUUID } from 'node:crypto';

import {
  reportContentContract,
  requestDeletionContract,
  resolveDisputeContract,
  resolveReportContract,
} from '@bulbit/domain';

import { placeSampleOrder } from '../scenarios/order';
import { payForTarget } from '../scenarios/payment';
import { submitSampleReview } from '../scenarios/review';
import type { SeedContext } from './context';
import { seedJob } from './jobs';

/** A resolved dispute, whose abusive review is reported and hidden, and whose customer is suspended. */
export async function seedResolvedCases(context: SeedContext): Promise<void> {
  const { controls, operator } = context;
  const [pro] = context.otherPros;
  const customer = await controls.createUser('customer', { display_name: '장태식' });
  const job = await seedJob(context, {
    customer,
    pro,
    status: 'disputed',
    request: { tasks: [{ category: 'lighting', quantity: 2 }] },
  });
  await controls.call(operator, resolveDisputeContract, {
    job_id: job.id,
    outcome: 'completed',
    reason: '기사님이 다시 방문해 정상 작동을 확인했어요.',
  });

  await submitSampleReview(controls, job, { stars: 1, text: '환불해 줄 때까지 계속 악평 올릴 겁니다.' });
  const report_id = randomUUID();
  await controls.call(pro, reportContentContract, {
    report_id,
    target: { kind: 'review', review_id: job.id },
    category: 'abuse',
    note: '후기로 환불을 요구해요.',
    should_block: false,
  });
  await controls.call(operator, resolveReportContract, {
    report_id,
    decision: 'suspend',
    reason: '후기로 기사님을 협박했어요.',
  });
}

/** An account deletion that an undelivered order delays. */
export async function seedDelayedDeletion({ controls, getMaterial }: SeedContext): Promise<void> {
  const customer = await controls.createUser('customer', { display_name: '임수빈' });
  const order = await placeSampleOrder(controls, customer, [getMaterial('entrance-sensor-light-15w')]);
  await payForTarget(controls, customer, { kind: 'order', id: order.id });
  await controls.call(customer, requestDeletionContract, {});
}

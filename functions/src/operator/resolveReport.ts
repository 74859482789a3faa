import {
  getReportDecisions,
  paths,
  Refusal,
  reportMachine,
  resolveReportContract,
  type ContentReport,
  type ReportTarget,
  type User,
} from '@bulbit/domain';

import { hideMessage } from '../chat/hideMessage';
import { defineCallable } from '../core/callable';
import type { Dependencies } from '../core/dependencies';
import { runTransaction, type Transaction } from '../core/transaction';
import { suspendPro } from '../pro/suspendPro';
import { hideReview } from '../review/hideReview';
import { suspendCustomer } from './customerSuspension';
import { logOperatorAction } from './logOperatorAction';

async function hideContent(transaction: Transaction, target: ReportTarget): Promise<void> {
  if (target.kind === 'message') await hideMessage(transaction, target.thread_id, target.message_id);
  if (target.kind === 'review') await hideReview(transaction, target.review_id);
}

async function suspendAuthor(
  dependencies: Dependencies,
  { reported_user_id, reported_role }: ContentReport,
  action: { operator: User; reason: string },
): Promise<void> {
  if (reported_role === 'customer') {
    await suspendCustomer(dependencies, { ...action, customerId: reported_user_id });
    return;
  }
  await suspendPro(dependencies, { ...action, proId: reported_user_id });
}

export const resolveReport = defineCallable(
  resolveReportContract,
  async ({ report_id, decision, reason }, context) => {
    const operator = context.user;
    const path = paths.report(report_id);
    const report = await context.database.get(path);
    if (!getReportDecisions(report).includes(decision)) throw new Refusal('invalid_input');
    // A suspension takes several transactions. It goes first, so that its failure leaves the report open.
    if (decision === 'suspend' && report.status === 'open') {
      await suspendAuthor(context, report, { operator, reason });
    }

    return runTransaction(context, async (transaction) => {
      const { status, resolution, target } = await transaction.get(path);
      if (resolution?.decision === decision) return null;
      transaction.update(path, {
        status: reportMachine.getNextStatus(status, 'resolve', operator.role),
        resolution: { decision, reason, operator_name: operator.display_name, resolved_at: transaction.now },
      });
      if (decision === 'dismiss') {
        logOperatorAction(transaction, operator, { kind: 'dismiss_report', targetId: report_id, reason });
      } else if (target.kind !== 'profile') {
        await hideContent(transaction, target);
        logOperatorAction(transaction, operator, { kind: 'hide_content', targetId: report_id, reason });
      }
      return null;
    });
  },
);

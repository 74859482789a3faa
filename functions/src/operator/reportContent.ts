import {
  DAY_MS,
  MAX_REPORTS_PER_DAY,
  paths,
  Refusal,
  reportContentContract,
  type ReportSnapshot,
  type ReportTarget,
  type User,
} from '@bulbit/domain';

import { getOwnThread } from '../chat/getOwnThread';
import { defineCallable } from '../core/callable';
import type { Reader } from '../core/database';
import { findOwnedDocument } from '../core/ownership';
import { consumeRateLimit } from '../core/rateLimit';
import { runTransaction } from '../core/transaction';
import { writeUserBlock } from './blocks';

const EMPTY_SNAPSHOT: ReportSnapshot = { text: null, image_key: null, stars: null };

/** The snapshot comes from the stored document, so a reporter cannot invent content. */
async function readTarget(
  reader: Reader,
  target: ReportTarget,
  reporter: User,
): Promise<{ authorId: string; content: Partial<ReportSnapshot> }> {
  switch (target.kind) {
    case 'message': {
      await getOwnThread(reader, target.thread_id, reporter);
      const message = await reader.get(paths.message(target.thread_id, target.message_id));
      if (message.sender_id === null || message.is_hidden) throw new Refusal('not_found');
      return {
        authorId: message.sender_id,
        content: { text: message.body || null, image_key: message.image_key },
      };
    }
    case 'review': {
      const { customer_id, text, stars, is_hidden } = await reader.get(paths.review(target.review_id));
      if (is_hidden) throw new Refusal('not_found');
      return { authorId: customer_id, content: { text, stars } };
    }
    case 'profile': {
      const profile = await reader.find(paths.pro(target.user_id));
      const text = profile && [profile.business_name, profile.introduction].filter(Boolean).join('\n');
      return { authorId: target.user_id, content: { text } };
    }
  }
}

export const reportContent = defineCallable(reportContentContract, (input, context) =>
  runTransaction(context, async (transaction) => {
    const { user } = context;
    const path = paths.report(input.report_id);
    if (await findOwnedDocument(transaction, path, 'reporter_id', user)) return null;

    const { authorId, content } = await readTarget(transaction, input.target, user);
    if (authorId === user.id) throw new Refusal('report_own_content');
    // A review outlasts its author's account.
    const author = await transaction.find(paths.user(authorId));
    if (author?.role === 'operator' || (!author && input.target.kind !== 'review')) {
      throw new Refusal('not_found');
    }
    await consumeRateLimit(transaction, {
      key: `report:${user.id}`,
      maxCount: MAX_REPORTS_PER_DAY,
      windowMs: DAY_MS,
      reason: 'report_limit_reached',
    });

    transaction.set(path, {
      id: input.report_id,
      reporter_id: user.id,
      reporter_name: user.display_name,
      reported_user_id: authorId,
      reported_name: author?.display_name ?? null,
      reported_role: author?.role ?? 'customer',
      target: input.target,
      snapshot: { ...EMPTY_SNAPSHOT, ...content },
      category: input.category,
      note: input.note || null,
      status: 'open',
      resolution: null,
      created_at: transaction.now,
    });
    if (input.should_block && author) await writeUserBlock(transaction, user, author, true);
    return null;
  }),
);

import {
  collections,
  getPartyField,
  maskContactDetails,
  maskOptionalText,
  paths,
  type Thread,
  type User,
} from '@bulbit/domain';
import { compact } from 'es-toolkit';

import { createMessagePreview } from '../chat/appendMessage';
import type { Reader } from '../core/database';
import type { Dependencies } from '../core/dependencies';
import { forEachDocument, forEachDocumentInSeries } from '../core/paging';
import { runTransaction } from '../core/transaction';
import { redactDocument } from './redaction';

/** Lists what the other party of `thread` can know about `user`, and no pattern can recognize. */
async function listKnownTexts(reader: Reader, user: User, thread: Thread): Promise<string[]> {
  if (user.role === 'customer') {
    const contact = await reader.find(paths.requestContact(thread.request_id));
    return compact([user.display_name, contact?.customer_name, contact?.address.street]);
  }
  const [credentials, account] = await Promise.all([
    reader.find(paths.proCredentials(user.id)),
    reader.find(paths.bankAccount(user.id)),
  ]);
  return compact([
    user.display_name,
    thread.pro_name,
    credentials?.legal_name,
    credentials?.license_no,
    account?.account_no,
  ]);
}

async function maskMessages(
  dependencies: Dependencies,
  threadId: string,
  knownTexts: string[],
): Promise<void> {
  await forEachDocument(
    dependencies.database,
    { collection: collections.messages(threadId) },
    async (message) => {
      if (maskContactDetails(message.body, knownTexts) === message.body) return;
      await redactDocument(dependencies, paths.message(threadId, message.id), ({ body }) => ({
        body: maskContactDetails(body, knownTexts),
        is_masked: true,
      }));
    },
  );
  // The preview can end in the middle of a number, so it is rebuilt from the masked message.
  await runTransaction(dependencies, async (transaction) => {
    const { last_message } = await transaction.get(paths.thread(threadId));
    const message = last_message && (await transaction.find(paths.message(threadId, last_message.id)));
    if (message) transaction.update(paths.thread(threadId), { last_message: createMessagePreview(message) });
  });
}

async function maskJobText(dependencies: Dependencies, thread: Thread, knownTexts: string[]): Promise<void> {
  const job = await dependencies.database.find(paths.job(thread.request_id));
  if (job?.pro_id !== thread.pro_id) return;
  await redactDocument(dependencies, paths.job(job.id), ({ dispute }) => ({
    dispute: dispute && { ...dispute, text: maskOptionalText(dispute.text, knownTexts) },
  }));
  await redactDocument(dependencies, paths.review(job.id), ({ text }) => ({
    text: maskOptionalText(text, knownTexts),
  }));
}

/**
 * Masks the name, street and contact details of `user` in the messages, disputes and reviews that outlast
 * the account. It reads those values, so it must run before they are erased.
 */
export function maskSharedText(dependencies: Dependencies, user: User): Promise<void> {
  return forEachDocumentInSeries(
    dependencies.database,
    { collection: collections.threads, where: [[getPartyField(user), '==', user.id]] },
    async (thread) => {
      const knownTexts = await listKnownTexts(dependencies.database, user, thread);
      await maskMessages(dependencies, thread.id, knownTexts);
      await maskJobText(dependencies, thread, knownTexts);
    },
  );
}

import { collections, paths } from '@bulbit/domain';

import type { Dependencies } from '../core/dependencies';
import { forEachDocument } from '../core/paging';
import { redactDocument, redactSharedJobData } from './redaction';

/** Keeps the amounts of quotes, jobs and payouts, for the customers' histories and the payment records. */
export async function eraseProData(dependencies: Dependencies, proId: string): Promise<void> {
  const { database } = dependencies;
  const { firestore } = database;
  const where = [['pro_id', '==', proId]] as const;

  await firestore.doc(paths.serviceArea(proId)).delete();
  await firestore.recursiveDelete(firestore.doc(paths.pro(proId)));

  await forEachDocument(database, { collection: collections.quotes, where }, ({ id }) =>
    redactDocument(dependencies, paths.quote(id), ({ pro }) => ({
      note: null,
      pro: { ...pro, business_name: '' },
    })),
  );

  await forEachDocument(database, { collection: collections.jobs, where }, async (job) => {
    await redactSharedJobData(dependencies, job);
    await redactDocument(dependencies, paths.payout(job.id), () => ({ account: null }));
    await redactDocument(dependencies, paths.job(job.id), () => ({ pro_name: '' }));
    await redactDocument(dependencies, paths.request(job.request_id), ({ acceptance }) => ({
      acceptance: acceptance && { ...acceptance, pro_name: '' },
    }));
  });
}

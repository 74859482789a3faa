import { collections, paths, type DocumentPath, type Job } from '@bulbit/domain';

import type { Dependencies } from '../core/dependencies';
import { forEachDocument } from '../core/paging';
import { runTransaction } from '../core/transaction';
import { deleteMedia } from '../media/deleteMedia';

/** Does nothing for a missing document. */
export function redactDocument<T extends object>(
  dependencies: Dependencies,
  path: DocumentPath<T>,
  getChanges: (document: NoInfer<T>) => Partial<NoInfer<T>>,
): Promise<void> {
  return runTransaction(dependencies, async (transaction) => {
    const document = await transaction.find(path);
    if (document) transaction.update(path, getChanges(document));
  });
}

/** An operator's typed reason can name a person. The actor, action and time stay in the log. */
export function redactOperatorReasons(dependencies: Dependencies, targetId: string): Promise<void> {
  return forEachDocument(
    dependencies.database,
    { collection: collections.operatorActions, where: [['target_id', '==', targetId]] },
    ({ id }) => redactDocument(dependencies, paths.operatorAction(id), () => ({ reason: null })),
  );
}

/** The after-photos are one party's uploads and show the other's home, and a reason can name either. */
export async function redactSharedJobData(dependencies: Dependencies, job: Job): Promise<void> {
  await deleteMedia(dependencies, job.after_photo_keys);
  await redactOperatorReasons(dependencies, job.id);
  await redactDocument(dependencies, paths.job(job.id), () => ({ after_photo_keys: [], close_reason: null }));
}

import { collections, getDocumentPath, paths } from '@bulbit/domain';

import type { Dependencies } from '../core/dependencies';
import { forEachDocument } from '../core/paging';
import { runTransaction } from '../core/transaction';
import { getBlockersCollection } from './blocks';

function deleteBlock(dependencies: Dependencies, blockerId: string, blockedId: string): Promise<void> {
  return runTransaction(dependencies, (transaction) => {
    transaction.delete(paths.block(blockerId, blockedId));
    transaction.delete(getDocumentPath(getBlockersCollection(blockedId), blockerId));
  });
}

/** Deletes the reports by and about `userId`, and the blocks in both directions. */
export async function eraseUserModeration(dependencies: Dependencies, userId: string): Promise<void> {
  const { database } = dependencies;
  for (const field of ['reporter_id', 'reported_user_id'] as const) {
    await forEachDocument(
      database,
      { collection: collections.reports, where: [[field, '==', userId]] },
      ({ id }) => database.firestore.doc(paths.report(id)).delete(),
    );
  }
  await forEachDocument(database, { collection: collections.blocks(userId) }, ({ id }) =>
    deleteBlock(dependencies, userId, id),
  );
  await forEachDocument(database, { collection: getBlockersCollection(userId) }, ({ id }) =>
    deleteBlock(dependencies, id, userId),
  );
}

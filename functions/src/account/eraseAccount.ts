import { collections, paths, type User } from '@bulbit/domain';

import { deleteAuthUser } from '../auth/authUser';
import { eraseUserChat } from '../chat/eraseUserChat';
import type { Dependencies } from '../core/dependencies';
import { forEachDocument } from '../core/paging';
import { deleteUserMedia } from '../media/deleteMedia';
import { eraseUserModeration } from '../operator/eraseUserModeration';
import { eraseCustomerData } from './eraseCustomerData';
import { eraseProData } from './eraseProData';
import { maskSharedText } from './maskSharedText';
import { redactOperatorReasons } from './redaction';
import { retainSuspension } from './retainedSuspension';

async function eraseModerationHistory(dependencies: Dependencies, userId: string): Promise<void> {
  await redactOperatorReasons(dependencies, userId);
  for (const field of ['reporter_id', 'reported_user_id'] as const) {
    await forEachDocument(
      dependencies.database,
      { collection: collections.reports, where: [[field, '==', userId]] },
      ({ id }) => redactOperatorReasons(dependencies, id),
    );
  }
  await eraseUserModeration(dependencies, userId);
}

/** Every step can be repeated, and the profile goes last, so the next sweep resumes an interrupted erasure. */
export async function eraseAccount(dependencies: Dependencies, user: User): Promise<void> {
  const { database, auth } = dependencies;
  const { firestore } = database;

  await retainSuspension(dependencies, user);
  await maskSharedText(dependencies, user);
  await (user.role === 'pro' ? eraseProData : eraseCustomerData)(dependencies, user.id);
  await eraseUserChat(dependencies, user);
  await eraseModerationHistory(dependencies, user.id);
  await deleteUserMedia(dependencies, user.id);
  await forEachDocument(
    database,
    { collection: collections.notifications, where: [['user_id', '==', user.id]] },
    ({ id }) => firestore.doc(paths.notification(id)).delete(),
  );

  const profile = firestore.doc(paths.user(user.id));
  for (const subcollection of await profile.listCollections()) await firestore.recursiveDelete(subcollection);
  await deleteAuthUser(auth, user.id);
  await profile.delete();
}

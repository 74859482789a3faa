import { collections, markAllNotificationsReadContract, paths } from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { forEachDocument } from '../core/paging';

export const markAllNotificationsRead = defineCallable(
  markAllNotificationsReadContract,
  async (_input, { database, user }) => {
    await forEachDocument(
      database,
      {
        collection: collections.notifications,
        where: [
          ['user_id', '==', user.id],
          ['read', '==', false],
        ],
      },
      ({ id }) => database.firestore.doc(paths.notification(id)).update({ read: true }),
    );
    return null;
  },
);

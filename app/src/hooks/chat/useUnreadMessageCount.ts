import { collections } from '@bulbit/domain';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getData } from '../core/resource';
import { useLiveList } from '../core/useLiveData';
import { useUser } from '../core/useUser';
import { useChatParty } from './useChatParty';

/** This many unread threads already make the badge show `9+`. */
const MAX_THREAD_COUNT = 10;

export function useUnreadMessageCount(): number {
  const userId = useUser().id;
  const party = useChatParty();
  const threads = useLiveList(
    party && {
      collection: collections.threads,
      where: [
        [`${party}_id`, '==', userId],
        [`${party}_unread_count`, '>', 0],
      ],
      limit: MAX_THREAD_COUNT,
    },
  );
  return party ? sumBy(getData(threads) ?? [], (thread) => thread[`${party}_unread_count`]) : 0;
}

import { collections, type ProProfile, type ProStatus } from '@bulbit/domain';

import type { PagedResource } from '../core/resource';
import { useLiveList } from '../core/useLiveData';

/** Lists pending applications oldest first, and decided ones by their latest decision. */
export function useVerificationQueue(status: ProStatus): PagedResource<ProProfile> {
  return useLiveList({
    collection: collections.pros,
    where: [['status', '==', status]],
    orderBy: [status === 'pending' ? ['submitted_at', 'asc'] : ['decided_at', 'desc']],
  });
}

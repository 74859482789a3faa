import { collections, LIMITS, type Job, type Review } from '@bulbit/domain';

import { mapResource, type PagedResource, type Resource } from '../core/resource';
import { useLiveList } from '../core/useLiveData';
import { useUser } from '../core/useUser';

export function useProReviews(proId: string, pageSize: number = LIMITS.pageSize): PagedResource<Review> {
  return useLiveList({
    collection: collections.reviews,
    where: [
      ['pro_id', '==', proId],
      ['is_hidden', '==', false],
    ],
    orderBy: [['created_at', 'desc']],
    limit: pageSize,
  });
}

/** Only its author may read a hidden review, so for the professional it is null instead of a refused read. */
export function useJobReview(job: Job): Resource<Review | null> {
  const user = useUser();
  const reviews = useLiveList<Review>(
    job.has_review
      ? {
          collection: collections.reviews,
          where: [
            ['job_id', '==', job.id],
            user.role === 'customer' ? ['customer_id', '==', user.id] : ['is_hidden', '==', false],
          ],
          limit: 1,
        }
      : null,
  );
  return mapResource(reviews, ([review]) => review ?? null);
}

import { isJobContactOpen, paths, type Job, type RequestContact } from '@bulbit/domain';

import type { Resource } from '../core/resource';
import { useLiveDocument } from '../core/useLiveData';
import { useNow } from '../core/useNow';
import { useUser } from '../core/useUser';

/** Reads the customer's address and phone number for the job's professional. It is null once chat has closed. */
export function useJobContact(job: Job): Resource<RequestContact | null> {
  const { role } = useUser();
  const now = useNow();
  const isReadable = role === 'pro' && isJobContactOpen(job, now);
  return useLiveDocument(isReadable ? paths.requestContact(job.request_id) : null);
}

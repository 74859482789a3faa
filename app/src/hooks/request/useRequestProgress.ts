import { paths, type Job, type WorkRequest } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';

import {
  getRequestProgress,
  hasJob,
  type RequestAction,
  type RequestProgress,
} from '../../lib/request/progress';
import { getData } from '../core/resource';
import { useLiveDocument } from '../core/useLiveData';
import { useNow } from '../core/useNow';

interface LiveRequestProgress extends RequestProgress {
  job: Job | null;
  openAction: (action: RequestAction) => void;
}

/** Says where a customer's request stands, and opens the screen of what can be done next. */
export function useRequestProgress(request: WorkRequest): LiveRequestProgress {
  const navigation = useNavigation();
  const { id } = request;
  const job = getData(useLiveDocument(hasJob(request) ? paths.job(id) : null)) ?? null;

  const handlers: Record<RequestAction, () => void> = {
    compare: () => navigation.navigate('RequestDetail', { requestId: id }),
    pay: () => navigation.navigate('Payment', { target: { kind: 'request', id } }),
    open_job: () => navigation.navigate('JobDetail', { jobId: id }),
    approve: () => navigation.navigate('JobDetail', { jobId: id }),
    review: () => navigation.navigate('Review', { jobId: id }),
    request_again: () => navigation.navigate('RequestWizard', { repeatedRequestId: id }),
  };
  return { ...getRequestProgress(request, job, useNow()), job, openAction: (action) => handlers[action]() };
}

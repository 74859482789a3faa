import {
  cancelDeletionContract,
  createBlockingJobsQuery,
  requestDeletionContract,
  type Job,
} from '@bulbit/domain';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '../../lib/toast';
import type { Resource } from '../core/resource';
import { useAction, type Action } from '../core/useCallable';
import { useLiveList } from '../core/useLiveData';
import { useServices } from '../core/useServices';
import { useUser } from '../core/useUser';

export function useBlockingJobs(): Resource<Job[]> {
  return useLiveList(createBlockingJobsQuery(useUser()));
}

export function useRequestDeletion(onSettled: () => void): Action<void> {
  const { backend } = useServices();
  return useAction(() => backend.call(requestDeletionContract, {}), {
    onSuccess: onSettled,
    onError(error) {
      showErrorToast(error);
      onSettled();
    },
  });
}

export function useCancelDeletion(): Action<void> {
  const { t } = useTranslation();
  const { backend } = useServices();
  return useAction(() => backend.call(cancelDeletionContract, {}), {
    onSuccess: () => showToast({ kind: 'success', text: t('account.restricted.cancelled') }),
  });
}

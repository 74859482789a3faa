import {
  collections,
  paths,
  resolveReportContract,
  restoreCustomerContract,
  type ContentReport,
  type ContractInput,
  type ReportStatus,
  type User,
} from '@bulbit/domain';

import { i18n } from '../../lib/i18n';
import { showToast } from '../../lib/toast';
import type { PagedResource, Resource } from '../core/resource';
import { useCallable, type Action } from '../core/useCallable';
import { useLiveDocument, useLiveList } from '../core/useLiveData';

/** Open reports are a queue, oldest first. Resolved ones are a history, newest first. */
export function useReports(status: ReportStatus): PagedResource<ContentReport> {
  return useLiveList({
    collection: collections.reports,
    where: [['status', '==', status]],
    orderBy: [['created_at', status === 'open' ? 'asc' : 'desc']],
  });
}

export function useReport(reportId: string): Resource<ContentReport | null> {
  return useLiveDocument(paths.report(reportId));
}

export function useResolveReport(onDone: () => void): Action<ContractInput<typeof resolveReportContract>> {
  return useCallable(resolveReportContract, {
    onSuccess() {
      showToast({ kind: 'success', text: i18n.t('operator.detail.resolved') });
      onDone();
    },
  });
}

export function useSuspendedCustomers(): PagedResource<User> {
  return useLiveList({
    collection: collections.users,
    where: [['suspended_at', '>', 0]],
    orderBy: [['suspended_at', 'desc']],
  });
}

export function useRestoreCustomer(
  onDone: () => void,
): Action<ContractInput<typeof restoreCustomerContract>> {
  return useCallable(restoreCustomerContract, {
    onSuccess() {
      showToast({ kind: 'success', text: i18n.t('operator.queue.restored') });
      onDone();
    },
  });
}

import { paths } from '@bulbit/domain';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../lib/format';
import { getData } from '../core/resource';
import { useLiveDocument } from '../core/useLiveData';

/** Describes the visit of the job that an order is linked to. Null without a job, and while it loads. */
export function useVisitLabel(jobId: string | null): string | null {
  const { t } = useTranslation();
  const job = getData(useLiveDocument(jobId ? paths.job(jobId) : null));
  if (!job) return null;
  return job.visit_at === null
    ? t('order.detail.visitUnset')
    : t('order.detail.visit', { time: formatDateTime(job.visit_at, 'weekday') });
}

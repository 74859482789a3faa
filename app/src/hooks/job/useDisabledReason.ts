import type { Job, JobAction } from '@bulbit/domain';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../core/useIsOnline';
import { useJobActions } from './useJob';

/** Returns the reason why the form of `action` cannot be sent now, or null. */
export function useDisabledReason(job: Job, action: JobAction): string | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!useJobActions(job).includes(action)) return t('job.unavailable');
  return isOnline ? null : t('common.offline.action');
}

import { resolveDisputeContract, type DisputeOutcome, type Job } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../../hooks/core/useCallable';
import { useLeaveWithToast } from '../../hooks/core/useLeaveWithToast';
import { formatKrw } from '../../lib/format';
import { ReasonSheet } from '../ui';

interface ResolveDisputeSheetProps {
  job: Job;
  outcome: DisputeOutcome;
  onClose: () => void;
}

export function ResolveDisputeSheet({ job, outcome, onClose }: ResolveDisputeSheetProps): ReactElement {
  const { t } = useTranslation();
  const leaveWithToast = useLeaveWithToast();
  const resolve = useCallable(resolveDisputeContract, {
    onSuccess: () => {
      onClose();
      leaveWithToast(t('job.dispute.done'));
    },
  });
  return (
    <ReasonSheet
      title={t(`job.dispute.${outcome}.title`)}
      description={t(`job.dispute.${outcome}.description`, { amount: formatKrw(job.quote_krw) })}
      reasonLabel={t('job.dispute.reason')}
      confirmLabel={t(`job.dispute.${outcome}.confirm`)}
      isDestructive={outcome === 'refunded'}
      isLoading={resolve.isPending}
      onConfirm={(reason) => resolve.run({ job_id: job.id, outcome, reason })}
      onClose={onClose}
    />
  );
}

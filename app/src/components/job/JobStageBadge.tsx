import type { Job } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/colors';
import { getJobStage, type JobStage } from '../../lib/job/stage';
import { Badge } from '../ui';

const TONES_BY_STAGE: Record<JobStage, Tone> = {
  unscheduled: 'warning',
  scheduled: 'success',
  in_progress: 'success',
  finished: 'neutral',
  completed: 'success',
  disputed: 'danger',
  refunded: 'neutral',
};

export function JobStageBadge({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const stage = getJobStage(job);
  return <Badge tone={TONES_BY_STAGE[stage]} label={t(`job.stage.${stage}`)} />;
}

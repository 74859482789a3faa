import type { Job } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/core/useNow';
import { useParty } from '../../hooks/core/useUser';
import { formatKrw } from '../../lib/format';
import { formatJobSchedule, getJobStage } from '../../lib/job/stage';
import { formatTasks } from '../../lib/request/summary';
import { HeroCard, HeroCardFooter, Text } from '../ui';

export function JobHero({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const party = useParty();
  const textKey = `job.hero.${party}.${getJobStage(job)}` as const;
  const highlight =
    party === 'customer' && job.status === 'refunded'
      ? t('job.hero.refund', { amount: formatKrw(job.refund_krw) })
      : formatJobSchedule(job, now);

  return (
    <HeroCard>
      <Text variant="secondary" color="textSecondary">
        {formatTasks(job.request.tasks)}
      </Text>
      <Text role="heading" aria-live="polite" variant="question">
        {t(`${textKey}.title`)}
      </Text>
      <HeroCardFooter note={t(`${textKey}.note`)} highlight={highlight} />
    </HeroCard>
  );
}

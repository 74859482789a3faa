import { getSeoulDate, getSeoulTime } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/core/useNow';
import { useNextVisit } from '../../hooks/job/useJobLists';
import { useIsStacked } from '../../hooks/ui/typography';
import { formatDate } from '../../lib/format';
import { getLanguage } from '../../lib/i18n';
import { formatTasks } from '../../lib/request/summary';
import { AdaptiveCell, AdaptiveRow, HeroCard, Text, Touchable } from '../ui';

/** The professional's first visit from today on. Renders nothing without one. */
export function NextVisitCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = getSeoulDate(useNow());
  const align = useIsStacked() ? 'left' : 'right';
  const job = useNextVisit(today);
  if (!job?.visit_at) return null;

  const date = getSeoulDate(job.visit_at);
  return (
    <Touchable onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}>
      <HeroCard>
        <Text variant="secondary" color="textSecondary">
          {t('job.work.nextVisit', { date: date === today ? t('common.today') : formatDate(date) })}
        </Text>
        <AdaptiveRow gap="lg">
          <Text variant="numeralLarge">{getSeoulTime(job.visit_at)}</Text>
          <AdaptiveCell>
            <Text variant="bodyStrong" align={align}>
              {formatTasks(job.request.tasks)}
            </Text>
            <Text variant="secondary" color="textSecondary" align={align}>
              {job.request.district.short_name[getLanguage()]}
            </Text>
          </AdaptiveCell>
        </AdaptiveRow>
      </HeroCard>
    </Touchable>
  );
}

import { PRO_STATUSES, type ProStatus } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApplicantCard } from '../../components/pro/ApplicantCard';
import { Chip, ChipScroller, EmptyState, PagedList, Screen, TabHeader, Text } from '../../components/ui';
import { getData } from '../../hooks/core/resource';
import { useNow } from '../../hooks/core/useNow';
import { useVerificationQueue } from '../../hooks/pro/useVerificationQueue';

export function VerificationQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [status, setStatus] = useState<ProStatus>('pending');
  const profiles = useVerificationQueue(status);
  const profileCount = getData(profiles)?.length ?? 0;
  const isPending = status === 'pending';

  return (
    <Screen isScrollable={false} header={<TabHeader title={t('pro.queue.title')} />}>
      <PagedList
        resource={profiles}
        renderItem={(profile) => <ApplicantCard profile={profile} now={now} />}
        header={
          <>
            <ChipScroller>
              {PRO_STATUSES.map((option) => (
                <Chip
                  key={option}
                  role="radio"
                  label={t(`pro.status.${option}.label`)}
                  isSelected={option === status}
                  onPress={() => setStatus(option)}
                />
              ))}
            </ChipScroller>
            {isPending && profileCount > 0 && (
              <Text variant="secondary" color="textSecondary">
                {t('pro.queue.waiting', { total: `${profileCount}${profiles.hasMore ? '+' : ''}` })}
              </Text>
            )}
          </>
        }
        empty={
          <EmptyState
            illustration="empty_queue"
            title={t(isPending ? 'pro.queue.empty' : 'pro.queue.emptyStatus')}
            body={isPending ? t('pro.queue.emptyBody') : undefined}
          />
        }
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NextVisitCard } from '../../components/job/NextVisitCard';
import { NotificationButton } from '../../components/notification/NotificationButton';
import { FeedList } from '../../components/pro/FeedList';
import { OwnRecordView } from '../../components/pro/OwnRecordView';
import { CardsSkeleton, EmptyState, Screen, TabHeader } from '../../components/ui';
import { getData } from '../../hooks/core/resource';
import { useUser } from '../../hooks/core/useUser';
import { useFirstOnboarding } from '../../hooks/pro/useFirstOnboarding';
import { useProRecord } from '../../hooks/pro/useProRecord';
import { PRO_STATUS_ILLUSTRATIONS } from '../../lib/pro/labels';

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resource = useProRecord(useUser().id);
  const record = getData(resource);
  const isVerified = record?.profile.status === 'verified';
  useFirstOnboarding(record === null);

  const header = (
    <TabHeader title={t('pro.feed.title')}>
      <NotificationButton />
    </TabHeader>
  );
  return (
    <Screen header={header} isScrollable={!isVerified}>
      {isVerified ? (
        <FeedList record={record} />
      ) : (
        <OwnRecordView resource={resource} skeleton={<CardsSkeleton />}>
          {({ profile: { status, was_verified } }) => (
            <>
              {was_verified && <NextVisitCard />}
              <EmptyState
                illustration={PRO_STATUS_ILLUSTRATIONS[status]}
                title={t(`pro.status.${status}.title`)}
                body={t(`pro.status.${status}.body`)}
                action={{
                  label: t('pro.feed.seeStatus'),
                  onPress: () => navigation.navigate('VerificationStatus'),
                }}
              />
            </>
          )}
        </OwnRecordView>
      )}
    </Screen>
  );
}

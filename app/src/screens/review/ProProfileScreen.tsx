import { paths, type ReportTarget } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '../../components/operator/ReportSheet';
import { ProFacts } from '../../components/review/ProFacts';
import { ProIdentity } from '../../components/review/ProIdentity';
import { ReviewCard } from '../../components/review/ReviewCard';
import {
  Card,
  EmptyState,
  Footnote,
  Header,
  HeroCard,
  IconButton,
  PagedList,
  ResourceView,
  Screen,
  SectionTitle,
} from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { getData } from '../../hooks/core/resource';
import { useLiveDocument } from '../../hooks/core/useLiveData';
import { useUser } from '../../hooks/core/useUser';
import { useProReviews } from '../../hooks/review/useReviews';

export function ProProfileScreen({ route }: ScreenProps<'ProProfile'>): ReactElement {
  const { t } = useTranslation();
  const { proId } = route.params;
  const user = useUser();
  const resource = useLiveDocument(paths.pro(proId));
  const reviews = useProReviews(proId);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const profile = getData(resource);
  const canReport = (authorId: string): boolean => user.role !== 'operator' && user.id !== authorId;

  if (!profile) {
    return (
      <Screen header={<Header title={t('review.profile.title')} />}>
        <ResourceView resource={resource} />
      </Screen>
    );
  }

  const reportButton = canReport(proId) && (
    <IconButton
      icon="flag"
      label={t('review.profile.report')}
      onPress={() => setReportTarget({ kind: 'profile', user_id: proId })}
    />
  );
  return (
    <Screen isScrollable={false} header={<Header title={t('review.profile.title')} action={reportButton} />}>
      <PagedList
        resource={reviews}
        header={
          <>
            <HeroCard>
              <ProIdentity profile={profile} isOnHero />
            </HeroCard>
            <Card>
              <ProFacts profile={profile} />
            </Card>
            <Footnote text={t('quote.detail.intermediary')} />
            <SectionTitle title={t('review.listTitle')} />
            <Footnote icon="shield" text={t('review.policy')} />
          </>
        }
        renderItem={(review) => (
          <ReviewCard
            review={review}
            onReport={
              canReport(review.customer_id)
                ? () => setReportTarget({ kind: 'review', review_id: review.id })
                : undefined
            }
          />
        )}
        empty={
          <EmptyState
            illustration="empty_reviews"
            title={t('review.profile.empty.title')}
            body={t('review.profile.empty.body')}
          />
        }
      />
      {reportTarget && <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />}
    </Screen>
  );
}

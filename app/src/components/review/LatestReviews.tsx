import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getData } from '../../hooks/core/resource';
import { useProReviews } from '../../hooks/review/useReviews';
import { Button, SectionTitle } from '../ui';
import { ReviewCard } from './ReviewCard';

const REVIEW_COUNT = 2;

/** A professional's newest reviews, and a link to the rest. Renders nothing without any. */
export function LatestReviews({ proId }: { proId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviews = getData(useProReviews(proId, REVIEW_COUNT));
  if (!reviews?.length) return null;
  return (
    <>
      <SectionTitle title={t('review.latestTitle')}>
        <Button
          size="small"
          variant="link"
          label={t('review.seeAll')}
          onPress={() => navigation.navigate('ProProfile', { proId })}
        />
      </SectionTitle>
      {reviews.map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
    </>
  );
}

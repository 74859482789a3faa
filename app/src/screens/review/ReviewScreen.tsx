import { LIMITS, type Job } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { JobLoader } from '../../components/job/JobLoader';
import { BeforeAfterPhotos } from '../../components/review/BeforeAfterPhotos';
import { ReviewCard } from '../../components/review/ReviewCard';
import { StarInput } from '../../components/review/Stars';
import {
  Button,
  CardsSkeleton,
  Footer,
  Footnote,
  FormSkeleton,
  Header,
  Notice,
  Question,
  ResourceView,
  Screen,
  TextField,
} from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useReviewForm } from '../../hooks/review/useReviewForm';
import { useJobReview } from '../../hooks/review/useReviews';
import { formatTasks } from '../../lib/request/summary';

function ReviewForm({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const form = useReviewForm(job);
  const footer = (
    <Footer hint={form.disabledReason}>
      <Button
        label={t('review.submit')}
        endIcon="send"
        isDisabled={!form.hasStars || form.disabledReason !== null}
        isLoading={form.isPending}
        onPress={form.submit}
      />
    </Footer>
  );

  return (
    <Screen header={<Header title={t('review.title')} />} footer={footer}>
      <Question
        title={t('review.question', { name: job.pro_name || t('common.formerUser') })}
        description={formatTasks(job.request.tasks)}
      >
        <BeforeAfterPhotos job={job} />
        <Controller
          control={form.control}
          name="stars"
          render={({ field }) => <StarInput stars={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={form.control}
          name="text"
          render={({ field }) => (
            <TextField
              multiline
              isOptional
              ref={field.ref}
              label={t('review.text')}
              placeholder={t('review.textPlaceholder')}
              value={field.value}
              onChangeText={field.onChange}
              lengthLimit={LIMITS.reviewLength}
            />
          )}
        />
        <Footnote icon="lock" text={t('review.privacy')} />
        <Footnote text={t('review.policy')} />
      </Question>
    </Screen>
  );
}

function PostedReview({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('review.title')} />}>
      <Notice tone="success" text={t('errors.already_reviewed')} />
      <ResourceView resource={useJobReview(job)} skeleton={<CardsSkeleton cardCount={1} />}>
        {(review) => <ReviewCard review={review} />}
      </ResourceView>
      <Footnote text={t('review.policy')} />
    </Screen>
  );
}

function JobReview({ job }: { job: Job }): ReactElement {
  // Decided once, so that a review from another device does not take away what is being typed.
  const [wasReviewed] = useState(job.has_review);
  return wasReviewed ? <PostedReview job={job} /> : <ReviewForm job={job} />;
}

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  return (
    <JobLoader jobId={route.params.jobId} skeleton={<FormSkeleton />} title={t('review.title')}>
      {(job) => <JobReview key={job.id} job={job} />}
    </JobLoader>
  );
}

import { LIMITS, type Job } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobLoader } from '../../components/job/JobLoader';
import { SubmitFooter } from '../../components/job/SubmitFooter';
import { PhotoField } from '../../components/media/PhotoField';
import { FormSkeleton, Header, Notice, Question, Screen } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useFinishForm } from '../../hooks/job/useFinishForm';

function FinishJobForm({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const form = useFinishForm(job);
  return (
    <Screen
      header={<Header title={t('job.finish.title')} />}
      footer={<SubmitFooter label={t('job.finish.submit')} form={form} />}
    >
      <Question
        title={t('job.finish.question')}
        description={t('job.finish.description', { max: LIMITS.photoCount })}
      >
        <PhotoField
          kind="job"
          photoIds={form.photos.photoIds}
          onChange={form.photos.setPhotoIds}
          maxCount={LIMITS.photoCount}
        />
        <Notice icon="clock" text={t('job.finish.note')} />
      </Question>
    </Screen>
  );
}

export function FinishJobScreen({ route }: ScreenProps<'FinishJob'>): ReactElement {
  const { t } = useTranslation();
  return (
    <JobLoader jobId={route.params.jobId} skeleton={<FormSkeleton />} title={t('job.finish.title')}>
      {(job) => <FinishJobForm job={job} />}
    </JobLoader>
  );
}

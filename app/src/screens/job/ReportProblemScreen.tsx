import { LIMITS, PROBLEM_CATEGORIES, type Job, type ProblemCategory } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { JobLoader } from '../../components/job/JobLoader';
import { SubmitFooter } from '../../components/job/SubmitFooter';
import { PhotoField } from '../../components/media/PhotoField';
import {
  ChoiceRow,
  Column,
  FieldError,
  Footnote,
  FormField,
  FormSkeleton,
  Header,
  Question,
  Screen,
  Text,
} from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useProblemForm } from '../../hooks/job/useProblemForm';

interface CategoryChoicesProps {
  value: ProblemCategory | undefined;
  onChange: (category: ProblemCategory) => void;
  isInvalid: boolean;
}

function CategoryChoices({ value, onChange, isInvalid }: CategoryChoicesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {PROBLEM_CATEGORIES.map((category) => (
        <ChoiceRow
          key={category}
          title={t(`job.problem.category.${category}`)}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
      {isInvalid && <FieldError message={t('job.problem.categoryMissing')} />}
    </Column>
  );
}

function ReportProblemForm({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const form = useProblemForm(job);
  return (
    <Screen
      header={<Header title={t('job.problem.title')} />}
      footer={<SubmitFooter label={t('job.problem.submit')} form={form} />}
    >
      <Question title={t('job.problem.question')} description={t('job.problem.description')}>
        <Column gap="xl">
          <Controller
            control={form.control}
            name="category"
            render={({ field, fieldState }) => (
              <CategoryChoices value={field.value} onChange={field.onChange} isInvalid={fieldState.invalid} />
            )}
          />
          <FormField
            multiline
            control={form.control}
            name="text"
            label={t('job.problem.text')}
            placeholder={t('job.problem.textPlaceholder')}
            lengthLimit={LIMITS.noteLength}
            invalidMessage={t('job.problem.textMissing')}
          />
          <Column gap="sm">
            <Text variant="secondaryStrong">
              {t('job.problem.photos')}
              <Text isInline variant="secondary" color="textSecondary">{` ${t('common.optional')}`}</Text>
            </Text>
            <PhotoField
              kind="dispute"
              photoIds={form.photos.photoIds}
              onChange={form.photos.setPhotoIds}
              maxCount={LIMITS.photoCount}
            />
          </Column>
          <Footnote icon="eye" text={t('job.problem.note')} />
        </Column>
      </Question>
    </Screen>
  );
}

export function ReportProblemScreen({ route }: ScreenProps<'ReportProblem'>): ReactElement {
  const { t } = useTranslation();
  return (
    <JobLoader jobId={route.params.jobId} skeleton={<FormSkeleton />} title={t('job.problem.title')}>
      {(job) => <ReportProblemForm job={job} />}
    </JobLoader>
  );
}

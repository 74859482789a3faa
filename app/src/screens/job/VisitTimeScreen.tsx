import { addDays, getLastVisitDate, getSeoulDate, getSeoulTime, type Job } from '@bulbit/domain';
import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobLoader } from '../../components/job/JobLoader';
import { SubmitFooter } from '../../components/job/SubmitFooter';
import { VisitChoices } from '../../components/job/VisitChoices';
import { Column, FormSkeleton, Header, Notice, Question, Screen } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useNow } from '../../hooks/core/useNow';
import { useVisitForm } from '../../hooks/job/useVisitForm';
import { formatDate, formatDateTime } from '../../lib/format';

const SUGGESTED_DAY_COUNT = 6;
const SUGGESTED_TIMES = range(8, 20).map((hour) => `${String(hour).padStart(2, '0')}:00`);
const DEFAULT_TIME = '10:00';

function VisitTimeForm({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const form = useVisitForm(job, now);
  const today = getSeoulDate(now);
  const { preferredDates, visitAt } = form;
  const nextDates = range(SUGGESTED_DAY_COUNT).map((index) => addDays(today, index));
  const suggestedDates = [...new Set([...preferredDates, ...nextDates])].slice(0, SUGGESTED_DAY_COUNT);
  const remainingTimes = SUGGESTED_TIMES.filter((time) => time > getSeoulTime(now));

  return (
    <Screen
      header={<Header title={t('job.visit.title')} />}
      footer={
        <SubmitFooter
          label={t('job.visit.submit')}
          form={form}
          hint={visitAt === null ? null : formatDateTime(visitAt, 'weekday')}
        />
      }
    >
      <Question title={t('job.visit.question')} description={t('job.visit.description')}>
        <Column gap="md">
          {preferredDates.length > 0 && (
            <Notice
              icon="calendar"
              text={t('job.visit.preferred', {
                dates: preferredDates.map((date) => formatDate(date)).join(', '),
              })}
            />
          )}
          <VisitChoices
            title={t('job.visit.date')}
            suggestions={suggestedDates}
            value={form.date}
            onChange={form.setDate}
            formatValue={(date) => (date === today ? t('common.today') : formatDate(date))}
            otherLabel={t('job.visit.otherDate')}
            picker={{
              mode: 'date',
              minDate: today,
              maxDate: getLastVisitDate(now),
              initialValue: form.date ?? today,
            }}
          />
          <VisitChoices
            title={t('job.visit.time')}
            suggestions={form.date === today ? remainingTimes : SUGGESTED_TIMES}
            value={form.time}
            onChange={form.setTime}
            otherLabel={t('job.visit.otherTime')}
            picker={{ mode: 'time', initialValue: form.time ?? DEFAULT_TIME }}
          />
        </Column>
      </Question>
    </Screen>
  );
}

export function VisitTimeScreen({ route }: ScreenProps<'VisitTime'>): ReactElement {
  const { t } = useTranslation();
  return (
    <JobLoader jobId={route.params.jobId} skeleton={<FormSkeleton />} title={t('job.visit.title')}>
      {(job) => <VisitTimeForm job={job} />}
    </JobLoader>
  );
}

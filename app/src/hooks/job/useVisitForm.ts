import {
  getSeoulDate,
  getSeoulInstant,
  getSeoulTime,
  isValidVisitTime,
  paths,
  setVisitTimeContract,
  type CalendarDate,
  type EpochMs,
  type Job,
} from '@bulbit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getData } from '../core/resource';
import { useCallable } from '../core/useCallable';
import { useLiveDocument } from '../core/useLiveData';
import { useDisabledReason } from './useDisabledReason';
import { useLeaveWithToast } from '../core/useLeaveWithToast';

interface VisitForm {
  date: CalendarDate | null;
  time: string | null;
  setDate: (date: CalendarDate) => void;
  setTime: (time: string) => void;
  visitAt: EpochMs | null;
  /** The customer's preferred dates that have not passed. */
  preferredDates: CalendarDate[];
  disabledReason: string | null;
  isPending: boolean;
  submit: () => void;
}

export function useVisitForm(job: Job, now: EpochMs): VisitForm {
  const { t } = useTranslation();
  const leaveWithToast = useLeaveWithToast();
  const request = getData(useLiveDocument(paths.request(job.request_id)));
  const [date, setDate] = useState(job.visit_at === null ? null : getSeoulDate(job.visit_at));
  const [time, setTime] = useState(job.visit_at === null ? null : getSeoulTime(job.visit_at));
  const { run, isPending } = useCallable(setVisitTimeContract, {
    onSuccess: () => leaveWithToast(t('job.visit.done')),
  });

  const visitAt = date && time ? getSeoulInstant(date, time) : null;
  function describeInvalidChoice(): string | null {
    if (visitAt === null) return t('job.visit.missing');
    return isValidVisitTime(visitAt, now) ? null : t('errors.invalid_visit_time');
  }

  return {
    date,
    time,
    setDate,
    setTime,
    visitAt,
    preferredDates: request?.preferred_dates.filter((preferred) => preferred >= getSeoulDate(now)) ?? [],
    disabledReason: useDisabledReason(job, 'set_visit') ?? describeInvalidChoice(),
    isPending,
    submit: () => visitAt !== null && run({ job_id: job.id, visit_at: visitAt }),
  };
}

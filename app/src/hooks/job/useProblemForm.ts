import { problemReportSchema, reportProblemContract, type Job } from '@bulbit/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { showToast } from '../../lib/toast';
import { deleteJobDraft, getJobDraft, updateJobDraft } from '../../stores/job/jobDrafts';
import { useCallable } from '../core/useCallable';
import { useDraftPhotos, type DraftPhotos } from './useDraftPhotos';
import { useDisabledReason } from './useDisabledReason';
import { useLeaveWithToast } from '../core/useLeaveWithToast';

type ProblemReport = z.infer<typeof problemReportSchema>;

interface ProblemForm {
  control: Control<ProblemReport>;
  photos: DraftPhotos;
  disabledReason: string | null;
  isPending: boolean;
  submit: () => void;
}

export function useProblemForm(job: Job): ProblemForm {
  const { t } = useTranslation();
  const leaveWithToast = useLeaveWithToast();
  const photos = useDraftPhotos(job.id, 'problemPhotoIds');
  const draft = getJobDraft(job.id).problem;
  const { control, handleSubmit, subscribe } = useForm<ProblemReport>({
    resolver: zodResolver(problemReportSchema),
    defaultValues: { category: draft?.category, text: draft?.text ?? '' },
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => updateJobDraft(job.id, { problem: values }),
      }),
    [subscribe, job.id],
  );

  const { run, isPending } = useCallable(reportProblemContract, {
    onSuccess: () => {
      leaveWithToast(t('job.problem.done'));
      deleteJobDraft(job.id);
      photos.release();
    },
  });
  const submit = handleSubmit(
    (report) => run({ ...report, job_id: job.id, photo_keys: photos.keys }),
    // The categories can be scrolled out of view, and unlike the text they take no focus.
    ({ category }) => category && showToast({ kind: 'error', text: t('job.problem.categoryMissing') }),
  );

  const disabledReason = useDisabledReason(job, 'report') ?? photos.disabledReason;
  return { control, photos, disabledReason, isPending, submit: () => void submit() };
}

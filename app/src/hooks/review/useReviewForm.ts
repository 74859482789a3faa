import { isRetryable, reviewFormSchema, submitReviewContract, type Job } from '@bulbit/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { describeError } from '../../lib/describeError';
import { showErrorToast } from '../../lib/toast';
import { deleteJobDraft, getJobDraft, updateJobDraft } from '../../stores/job/jobDrafts';
import { useCallable } from '../core/useCallable';
import { useIsOnline } from '../core/useIsOnline';
import { useLeaveWithToast } from '../core/useLeaveWithToast';

interface ReviewForm {
  control: Control<z.infer<typeof reviewFormSchema>>;
  /** Why the review cannot be sent, such as a final refusal of the server. */
  disabledReason: string | null;
  hasStars: boolean;
  isPending: boolean;
  submit: () => void;
}

export function useReviewForm(job: Job): ReviewForm {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const leaveWithToast = useLeaveWithToast();
  const [submissionId] = useState(randomUUID);
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: getJobDraft(job.id).review ?? { stars: 0, text: '' },
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => updateJobDraft(job.id, { review: values }),
      }),
    [subscribe, job.id],
  );

  const { run, isPending, error } = useCallable(submitReviewContract, {
    onSuccess: () => {
      leaveWithToast(t('review.done'));
      deleteJobDraft(job.id);
    },
    onError: (cause) => isRetryable(cause) && showErrorToast(cause),
  });
  const submit = handleSubmit((review) => run({ ...review, job_id: job.id, submission_id: submissionId }));
  const refusal = error && !isRetryable(error) ? describeError(error) : null;

  return {
    control,
    disabledReason: refusal ?? (isOnline ? null : t('common.offline.action')),
    hasStars: useWatch({ control, name: 'stars' }) > 0,
    isPending,
    submit: () => void submit(),
  };
}

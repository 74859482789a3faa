import { finishJobContract, type Job } from '@bulbit/domain';
import { useTranslation } from 'react-i18next';

import { deleteJobDraft } from '../../stores/job/jobDrafts';
import { useCallable } from '../core/useCallable';
import { useDraftPhotos, type DraftPhotos } from './useDraftPhotos';
import { useDisabledReason } from './useDisabledReason';
import { useLeaveWithToast } from '../core/useLeaveWithToast';

interface FinishForm {
  photos: DraftPhotos;
  disabledReason: string | null;
  isPending: boolean;
  submit: () => void;
}

export function useFinishForm(job: Job): FinishForm {
  const { t } = useTranslation();
  const leaveWithToast = useLeaveWithToast();
  const photos = useDraftPhotos(job.id, 'afterPhotoIds');
  const { run, isPending } = useCallable(finishJobContract, {
    onSuccess: () => {
      leaveWithToast(t('job.finish.done'));
      deleteJobDraft(job.id);
      photos.release();
    },
  });
  return {
    photos,
    disabledReason: useDisabledReason(job, 'finish') ?? photos.disabledReason,
    isPending,
    submit: () => run({ job_id: job.id, photo_keys: photos.keys }),
  };
}

import { finishJobContract, type Job } from '@bulbit/domain';
import { useTranslation } from 'react-i18next';

import { deleteJobDraft } from '../../stores/job/jobDrafts';
import { useCallable } from '../core/useCallable';
import { useDraftPhotos, type DraftPhotos } from './useDraftPhotos';
import { useFormBlocker } from './useFormBlocker';
import { useLeaveWithToast } from '../core/useLeaveWithToast';

interface FinishForm {
  photos: DraftPhotos;
  blocker: string | null;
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
    blocker: useFormBlocker(job, 'finish') ?? photos.blocker,
    isPending,
    submit: () => run({ job_id: job.id, photo_keys: photos.keys }),
  };
}

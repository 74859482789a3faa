import type { MediaKey } from '@bulbit/domain';
import { useTranslation } from 'react-i18next';

import { updateJobDraft, useJobDraftStore } from '../../stores/job/jobDrafts';
import { usePhotoUploads } from '../media/usePhotoUploads';

const NO_PHOTO_IDS: string[] = [];

export interface DraftPhotos {
  photoIds: string[];
  setPhotoIds: (photoIds: string[]) => void;
  /** Complete only while `disabledReason` is null. */
  keys: MediaKey[];
  /** Why the photos cannot be sent yet. */
  disabledReason: string | null;
  release: () => void;
}

export function useDraftPhotos(jobId: string, field: 'afterPhotoIds' | 'problemPhotoIds'): DraftPhotos {
  const { t } = useTranslation();
  const photoIds = useJobDraftStore((state) => state.draftsByJobId[jobId]?.[field] ?? NO_PHOTO_IDS);
  const { keys, hasFailed, missingIds, release } = usePhotoUploads(photoIds);
  const needsAttention = hasFailed || missingIds.length > 0;
  return {
    photoIds,
    setPhotoIds: (ids) => updateJobDraft(jobId, { [field]: ids }),
    keys: keys ?? [],
    disabledReason: keys ? null : t(needsAttention ? 'job.photos.failed' : 'job.photos.uploading'),
    release,
  };
}

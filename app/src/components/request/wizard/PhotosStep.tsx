import { LIMITS } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RequestDraft } from '../../../lib/request/draft';
import { setAnswers } from '../../../lib/request/draftChanges';
import { listPhotoSlots } from '../../../lib/request/photoSlots';
import { updateDraft } from '../../../stores/request/draft';
import { PhotoField } from '../../media/PhotoField';
import { Footnote } from '../../ui';

export function PhotosStep({ draft }: { draft: RequestDraft }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Footnote icon="shield" text={t('request.wizard.photos.safety')} />
      <PhotoField
        kind="request"
        photoIds={draft.photoIds}
        maxCount={LIMITS.photoCount}
        slots={listPhotoSlots(draft.tasks.map(({ category }) => category))}
        onChange={(photoIds) => updateDraft((latest) => setAnswers(latest, { photoIds }))}
      />
    </>
  );
}

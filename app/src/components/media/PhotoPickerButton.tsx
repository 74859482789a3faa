import type { MediaKind } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhotoPicker } from '../../hooks/media/usePhotoPicker';
import { Button, IconButton, Sheet } from '../ui';
import { CameraDenialNotice } from './CameraDenialNotice';

interface PhotoPickerButtonProps {
  kind: MediaKind;
  /** Identifies where the photo goes, such as a thread id. */
  target: string;
  onAdd: (photoId: string) => void;
}

/** An icon button that takes or picks one photo into the upload queue. */
export function PhotoPickerButton({ kind, target, onAdd }: PhotoPickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { pickPhotos, preparingCount, cameraDenial } = usePhotoPicker({
    kind,
    target,
    maxCount: 1,
    onAdd(photoIds) {
      setIsSheetOpen(false);
      for (const photoId of photoIds) onAdd(photoId);
    },
  });

  return (
    <>
      <IconButton icon="camera" shape="round" label={t('media.add')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={t('media.add')} onClose={() => setIsSheetOpen(false)}>
          {cameraDenial && <CameraDenialNotice denial={cameraDenial} />}
          {(['camera', 'library'] as const).map((source) => (
            <Button
              key={source}
              variant="soft"
              icon={source === 'camera' ? 'camera' : 'image'}
              label={t(`media.source.${source}`)}
              isDisabled={preparingCount > 0}
              onPress={() => pickPhotos(source)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

import type { MediaKey } from '@bulbit/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Touchable } from '../ui';
import { MediaImage } from './MediaImage';
import { PhotoViewer } from './PhotoViewer';

const THUMBNAIL_SIZE = 72;

/** A row of thumbnails that open a zoomable full-screen viewer. */
export function PhotoGallery({ mediaKeys, label }: { mediaKeys: MediaKey[]; label: string }): ReactNode {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (mediaKeys.length === 0) return null;

  return (
    <Row wrap>
      {mediaKeys.map((mediaKey, index) => (
        <Touchable
          key={mediaKey}
          aria-label={t('media.galleryPhoto', { label, number: index + 1, total: mediaKeys.length })}
          onPress={() => setOpenIndex(index)}
        >
          <MediaImage mediaKey={mediaKey} label="" width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
        </Touchable>
      ))}
      {openIndex !== null && (
        <PhotoViewer
          photos={mediaKeys.map((mediaKey) => ({ mediaKey }))}
          initialIndex={openIndex}
          label={label}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
}

import { Refusal, type MediaKind } from '@bulbit/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/core/useServices';
import { releasePhotos } from '../../hooks/media/queueActions';
import { usePhotoPicker } from '../../hooks/media/usePhotoPicker';
import { usePhotoUploads, type PhotoUpload } from '../../hooks/media/usePhotoUploads';
import { useIsStacked } from '../../hooks/ui/typography';
import { describeError } from '../../lib/describeError';
import { localizeText } from '../../lib/i18n';
import { Column, Notice, Row } from '../ui';
import { CameraTile, LibraryTile, PreparingTile, type PhotoSlot } from './AddPhotoTile';
import { CameraDenialNotice } from './CameraDenialNotice';
import { PhotoViewer, type ViewerPhoto } from './PhotoViewer';
import { UploadTile } from './UploadTile';

/** With the library tile they fill two rows. The next slot appears when one is used. */
const MAX_SHOWN_SLOT_COUNT = 3;

interface PhotoFieldProps {
  kind: MediaKind;
  /** Ids in the upload queue, or keys of photos that are already stored. */
  photoIds: string[];
  onChange: (photoIds: string[]) => void;
  maxCount: number;
  /** What to photograph. A slot disappears once its photo is taken. */
  slots?: PhotoSlot[];
}

function TileGrid({ tiles, columnCount }: { tiles: ReactElement[]; columnCount: number }): ReactElement {
  return (
    <>
      {chunk(tiles, columnCount).map((rowTiles, rowIndex) => (
        <Row key={rowIndex} align="stretch" gap="md">
          {range(columnCount).map((columnIndex) => (
            <Column key={columnIndex} grow>
              {rowTiles[columnIndex]}
            </Column>
          ))}
        </Row>
      ))}
    </>
  );
}

function getViewerPhotos({ localUri, key }: PhotoUpload): ViewerPhoto[] {
  if (localUri) return [{ uri: localUri }];
  return key ? [{ mediaKey: key }] : [];
}

/** A photo stores its slot's label in the language in which it was taken. */
function isPhotoOfSlot({ slotLabel }: PhotoUpload, slot: PhotoSlot): boolean {
  return Object.values(slot.label).some((label) => label === slotLabel);
}

/** Takes or picks photos into the upload queue, with progress, retry, view and removal. */
export function PhotoField({
  kind,
  photoIds,
  onChange,
  maxCount,
  slots = [],
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { media } = useServices();
  const isStacked = useIsStacked();
  const { photos, missingIds } = usePhotoUploads(photoIds);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const { pickPhotos, preparingCount, cameraDenial } = usePhotoPicker({
    kind,
    target: kind,
    maxCount: maxCount - photos.length,
    onAdd: (addedIds) => onChange([...photoIds, ...addedIds]),
  });

  function removePhoto(id: string): void {
    onChange(photoIds.filter((photoId) => photoId !== id));
    releasePhotos(media, [id]);
  }

  function getPhotoLabel(photo: PhotoUpload, index: number): string {
    const slot = slots.find((candidate) => isPhotoOfSlot(photo, candidate));
    return slot ? localizeText(slot.label) : t('media.photoName', { number: index + 1 });
  }

  const freeCount = Math.max(0, maxCount - photos.length - preparingCount);
  const openSlots = slots.filter((slot) => !photos.some((photo) => isPhotoOfSlot(photo, slot)));
  const failure = photos.find((photo) => photo.failure)?.failure;

  const tiles = [
    ...photos.map((photo, index) => (
      <UploadTile
        key={photo.id}
        photo={photo}
        layout={maxCount === 1 ? 'single' : 'grid'}
        label={getPhotoLabel(photo, index)}
        onView={() => setViewedIndex(photos.slice(0, index).flatMap(getViewerPhotos).length)}
        onRemove={() => removePhoto(photo.id)}
      />
    )),
    ...range(preparingCount).map((index) => <PreparingTile key={index} />),
    ...openSlots
      .slice(0, Math.min(freeCount, MAX_SHOWN_SLOT_COUNT))
      .map((slot) => (
        <CameraTile
          key={slot.illustration}
          slot={slot}
          onPress={() => pickPhotos('camera', localizeText(slot.label))}
        />
      )),
  ];
  if (freeCount > 0) {
    if (openSlots.length === 0) tiles.push(<CameraTile key="camera" onPress={() => pickPhotos('camera')} />);
    tiles.push(<LibraryTile key="library" onPress={() => pickPhotos('library')} />);
  }

  return (
    <Column gap="md">
      {cameraDenial && <CameraDenialNotice denial={cameraDenial} />}
      {failure && (
        <Notice
          tone="danger"
          text={t('media.failedNotice', { reason: describeError(new Refusal(failure)) })}
        />
      )}
      {missingIds.length > 0 && <Notice tone="warning" text={t('media.missingNotice')} />}
      <TileGrid tiles={tiles} columnCount={isStacked || (maxCount === 1 && freeCount === 0) ? 1 : 2} />
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos.flatMap(getViewerPhotos)}
          initialIndex={viewedIndex}
          label={t('media.photos')}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Column>
  );
}

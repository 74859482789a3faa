import { paths, type Job } from '@bulbit/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getData } from '../../hooks/core/resource';
import { useLiveDocument } from '../../hooks/core/useLiveData';
import { MediaImage } from '../media/MediaImage';
import { Column, Row, Text } from '../ui';

const PHOTO_HEIGHT = 132;

/** The first photo of the request beside the first of the finished work. */
export function BeforeAfterPhotos({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const request = getData(useLiveDocument(paths.request(job.request_id)));
  const photos = [
    { label: t('job.photos.before'), mediaKey: request?.photo_keys[0] },
    { label: t('job.photos.after'), mediaKey: job.after_photo_keys[0] },
  ];
  if (photos.every(({ mediaKey }) => !mediaKey)) return null;
  return (
    <Row align="flex-start">
      {photos.map(
        ({ label, mediaKey }) =>
          mediaKey && (
            <Column key={label} grow gap="xs">
              <MediaImage mediaKey={mediaKey} label={label} width="100%" height={PHOTO_HEIGHT} />
              <Text aria-hidden variant="captionStrong" color="textSecondary" align="center">
                {label}
              </Text>
            </Column>
          ),
      )}
    </Row>
  );
}

import type { MediaKey } from '@bulbit/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoGallery } from '../media/PhotoGallery';
import { Card, Column, Row, Text } from '../ui';

function PhotoGroup({ label, mediaKeys }: { label: string; mediaKeys: MediaKey[] }): ReactElement {
  return (
    <Column gap="sm" style={{ flexGrow: 1, maxWidth: '100%' }}>
      <Text variant="secondaryStrong">{label}</Text>
      <PhotoGallery mediaKeys={mediaKeys} label={label} />
    </Column>
  );
}

/** The request's photos and the professional's. Renders nothing without any. */
export function JobPhotos({
  beforeKeys,
  afterKeys,
}: {
  beforeKeys: MediaKey[];
  afterKeys: MediaKey[];
}): ReactNode {
  const { t } = useTranslation();
  if (beforeKeys.length + afterKeys.length === 0) return null;
  return (
    <Card>
      <Row wrap gap="lg" align="flex-start">
        {beforeKeys.length > 0 && <PhotoGroup label={t('job.photos.before')} mediaKeys={beforeKeys} />}
        {afterKeys.length > 0 && <PhotoGroup label={t('job.photos.after')} mediaKeys={afterKeys} />}
      </Row>
    </Card>
  );
}

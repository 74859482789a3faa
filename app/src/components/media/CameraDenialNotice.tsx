import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { CameraDenial } from '../../services/media/types';
import { Button, Notice } from '../ui';

export function CameraDenialNotice({ denial }: { denial: CameraDenial }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" icon="camera-off" text={t(`media.source.${denial}`)}>
      {denial === 'blocked' && (
        <Button
          size="small"
          variant="card"
          label={t('common.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </Notice>
  );
}

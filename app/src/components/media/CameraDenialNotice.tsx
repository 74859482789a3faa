import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraDenial } from '../../services/media/types';
import { Notice, OpenSettingsButton } from '../ui';

export function CameraDenialNotice({ denial }: { denial: CameraDenial }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" icon="camera-off" text={t(`media.source.${denial}`)}>
      {denial === 'blocked' && <OpenSettingsButton />}
    </Notice>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GUTTER, SPACE } from '../../constants/layout';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { usePalette } from '../../hooks/ui/theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  if (useIsOnline()) return null;
  return (
    <Row
      role="alert"
      aria-live="polite"
      style={{
        marginBottom: SPACE.md,
        paddingHorizontal: GUTTER,
        paddingVertical: SPACE.sm,
        backgroundColor: palette.warningTint,
      }}
    >
      <Icon name="wifi-off" size={16} color="warning" />
      <Text grow variant="barNote" color="warning">
        {t('common.offline.banner')}
      </Text>
    </Row>
  );
}

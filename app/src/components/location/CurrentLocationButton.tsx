import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import type { CurrentAddress } from '../../hooks/location/useCurrentAddress';
import { usePalette } from '../../hooks/ui/theme';
import { useIsStacked } from '../../hooks/ui/typography';
import { Card, Column, IconTile, Notice, OpenSettingsButton, Row, Text } from '../ui';

/** "Use my location" with its reason, and why the last attempt failed. */
export function CurrentLocationButton({ current }: { current: CurrentAddress }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isOnline = useIsOnline();
  const isStacked = useIsStacked();
  const { isLocating, failure } = current;
  const onlineHint = isLocating ? 'locating' : 'reason';

  return (
    <>
      <Card onPress={isOnline ? current.start : undefined} style={!isStacked && { padding: SPACE.md }}>
        <Row gap="md">
          {!isStacked && <IconTile name={isOnline ? 'navigation' : 'wifi-off'} size={52} />}
          <Column grow gap="xxs">
            <Text variant="title" color={isOnline ? 'text' : 'textSecondary'}>
              {t('location.current.title')}
            </Text>
            <Text aria-live="polite" variant="secondary" color="textSecondary">
              {t(`location.current.${isOnline ? onlineHint : 'offline'}`)}
            </Text>
          </Column>
          {isLocating && <ActivityIndicator aria-hidden color={palette.text} />}
        </Row>
      </Card>
      {failure && (
        <Notice tone="warning" text={t(`location.current.failure.${failure}`)}>
          {failure === 'blocked' && <OpenSettingsButton />}
        </Notice>
      )}
    </>
  );
}

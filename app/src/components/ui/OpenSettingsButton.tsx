import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from './Button';

/** Opens the app's system settings, from the `Notice` of a blocked permission. */
export function OpenSettingsButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      size="small"
      variant="card"
      label={t('common.openSettings')}
      onPress={() => void Linking.openSettings()}
    />
  );
}

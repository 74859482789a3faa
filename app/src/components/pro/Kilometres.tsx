import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../ui';

export function Kilometres({ value, isLarge }: { value: number; isLarge?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text
      role="img"
      aria-label={t('pro.request.distance', { km: value })}
      variant={isLarge ? 'numeralLarge' : 'numeral'}
    >
      {value}
      <Text isInline variant={isLarge ? 'section' : 'secondaryStrong'}>
        {'\u202Fkm'}
      </Text>
    </Text>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../ui';

export function Distance({ km, isLarge }: { km: number; isLarge?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text
      role="img"
      aria-label={t('pro.request.distance', { km })}
      variant={isLarge ? 'numeralLarge' : 'numeral'}
    >
      {km}
      <Text isInline variant={isLarge ? 'section' : 'secondaryStrong'}>
        {'\u202Fkm'}
      </Text>
    </Text>
  );
}

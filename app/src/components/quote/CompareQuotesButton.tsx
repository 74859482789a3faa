import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui';

export function CompareQuotesButton({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="outline"
      icon="columns"
      label={t('quote.comparison.open')}
      onPress={() => navigation.navigate('QuoteComparison', { requestId })}
    />
  );
}

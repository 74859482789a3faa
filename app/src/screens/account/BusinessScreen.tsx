import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SupportRows } from '../../components/account/SupportRows';
import { Card, Footnote, Header, Screen, Text, ValueRow } from '../../components/ui';
import { useServices } from '../../hooks/core/useServices';

const FIELDS = ['name', 'representative', 'registrationNo', 'mailOrderNo', 'address'] as const;

export function BusinessScreen(): ReactElement {
  const { t } = useTranslation();
  const { business } = useServices();
  return (
    <Screen header={<Header title={t('account.business.title')} />}>
      <SupportRows />
      <Card>
        <Text role="heading" variant="title">
          {t('account.business.details')}
        </Text>
        {FIELDS.map((field) => (
          <ValueRow key={field} label={t(`account.business.${field}`)} value={business[field]} />
        ))}
      </Card>
      <Footnote text={t('account.business.intermediary')} />
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Header, ListGroup, ListRow, Screen, Sheet, Text } from '../../components/ui';
import { DISTRICT_DATA_ATTRIBUTION, LICENSES, type License } from '../../lib/account/licenses';

/** The rows of hyphens that frame a heading in a plain-text license. */
const TEXT_RULE = / ?-{10,} ?/g;
const GROUPS = ['fonts', 'libraries'] as const;

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<License | null>(null);
  return (
    <Screen header={<Header title={t('legal.licenses.title')} />}>
      <Card gap="sm">
        <Text role="heading" variant="title">
          {t('legal.licenses.districts')}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {DISTRICT_DATA_ATTRIBUTION}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('legal.licenses.districtNames')}
        </Text>
      </Card>
      {GROUPS.map((group) => (
        <ListGroup key={group} title={t(`legal.licenses.${group}`)}>
          {LICENSES[group].map((entry) => (
            <ListRow
              key={entry.name}
              title={entry.name}
              description={entry.license ?? undefined}
              onPress={entry.text ? () => setOpened(entry) : undefined}
            />
          ))}
        </ListGroup>
      ))}
      {opened && (
        <Sheet title={opened.name} description={opened.license ?? undefined} onClose={() => setOpened(null)}>
          <Text variant="secondary" color="textSecondary">
            {opened.text?.replace(TEXT_RULE, '')}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}

import { POLICY_VERSION } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Header, HeroCard, Screen, Text } from '../../components/ui';
import type { ScreenProps } from '../../constants/routes';
import { useServices } from '../../hooks/core/useServices';
import { POLICY_VALUES } from '../../lib/account/policyValues';
import { formatDate } from '../../lib/format';

export function PolicyScreen({ route }: ScreenProps<'Policy'>): ReactElement {
  const { t } = useTranslation();
  const { document } = route.params;
  const { business } = useServices();
  const sections = t(`legal.${document}.sections`, { returnObjects: true, ...POLICY_VALUES, ...business });
  return (
    <Screen header={<Header title={t(`legal.${document}.title`)} />}>
      <HeroCard>
        <Text variant="captionStrong" color="brand">
          {t('legal.effective', { date: formatDate(POLICY_VERSION, 'full') })}
        </Text>
        <Text variant="title">{t(`legal.${document}.summary`)}</Text>
      </HeroCard>
      {sections.map(({ title, paragraphs }, index) => (
        <Card key={title} gap="sm">
          <Text role="heading" variant="title">{`${index + 1}. ${title}`}</Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}

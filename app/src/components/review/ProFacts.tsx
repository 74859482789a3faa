import type { ProProfile } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCategories } from '../../lib/pro/labels';
import { Column, Text } from '../ui';

/** What a customer must be able to see of a professional before paying, besides the name and the license type. */
export function ProFacts({ profile }: { profile: ProProfile }): ReactElement {
  const { t } = useTranslation();
  const { introduction, registration_no, categories } = profile;
  const facts = [
    { label: t('review.profile.introduction'), text: introduction },
    { label: t('review.profile.categories'), text: formatCategories(categories) },
    { label: t('review.profile.registrationNo'), text: registration_no },
  ].filter(({ text }) => text);
  return (
    <Column gap="md">
      {facts.map(({ label, text }) => (
        <Column key={label} gap="xxs">
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text>{text}</Text>
        </Column>
      ))}
    </Column>
  );
}

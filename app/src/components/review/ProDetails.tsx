import type { ProProfile } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Footnote, Row, Text, ValueRow } from '../ui';
import { ProIdentity } from './ProIdentity';

/** What a customer must be able to see of a professional before paying. */
export function ProDetails({ profile }: { profile: ProProfile }): ReactElement {
  const { t } = useTranslation();
  const { introduction, business_name, license_type, registration_no, categories } = profile;
  return (
    <>
      <Card>
        <ProIdentity profile={profile} size="large" />
      </Card>
      {introduction ? (
        <Card gap="xs">
          <Text variant="secondaryStrong" color="textSecondary">
            {t('review.profile.introduction')}
          </Text>
          <Text>{introduction}</Text>
        </Card>
      ) : null}
      <Card>
        <ValueRow label={t('review.profile.businessName')} value={business_name} />
        <ValueRow
          label={t('review.profile.licenseType')}
          value={t(`pro.licenseType.${license_type}.title`)}
        />
        {registration_no ? (
          <ValueRow label={t('review.profile.registrationNo')} value={registration_no} />
        ) : null}
        <Column gap="sm">
          <Text variant="secondary" color="textSecondary">
            {t('review.profile.categories')}
          </Text>
          <Row wrap>
            {categories.map((category) => (
              <Badge key={category} label={t(`common.categoryShort.${category}`)} />
            ))}
          </Row>
        </Column>
      </Card>
      <Footnote text={t('quote.detail.intermediary')} />
    </>
  );
}

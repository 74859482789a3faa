import type { ProProfile } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../lib/format';
import { Card, Footnote, HeroCard, Text, ValueRow } from '../ui';
import { ProIdentity } from './ProIdentity';

/** What a customer must be able to see of a professional before paying. */
export function ProDetails({ profile }: { profile: ProProfile }): ReactElement {
  const { t } = useTranslation();
  const { introduction, business_name, license_type, registration_no, categories } = profile;
  return (
    <>
      <HeroCard>
        <ProIdentity profile={profile} size="large" />
      </HeroCard>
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
        <ValueRow
          label={t('review.profile.categories')}
          value={joinParts(categories.map((category) => t(`common.categoryShort.${category}`)))}
        />
      </Card>
      <Footnote text={t('review.profile.intermediary')} />
    </>
  );
}

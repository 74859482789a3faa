import type { ProProfile } from '@bulbit/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsStacked } from '../../hooks/ui/typography';
import { joinParts } from '../../lib/format';
import { Avatar, Badge, Column, InverseSurface, Row, Star, Text } from '../ui';

interface ProIdentityProps {
  profile: ProProfile;
  isOnHero?: boolean;
  trailing?: ReactNode;
}

/** The name, the rating and the verification badges. A professional without reviews is new, not 0 stars. */
export function ProIdentity({ profile, isOnHero = false, trailing }: ProIdentityProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const { business_name, rating_avg, rating_count, license_type } = profile;
  const isVerified = profile.status === 'verified';
  return (
    <Column gap="md">
      <Row gap="md">
        {!isStacked && (
          <InverseSurface isInverse={isOnHero}>
            <Avatar name={business_name} size={isOnHero ? 64 : 48} isVerified={isVerified} />
          </InverseSurface>
        )}
        <Column grow gap="xxs">
          <Text variant={isOnHero ? 'heading' : 'title'}>{business_name}</Text>
          <Row gap="xs">
            {rating_count > 0 && <Star />}
            <Text grow variant="secondary" color="textSecondary">
              {rating_count > 0
                ? joinParts([rating_avg.toFixed(1), t('review.rating.count', { count: rating_count })])
                : t('review.rating.new')}
            </Text>
          </Row>
        </Column>
        {trailing}
      </Row>
      <Row wrap>
        {isVerified ? (
          <>
            <Badge tone="success" icon="shield" label={t('review.profile.identityChecked')} />
            <Badge tone="success" icon="award" label={t(`pro.licenseType.${license_type}.title`)} />
          </>
        ) : (
          <Badge tone="warning" icon="pause-circle" label={t('review.profile.notVerified')} />
        )}
      </Row>
    </Column>
  );
}

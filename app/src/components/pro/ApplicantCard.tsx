import { DAY_MS, type EpochMs, type ProProfile } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAge, formatDuration } from '../../lib/format';
import { formatCategories } from '../../lib/pro/labels';
import { Badge, Card, Row, Text } from '../ui';
import { ProIdentityRow } from './ProIdentityRow';
import { ProStatusBadge } from './ProStatusBadge';

const OVERDUE_AGE_MS = DAY_MS;

export function ApplicantCard({ profile, now }: { profile: ProProfile; now: EpochMs }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ageMs = now - profile.submitted_at;
  const isPending = profile.status === 'pending';
  const badge = isPending ? (
    <Badge
      icon="clock"
      tone={ageMs >= OVERDUE_AGE_MS ? 'warning' : 'neutral'}
      label={t('job.dispute.waitingFor', { duration: formatDuration(ageMs) })}
    />
  ) : (
    <ProStatusBadge status={profile.status} />
  );
  return (
    <Card onPress={() => navigation.navigate('VerificationDetail', { proId: profile.id })}>
      <ProIdentityRow profile={profile} />
      <Text variant="secondary" color="textSecondary">
        {formatCategories(profile.categories)}
      </Text>
      <Row wrap>
        {badge}
        {isPending && profile.was_verified && <Badge label={t('pro.queue.licenseChange')} />}
        {profile.decided_at !== null && (
          <Text variant="secondary" color="textSecondary">
            {formatAge(profile.decided_at, now)}
          </Text>
        )}
      </Row>
    </Card>
  );
}

import { HOUR_MS, LIMITS, type EpochMs, type NearbyRequest } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasQuoteDraft } from '../../hooks/pro/useHasQuoteDraft';
import { useIsStacked } from '../../hooks/ui/typography';
import { formatAge, joinParts } from '../../lib/format';
import { localizeText } from '../../lib/i18n';
import { formatFirstPreferredDate } from '../../lib/pro/labels';
import { formatTasks, getTasksIllustration } from '../../lib/request/summary';
import { AdaptiveRow, Badge, Card, Column, IllustrationTile, Row, Text } from '../ui';
import { Distance } from './Distance';

const NEW_REQUEST_AGE_MS = HOUR_MS;

function ProgressBadge({ request, now }: { request: NearbyRequest; now: EpochMs }): ReactElement | null {
  const { t } = useTranslation();
  const hasDraft = useHasQuoteDraft(request.id);
  if (request.has_quoted) return <Badge tone="success" icon="check" label={t('pro.feed.quoted')} />;
  if (hasDraft) return <Badge tone="warning" icon="edit-3" label={t('pro.feed.draft')} />;
  return now - request.created_at < NEW_REQUEST_AGE_MS ? (
    <Badge tone="warning" label={t('pro.feed.new')} />
  ) : null;
}

export function FeedCard({ request, now }: { request: NearbyRequest; now: EpochMs }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStacked = useIsStacked();
  const photoCount = request.photo_keys.length;
  return (
    <Card onPress={() => navigation.navigate('ProRequest', { requestId: request.id })}>
      <Row gap="md">
        {!isStacked && <IllustrationTile name={getTasksIllustration(request.tasks)} />}
        <Column grow gap="xxs">
          <AdaptiveRow gap={isStacked ? 'xxs' : 'md'}>
            <Text grow={!isStacked} variant="title">
              {formatTasks(request.tasks)}
            </Text>
            <Distance km={request.distance_km} />
          </AdaptiveRow>
          <Text variant="caption" color="textSecondary">
            {joinParts([
              t(`common.space.${request.space_type}`),
              localizeText(request.district.short_name),
              formatAge(request.created_at, now).replaceAll(' ', '\u00A0'),
            ])}
          </Text>
        </Column>
      </Row>
      <Row wrap gap="xs">
        <ProgressBadge request={request} now={now} />
        <Badge label={formatFirstPreferredDate(request.preferred_dates)} />
        {!request.has_quoted && photoCount > 0 && (
          <Badge label={t('pro.feed.photos', { count: photoCount })} />
        )}
        <Text variant="caption" color="textSecondary" style={!isStacked && { marginLeft: 'auto' }}>
          {t('pro.feed.quoteSlots', { taken: request.quoted_pro_count, max: LIMITS.quoteCount })}
        </Text>
      </Row>
    </Card>
  );
}

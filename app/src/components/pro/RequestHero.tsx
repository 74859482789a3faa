import { LIMITS, type NearbyRequest } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/core/useNow';
import { formatAge, formatDuration, joinParts } from '../../lib/format';
import { localizeText } from '../../lib/i18n';
import { formatTask } from '../../lib/request/summary';
import { AdaptiveCell, AdaptiveRow, HeroCard, HeroCardFooter, Text } from '../ui';
import { Distance } from './Distance';

export function RequestHero({ request, isOpen }: { request: NearbyRequest; isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <HeroCard>
      <Text variant="secondary" color="textSecondary">
        {joinParts([localizeText(request.district.name), formatAge(request.created_at, now)])}
      </Text>
      <AdaptiveRow gap="md">
        <AdaptiveCell>
          <Text variant={request.tasks.length > 2 ? 'section' : 'heading'}>
            {request.tasks.map(formatTask).join('\n')}
          </Text>
        </AdaptiveCell>
        <Distance km={request.distance_km} isLarge />
      </AdaptiveRow>
      <HeroCardFooter
        note={t('pro.feed.quoteSlots', { taken: request.quoted_pro_count, max: LIMITS.quoteCount })}
        highlight={
          isOpen ? t('pro.request.closesIn', { duration: formatDuration(request.expires_at - now) }) : null
        }
      />
    </HeroCard>
  );
}

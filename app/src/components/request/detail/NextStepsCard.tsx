import { getSeoulDate, LIMITS, type WorkRequest } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, formatDateTime } from '../../../lib/format';
import { Card, Text, Timeline } from '../../ui';

/** Explains the way from a request without quotes to the visit. */
export function NextStepsCard({ request }: { request: WorkRequest }): ReactElement {
  const { t } = useTranslation();
  const quoteLimits = { max: LIMITS.quoteCount, date: formatDate(getSeoulDate(request.expires_at), 'short') };
  return (
    <Card gap="lg">
      <Text role="heading" variant="title">
        {t('request.detail.nextTitle')}
      </Text>
      <Timeline
        steps={[
          { state: 'done', title: t('request.detail.next.sent'), detail: formatDateTime(request.created_at) },
          {
            state: 'current',
            title: t('request.detail.next.quotes'),
            description: t('request.detail.next.quotesBody', quoteLimits),
          },
          {
            state: 'upcoming',
            title: t('request.detail.next.choose'),
            description: t('request.detail.next.chooseBody'),
          },
          {
            state: 'upcoming',
            title: t('request.detail.next.visit'),
            description: t('request.detail.next.visitBody'),
          },
        ]}
      />
    </Card>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedResource } from '../../hooks/core/resource';
import { Text } from '../ui';

/** How many entries of an operator's queue wait. A `+` stands for the pages that are not loaded. */
export function QueueCount({ queue }: { queue: PagedResource<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (queue.status !== 'ready' || queue.data.length === 0) return null;
  return (
    <Text variant="secondary" color="textSecondary">
      {t('operator.queue.waitingCount', { total: `${queue.data.length}${queue.hasMore ? '+' : ''}` })}
    </Text>
  );
}

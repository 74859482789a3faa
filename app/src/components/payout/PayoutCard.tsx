import { getSeoulDate, type Payout } from '@bulbit/domain';
import type { ReactElement } from 'react';

import { formatDate, joinParts } from '../../lib/format';
import { getLanguage } from '../../lib/i18n';
import { formatTasks, getTasksIllustration } from '../../lib/request/summary';
import { Amount, Card, IllustrationTile, ItemRow } from '../ui';
import { PayoutStatusBadge } from './PayoutStatusBadge';

export function PayoutCard({ payout, onPress }: { payout: Payout; onPress: () => void }): ReactElement {
  const { tasks, district } = payout.request;
  const date = getSeoulDate(payout.eligible_at ?? payout.created_at);
  return (
    <Card onPress={onPress}>
      <ItemRow
        leading={<IllustrationTile name={getTasksIllustration(tasks)} />}
        title={formatTasks(tasks)}
        description={joinParts([formatDate(date, 'short'), district.short_name[getLanguage()]])}
        trailing={
          <>
            <Amount krw={payout.status === 'cancelled' ? 0 : payout.net_krw} size="small" />
            <PayoutStatusBadge status={payout.status} />
          </>
        }
      />
    </Card>
  );
}

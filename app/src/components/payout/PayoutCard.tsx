import { getSeoulDate, type Payout } from '@bulbit/domain';
import type { ReactElement } from 'react';

import { formatDate } from '../../lib/format';
import { getPayableNet } from '../../lib/payout/netAmount';
import { WorkCard } from '../job/WorkCard';
import { PayoutStatusBadge } from './PayoutStatusBadge';

export function PayoutCard({ payout, onPress }: { payout: Payout; onPress: () => void }): ReactElement {
  const date = getSeoulDate(payout.eligible_at ?? payout.created_at);
  return (
    <WorkCard
      request={payout.request}
      amountKrw={getPayableNet(payout)}
      badge={<PayoutStatusBadge status={payout.status} />}
      note={formatDate(date, 'short')}
      onPress={onPress}
    />
  );
}

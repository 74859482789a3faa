import type { PayoutStatus } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/colors';
import { Badge } from '../ui';

const TONES_BY_STATUS: Record<PayoutStatus, Tone> = {
  held: 'neutral',
  eligible: 'warning',
  paid: 'success',
  cancelled: 'danger',
};

export function PayoutStatusBadge({ status }: { status: PayoutStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={TONES_BY_STATUS[status]} label={t(`payout.status.${status}`)} />;
}

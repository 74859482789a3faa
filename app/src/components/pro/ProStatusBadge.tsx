import type { ProStatus } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PRO_STATUS_TONES } from '../../lib/pro/labels';
import { Badge } from '../ui';

export function ProStatusBadge({ status }: { status: ProStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={PRO_STATUS_TONES[status]} label={t(`pro.status.${status}.label`)} />;
}

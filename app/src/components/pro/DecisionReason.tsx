import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProRecord } from '../../lib/pro/applicationDraft';
import { Notice } from '../ui';

/** The reason of a rejection or a suspension. Renders nothing without one. */
export function DecisionReason({ profile, credentials }: ProRecord): ReactElement | null {
  const { t } = useTranslation();
  if (!credentials.reject_reason) return null;
  const title = t(
    profile.status === 'suspended' ? 'pro.verification.suspendReason' : 'pro.verification.rejectReason',
  );
  return <Notice tone="danger" title={title} text={credentials.reject_reason} />;
}

import { proMachine } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useVerificationDecision, type DecisionKind } from '../../hooks/pro/useVerificationDecision';
import type { ProRecord } from '../../lib/pro/applicationDraft';
import { AdaptiveCell, AdaptiveRow, Button, ConfirmSheet, Footer, ReasonSheet } from '../ui';

const DECISION_KINDS: DecisionKind[] = ['reject', 'suspend', 'approve', 'restore'];

const REJECT_REASONS = ['unreadable', 'mismatch', 'uncovered'] as const;
const isAdverse = (kind: DecisionKind): boolean => kind === 'reject' || kind === 'suspend';

export function DecisionActions({ record: { profile, credentials } }: { record: ProRecord }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { openKind, isPending, open, close, confirm } = useVerificationDecision(profile);
  const kinds = DECISION_KINDS.filter((kind) => proMachine.canApply(profile.status, kind, 'operator'))
    // A pending application is approved or rejected first.
    .filter((kind) => kind !== 'suspend' || profile.status !== 'pending');

  function renderSheet(kind: DecisionKind): ReactElement {
    const needsResubmission = kind === 'restore' && !credentials.is_license_approved;
    const props = {
      title: t(`pro.decision.${kind}.title`, { name: profile.business_name }),
      description: t(needsResubmission ? 'pro.decision.resubmissionBody' : `pro.decision.${kind}.body`),
      confirmLabel: t(`pro.decision.${kind}.confirm`),
      isLoading: isPending,
      onClose: close,
    };
    return kind !== 'approve' ? (
      <ReasonSheet
        {...props}
        isDestructive={isAdverse(kind)}
        suggestions={
          kind === 'reject'
            ? REJECT_REASONS.map((reason) => t(`pro.decision.rejectReason.${reason}`))
            : undefined
        }
        reasonLabel={t('pro.decision.reason')}
        onConfirm={confirm}
      />
    ) : (
      <ConfirmSheet {...props} onConfirm={() => confirm()} />
    );
  }

  return (
    <Footer hint={isOnline ? null : t('common.offline.action')}>
      <AdaptiveRow>
        {kinds.map((kind) => (
          <AdaptiveCell key={kind}>
            <Button
              variant={isAdverse(kind) ? 'outline' : 'primary'}
              endIcon={null}
              label={t(`pro.decision.${kind}.label`)}
              isDisabled={!isOnline}
              onPress={() => open(kind)}
            />
          </AdaptiveCell>
        ))}
      </AdaptiveRow>
      {openKind && renderSheet(openKind)}
    </Footer>
  );
}

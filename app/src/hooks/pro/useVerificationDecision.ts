import {
  approveProContract,
  rejectProContract,
  restoreProContract,
  suspendProContract,
  type ProProfile,
} from '@bulbit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../lib/toast';
import { useAction } from '../core/useCallable';
import { useLeaveWithToast } from '../core/useLeaveWithToast';
import { useServices } from '../core/useServices';

export type DecisionKind = 'approve' | 'reject' | 'suspend' | 'restore';

interface OpenDecision {
  kind: DecisionKind;
  /** The application that was on screen when the confirmation opened. */
  submittedAt: number;
}

interface VerificationDecision {
  /** The decision that awaits the operator's confirmation. */
  openKind: DecisionKind | null;
  isPending: boolean;
  open: (kind: DecisionKind) => void;
  close: () => void;
  confirm: (reason?: string) => void;
}

export function useVerificationDecision(profile: ProProfile): VerificationDecision {
  const { t } = useTranslation();
  const { backend } = useServices();
  const leaveWithToast = useLeaveWithToast();
  const [decision, setDecision] = useState<OpenDecision | null>(null);

  function sendDecision({ kind, submittedAt, reason }: OpenDecision & { reason: string }): Promise<null> {
    const application = { pro_id: profile.id, submitted_at: submittedAt };
    switch (kind) {
      case 'approve':
        return backend.call(approveProContract, application);
      case 'reject':
        return backend.call(rejectProContract, { ...application, reason });
      case 'suspend':
        return backend.call(suspendProContract, { pro_id: profile.id, reason });
      case 'restore':
        return backend.call(restoreProContract, { pro_id: profile.id, reason });
    }
  }

  const action = useAction(sendDecision, {
    onSuccess(_, { kind }) {
      setDecision(null);
      const text = t(`pro.decision.${kind}.done`);
      if (kind === 'approve' || kind === 'reject') leaveWithToast(text);
      else showToast({ kind: 'success', text });
    },
  });

  return {
    openKind: decision?.kind ?? null,
    isPending: action.isPending,
    open: (kind) => setDecision({ kind, submittedAt: profile.submitted_at }),
    close: () => setDecision(null),
    confirm: (reason = '') => decision && action.run({ ...decision, reason }),
  };
}

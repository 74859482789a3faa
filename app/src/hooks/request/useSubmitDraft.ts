import { submitRequestContract, type MaterialLine } from '@bulbit/domain';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '../../lib/haptics';
import type { RequestDraft } from '../../lib/request/draft';
import { findCurrentProblem } from '../../lib/request/draftNavigation';
import { buildSubmitInput } from '../../lib/request/draftSubmission';
import { useCallable } from '../core/useCallable';
import { useIsOnline } from '../core/useIsOnline';
import { usePhotoUploads } from '../media/usePhotoUploads';

interface DraftSubmission {
  submit: () => void;
  /** Why the draft cannot be submitted now, or null when it can. */
  disabledReason: string | null;
  isPending: boolean;
  error: unknown;
}

export function useSubmitDraft(
  draft: RequestDraft,
  materials: MaterialLine[],
  onSubmitted: () => void,
): DraftSubmission {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const uploads = usePhotoUploads(draft.photoIds);
  // The caller shows the error beside the button. A toast would outlive a submission whose reply alone was lost.
  const { run, isPending, error } = useCallable(submitRequestContract, {
    onSuccess: onSubmitted,
    onError: () => playHaptic('error'),
  });

  function getDisabledReason(): string | null {
    const problem = findCurrentProblem(draft, isOnline);
    if (problem) return t(`request.wizard.problem.${problem}`);
    if (!isOnline) return t('request.wizard.review.offline');
    if (draft.address?.kind === 'typed') return t('request.wizard.review.resolvingAddress');
    if (uploads.hasFailed) return t('request.wizard.review.uploadFailed');
    return uploads.keys ? null : t('request.wizard.review.uploading');
  }

  function submitDraft(): void {
    const input = uploads.keys && buildSubmitInput(draft, { photoKeys: uploads.keys, materials });
    if (input) run(input);
  }

  return { submit: submitDraft, disabledReason: getDisabledReason(), isPending, error };
}

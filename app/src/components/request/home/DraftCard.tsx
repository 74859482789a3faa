import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftDisposal } from '../../../hooks/request/useDraftDisposal';
import { useIsDraftSubmitted } from '../../../hooks/request/useIsDraftSubmitted';
import { hasAnswers, type RequestDraft } from '../../../lib/request/draft';
import { useDraftStore } from '../../../stores/request/draft';
import { AdaptiveCell, AdaptiveRow, Button, Card, ConfirmSheet } from '../../ui';
import { DraftSummary } from '../DraftSummary';

function UnfinishedDraft({ draft }: { draft: RequestDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { discardDraft, completeDraft } = useDraftDisposal();
  const [isConfirming, setIsConfirming] = useState(false);

  // The wizard can be closed, or the app killed, before the reply to a submission arrives.
  const isSubmitted = useIsDraftSubmitted(draft.id);
  const isFocused = useIsFocused();
  const completeSubmittedDraft = useEffectEvent(() => completeDraft(draft.id));
  useEffect(() => {
    if (isSubmitted && isFocused) completeSubmittedDraft();
  }, [isSubmitted, isFocused]);

  return (
    <Card>
      <DraftSummary draft={draft} />
      <AdaptiveRow>
        <AdaptiveCell>
          <Button
            size="small"
            label={t('request.draft.continue')}
            onPress={() => navigation.navigate('RequestWizard', { isResuming: true })}
          />
        </AdaptiveCell>
        <Button
          size="small"
          variant="soft"
          label={t('request.draft.discard')}
          onPress={() => setIsConfirming(true)}
        />
      </AdaptiveRow>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('request.draft.discardTitle')}
          description={t('request.draft.discardBody')}
          confirmLabel={t('request.draft.discardConfirm')}
          onConfirm={discardDraft}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

/** Offers to continue or discard the draft. */
export function DraftCard(): ReactElement | null {
  const [draft, setDraft] = useState(useDraftStore.getState().draft);
  // Home stays mounted under the wizard, and must not render again for each answer and keystroke there.
  useFocusEffect(
    useCallback(() => {
      setDraft(useDraftStore.getState().draft);
      return useDraftStore.subscribe((state) => setDraft(state.draft));
    }, []),
  );
  return draft && hasAnswers(draft) ? <UnfinishedDraft draft={draft} /> : null;
}

import { createMaterialLine, paths } from '@bulbit/domain';
import { randomUUID } from 'expo-crypto';
import { useEffectEvent, useLayoutEffect, useState } from 'react';

import type { WizardEntry } from '../../constants/routes/request';
import { createDraft, hasAnswers, type RequestDraft } from '../../lib/request/draft';
import { addMaterials, addTask } from '../../lib/request/draftChanges';
import { createRepeatDraft } from '../../lib/request/draftSubmission';
import { updateDraft, useDraftStore } from '../../stores/request/draft';
import { combineResources, getData, type Resource } from '../core/resource';
import { useLiveDocument } from '../core/useLiveData';
import { useMaterialLookup } from '../material/useMaterialLookup';
import { useDraftDisposal } from './useDraftDisposal';

export interface DraftConflict {
  unfinishedDraft: RequestDraft;
  /** True when continuing also adds the entry's task or material to the unfinished draft. */
  hasAddition: boolean;
  continueDraft: () => void;
  startOver: () => void;
}

interface WizardStart {
  /** The id of the draft that this screen edits, or null until the user has settled a conflict. */
  draftId: string | null;
  /** Null until that draft is in the store, and again once it is submitted. */
  draft: RequestDraft | null;
  /** The read that a new draft waits for. */
  source: Resource<unknown>;
  conflict: DraftConflict | null;
}

/** Decides which draft the wizard edits. It never replaces a draft with answers without asking. */
export function useWizardStart({
  category,
  materialId,
  repeatedRequestId,
  isResuming,
}: WizardEntry): WizardStart {
  const storedDraft = useDraftStore((state) => state.draft);
  const { discardDraft } = useDraftDisposal();
  const findMaterial = useMaterialLookup();
  const [newId] = useState(randomUUID);
  const [draftId, setDraftId] = useState(() => {
    if (!storedDraft || !hasAnswers(storedDraft)) return newId;
    return isResuming ? storedDraft.id : null;
  });

  function applyEntry(draft: RequestDraft): RequestDraft {
    const material = materialId ? findMaterial(materialId) : null;
    if (material) return addMaterials(addTask(draft, material.category), [createMaterialLine(material, 1)]);
    return category ? addTask(draft, category) : draft;
  }

  const repeated = combineResources({
    request: useLiveDocument(repeatedRequestId ? paths.request(repeatedRequestId) : null),
    contact: useLiveDocument(repeatedRequestId ? paths.requestContact(repeatedRequestId) : null),
  });
  const isSourceReady = repeated.status === 'ready';

  const storeNewDraft = useEffectEvent(() => {
    const { request, contact } = getData(repeated) ?? {};
    const draft =
      request && contact ? createRepeatDraft(newId, request, contact) : applyEntry(createDraft(newId));
    if (storedDraft?.id !== newId) useDraftStore.setState({ draft });
  });
  useLayoutEffect(() => {
    if (draftId === newId && isSourceReady) storeNewDraft();
  }, [draftId, newId, isSourceReady]);

  function createConflict(unfinishedDraft: RequestDraft): DraftConflict {
    return {
      unfinishedDraft,
      hasAddition: Boolean(category ?? materialId),
      continueDraft() {
        updateDraft(applyEntry);
        setDraftId(unfinishedDraft.id);
      },
      startOver() {
        discardDraft();
        setDraftId(newId);
      },
    };
  }

  return {
    draftId,
    draft: storedDraft?.id === draftId ? storedDraft : null,
    source: repeated,
    conflict: draftId === null && storedDraft && isSourceReady ? createConflict(storedDraft) : null,
  };
}

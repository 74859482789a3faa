import { updateProSettingsContract } from '@bulbit/domain';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProSettingName } from '../../constants/routes/pro';
import {
  createApplicationDraft,
  isApplicationFieldValid,
  buildAreaInput,
  type ApplicationDraft,
  type ProRecord,
} from '../../lib/pro/applicationDraft';
import { showToast } from '../../lib/toast';
import { useCallable } from '../core/useCallable';
import { useDiscardPrompt, type DiscardPrompt } from '../core/useDiscardPrompt';

interface SettingEditor {
  draft: ApplicationDraft;
  isValid: boolean;
  isSaving: boolean;
  discard: DiscardPrompt | null;
  updateDraft: (changes: Partial<ApplicationDraft>) => void;
  save: () => void;
}

/** Edits the answer of one onboarding question that needs no new verification. */
export function useSettingEditor(record: ProRecord, setting: ProSettingName): SettingEditor {
  const { t } = useTranslation();
  const [storedDraft] = useState(() => createApplicationDraft(record.credentials.legal_name, record));
  const [draft, setDraft] = useState(storedDraft);
  const [isSaved, setIsSaved] = useState(false);
  const discard = useDiscardPrompt(!isEqual(draft, storedDraft), isSaved);

  const update = useCallable(updateProSettingsContract, {
    onSuccess() {
      showToast({ kind: 'success', text: t('pro.settings.saved') });
      setIsSaved(true);
    },
  });
  const settings = {
    area: buildAreaInput(draft.area) ?? undefined,
    categories: draft.categories,
    introduction: draft.introduction,
  };

  return {
    draft,
    isValid: isApplicationFieldValid(setting, settings[setting]),
    isSaving: update.isPending,
    discard,
    updateDraft: (changes) => setDraft((previous) => ({ ...previous, ...changes })),
    save: () => update.run(pick(settings, [setting])),
  };
}

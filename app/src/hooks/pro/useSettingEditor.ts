import { updateProSettingsContract } from '@bulbit/domain';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useState } from 'react';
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

interface SettingEditor {
  draft: ApplicationDraft;
  isValid: boolean;
  isSaving: boolean;
  /** True while the user is asked whether to discard the change. */
  isConfirmingExit: boolean;
  updateDraft: (changes: Partial<ApplicationDraft>) => void;
  save: () => void;
  confirmExit: () => void;
  cancelExit: () => void;
}

/** Edits the answer of one onboarding question that needs no new verification. */
export function useSettingEditor(record: ProRecord, setting: ProSettingName): SettingEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [storedDraft] = useState(() => createApplicationDraft(record.credentials.legal_name, record));
  const [draft, setDraft] = useState(storedDraft);
  const [phase, setPhase] = useState<'editing' | 'confirming' | 'leaving'>('editing');

  usePreventRemove(phase !== 'leaving' && !isEqual(draft, storedDraft), () => setPhase('confirming'));
  useEffect(() => {
    if (phase === 'leaving') navigation.goBack();
  }, [phase, navigation]);

  const update = useCallable(updateProSettingsContract, {
    onSuccess() {
      showToast({ kind: 'success', text: t('pro.settings.saved') });
      setPhase('leaving');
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
    isConfirmingExit: phase === 'confirming',
    updateDraft: (changes) => setDraft((previous) => ({ ...previous, ...changes })),
    save: () => update.run(pick(settings, [setting])),
    confirmExit: () => setPhase('leaving'),
    cancelExit: () => setPhase('editing'),
  };
}

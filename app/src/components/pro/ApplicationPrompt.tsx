import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplicationDraftStore } from '../../stores/pro/applicationDraft';
import { EmptyState } from '../ui';

/** What a professional who has not applied sees in place of a screen's content. */
export function ApplicationPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDraft = useApplicationDraftStore((state) => state.draft !== null);
  return (
    <EmptyState
      illustration="role_pro"
      title={t('pro.prompt.title')}
      body={t('pro.prompt.body')}
      action={{
        label: t(hasDraft ? 'pro.prompt.resume' : 'pro.prompt.start'),
        onPress: () => navigation.navigate('ProOnboarding'),
      }}
    />
  );
}

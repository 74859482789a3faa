import { paths } from '@bulbit/domain';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { getLanguage } from '../../lib/i18n';
import { useServices } from '../core/useServices';
import { useUser } from '../core/useUser';

/**
 * Stores the app's language in the profile, for pushes. A change of the profile does not trigger it,
 * because two devices in different languages would then overwrite each other without end.
 */
export function useProfileLanguageSync(): void {
  const { backend } = useServices();
  const { i18n } = useTranslation();
  const user = useUser();

  const saveLanguage = useEffectEvent(() => {
    const language = getLanguage();
    // After a failure the next launch writes it again.
    if (language !== user.language) backend.updateDocument(paths.user(user.id), { language }).catch(() => {});
  });
  useEffect(() => saveLanguage(), [i18n.language]);
}

import { paths, type User } from '@bulbit/domain';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '../../lib/toast';
import { useIsOnline } from '../core/useIsOnline';
import { useServices } from '../core/useServices';
import { useUser } from '../core/useUser';

type ProfileChanges = Partial<Pick<User, 'display_name' | 'notification_preferences'>>;

/**
 * Returns the function that saves `changes`. They show at once, and revert with a toast if they are refused.
 * Offline it only explains, because a queued write would be lost when the app closes.
 */
export function useUpdateProfile(): (changes: ProfileChanges) => void {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { id } = useUser();
  const isOnline = useIsOnline();
  return (changes) => {
    if (isOnline) backend.updateDocument(paths.user(id), changes).catch(showErrorToast);
    else showToast({ kind: 'error', text: t('common.offline.action') });
  };
}

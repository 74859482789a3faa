import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../hooks/auth/useSignOut';
import { useUser } from '../../hooks/core/useUser';
import { ConfirmSheet, Notice } from '../ui';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      title={t('auth.signOut.title')}
      description={t('auth.signOut.description')}
      confirmLabel={t('auth.signOut.label')}
      isLoading={signOut.isPending}
      worksOffline
      onConfirm={() => signOut.run()}
      onClose={onClose}
    >
      {role !== 'operator' && <Notice tone="warning" text={t(`auth.signOut.draftWarning.${role}`)} />}
    </ConfirmSheet>
  );
}

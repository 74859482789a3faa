import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks whether to leave a form that has unsaved changes. */
export function DiscardSheet(props: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t('common.discard.title')}
      description={t('common.discard.body')}
      confirmLabel={t('common.discard.confirm')}
      {...props}
    />
  );
}

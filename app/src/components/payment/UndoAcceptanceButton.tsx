import { undoAcceptanceContract } from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootParams } from '../../constants/routes';
import { useCallable } from '../../hooks/core/useCallable';
import { showToast } from '../../lib/toast';
import { Button, ConfirmSheet } from '../ui';

interface UndoAcceptanceButtonProps {
  requestId: string;
  quoteId: string;
  isDisabled: boolean;
}

export function UndoAcceptanceButton({
  requestId,
  quoteId,
  isDisabled,
}: UndoAcceptanceButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigationProp<RootParams>>();
  const [isConfirming, setIsConfirming] = useState(false);
  const undo = useCallable(undoAcceptanceContract, {
    onSuccess() {
      showToast({ text: t('payment.undo.done') });
      if (navigation.isFocused()) navigation.popTo('RequestDetail', { requestId });
    },
  });
  return (
    <>
      <Button
        variant="plain"
        label={t('payment.undo.action')}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('payment.undo.title')}
          description={t('payment.undo.description')}
          confirmLabel={t('payment.undo.confirm')}
          isLoading={undo.isPending}
          onConfirm={() => undo.run({ quote_id: quoteId })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

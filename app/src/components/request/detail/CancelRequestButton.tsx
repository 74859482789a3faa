import { cancelRequestContract } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../../../hooks/core/useCallable';
import { useIsOnline } from '../../../hooks/core/useIsOnline';
import { showToast } from '../../../lib/toast';
import { Button, ConfirmSheet, Text } from '../../ui';

export function CancelRequestButton({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useCallable(cancelRequestContract, {
    onSuccess() {
      setIsConfirming(false);
      showToast({ kind: 'success', text: t('request.detail.cancelled') });
    },
  });

  return (
    <>
      <Button
        variant="outline"
        label={t('request.detail.cancel')}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {!isOnline && (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('common.offline.action')}
        </Text>
      )}
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('request.detail.cancelTitle')}
          description={t('request.detail.cancelBody')}
          confirmLabel={t('request.detail.cancelConfirm')}
          isLoading={cancellation.isPending}
          onConfirm={() => cancellation.run({ request_id: requestId })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import { paths, retryRefundContract, type Refund } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../../hooks/core/useCallable';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useLiveDocument } from '../../hooks/core/useLiveData';
import { formatDateTime, formatKrw } from '../../lib/format';
import { showToast } from '../../lib/toast';
import { CopyableValue } from '../operator/CopyableValue';
import { Badge, Button, ButtonHint, Card, Divider, IllustrationTile, ItemRow, ValueRow } from '../ui';

export function FailedRefundCard({ refund }: { refund: Refund }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const customer = useLiveDocument(paths.user(refund.customer_id));
  const retry = useCallable(retryRefundContract, {
    onSuccess: () => showToast({ kind: 'success', text: t('payment.failedRefunds.done') }),
  });
  return (
    <Card>
      <ItemRow
        leading={<IllustrationTile name="payment_card" />}
        title={formatKrw(refund.amount_krw)}
        description={
          customer.status === 'ready' ? (customer.data?.display_name ?? t('common.formerUser')) : undefined
        }
        trailing={
          <Badge
            tone="danger"
            label={t('payment.failedRefunds.failureCount', { count: refund.failure_count })}
          />
        }
      />
      <Divider />
      <ValueRow label={t('payment.failedRefunds.requestedAt')} value={formatDateTime(refund.created_at)} />
      {refund.next_attempt_at !== null && (
        <ValueRow
          label={t('payment.failedRefunds.nextAttempt')}
          value={formatDateTime(refund.next_attempt_at)}
        />
      )}
      <CopyableValue
        label={t('payment.failedRefunds.reference')}
        value={refund.payment_id}
        variant="mono"
        copyLabel={t('payment.failedRefunds.copyReference')}
        copiedText={t('payment.failedRefunds.referenceCopied')}
      />
      <Button
        size="small"
        variant="soft"
        icon="refresh-cw"
        label={t('payment.failedRefunds.retry')}
        isDisabled={!isOnline}
        isLoading={retry.isPending}
        onPress={() => retry.run({ refund_id: refund.id })}
      />
      {!isOnline && <ButtonHint text={t('common.offline.action')} />}
    </Card>
  );
}

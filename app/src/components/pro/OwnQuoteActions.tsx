import { getThreadId, quoteMachine, withdrawQuoteContract } from '@bulbit/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BUTTON_HEIGHT } from '../../constants/layout';
import { useCallable } from '../../hooks/core/useCallable';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useNow } from '../../hooks/core/useNow';
import type { OwnQuote } from '../../hooks/pro/useOwnQuote';
import { getShownQuoteStatus } from '../../lib/pro/labels';
import { showToast } from '../../lib/toast';
import { Button, Column, ConfirmSheet, Footer, IconButton, Row } from '../ui';

export function OwnQuoteActions({ quote, job, canRequote, newerQuoteId }: OwnQuote): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const status = getShownQuoteStatus(quote, useNow());
  const canWithdraw = quoteMachine.canApply(status, 'withdraw', 'pro');
  const [isConfirming, setIsConfirming] = useState(false);
  const withdraw = useCallable(withdrawQuoteContract, {
    onSuccess() {
      setIsConfirming(false);
      showToast({ kind: 'success', text: t('pro.quote.withdrawn') });
    },
  });

  const openChat = (): void =>
    navigation.navigate('Chat', { threadId: getThreadId(quote.request_id, quote.pro_id) });

  function getMainAction(): { label: string; onPress: () => void } | null {
    if (job)
      return {
        label: t('pro.quote.openJob'),
        onPress: () => navigation.navigate('JobDetail', { jobId: job.id }),
      };
    if (newerQuoteId) {
      const showNewerQuote = (): void =>
        navigation.dispatch(StackActions.replace('ProQuote', { quoteId: newerQuoteId }));
      return { label: t('pro.quote.openNewer'), onPress: showNewerQuote };
    }
    if (!canRequote || status === 'accepted' || status === 'declined') return null;
    return {
      label: t(canWithdraw ? 'pro.quote.replace' : 'pro.quote.sendNew'),
      onPress: () => navigation.navigate('QuoteEditor', { requestId: quote.request_id }),
    };
  }
  const mainAction = getMainAction();

  return (
    <Footer hint={canWithdraw && !isOnline ? t('common.offline.action') : null}>
      {mainAction ? (
        <Row>
          <IconButton
            icon="message-circle"
            shape="round"
            size={BUTTON_HEIGHT}
            label={t('pro.quote.chat')}
            onPress={openChat}
          />
          <Column grow>
            <Button {...mainAction} />
          </Column>
        </Row>
      ) : (
        <Button
          variant="soft"
          icon="message-circle"
          label={t(status === 'declined' ? 'job.dispute.readChat' : 'pro.quote.chat')}
          onPress={openChat}
        />
      )}
      {canWithdraw && (
        <Button
          variant="plain"
          label={t('pro.quote.withdraw')}
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('pro.quote.withdrawTitle')}
          description={t('pro.quote.withdrawBody')}
          confirmLabel={t('pro.quote.withdrawConfirm')}
          isLoading={withdraw.isPending}
          onConfirm={() => withdraw.run({ quote_id: quote.id })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Footer>
  );
}

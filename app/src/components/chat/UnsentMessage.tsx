import { Refusal } from '@bulbit/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../constants/layout';
import { useMessageActions } from '../../hooks/chat/useMessageActions';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { usePhotoUploads } from '../../hooks/media/usePhotoUploads';
import type { QueuedMessage } from '../../lib/chat/queuedMessage';
import { describeError } from '../../lib/describeError';
import { Column, ConfirmSheet, Icon, IconButton, Row, Text, Touchable } from '../ui';
import { BubbleLayout, TextBubble } from './Bubble';
import { ChatPhoto } from './ChatPhoto';

function UnsentActions({ message }: { message: QueuedMessage }): ReactElement {
  const { t } = useTranslation();
  const { resend, deleteUnsent } = useMessageActions(message.threadId);
  const [isConfirming, setIsConfirming] = useState(false);
  const { refusal } = message;
  return (
    <Row gap="xs" justify="flex-end">
      {refusal ? (
        <Text grow role="alert" variant="captionStrong" color="danger" align="right">
          {describeError(new Refusal(refusal.reason, refusal.details))}
        </Text>
      ) : (
        <Touchable onPress={resend} style={styles.resend}>
          <Row gap="xs">
            <Icon name="rotate-cw" size={16} color="danger" />
            <Text variant="captionStrong" color="danger">
              {t('chat.message.resend')}
            </Text>
          </Row>
        </Touchable>
      )}
      <IconButton
        icon="trash-2"
        variant="plain"
        label={t('chat.message.deleteUnsent')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('chat.message.deleteTitle')}
          description={t('chat.message.deleteBody')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteUnsent(message)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}

export function UnsentMessage({ message }: { message: QueuedMessage }): ReactElement {
  const { t } = useTranslation();
  const isSending = useIsOnline() && message.status === 'pending';
  const photoUri = usePhotoUploads(message.photoId === null ? [] : [message.photoId]).photos[0]?.localUri;
  const status = isSending && (
    <Text variant="caption" color="textSecondary">
      {t('chat.message.sending')}
    </Text>
  );
  return (
    <Column>
      <BubbleLayout isOutgoing aside={status}>
        {photoUri ? (
          <ChatPhoto photo={{ uri: photoUri }} />
        ) : (
          <TextBubble
            variant={isSending ? 'outgoing' : 'unsent'}
            senderName={t('chat.message.own')}
            text={message.body || t('chat.photo')}
          />
        )}
      </BubbleLayout>
      {!isSending && <UnsentActions message={message} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  resend: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});

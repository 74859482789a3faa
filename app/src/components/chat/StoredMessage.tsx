import { getSeoulTime, type Message } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, Text } from '../ui';
import { BubbleLayout, TextBubble } from './Bubble';
import { ChatPhoto } from './ChatPhoto';

interface StoredMessageProps {
  message: Message;
  isOutgoing: boolean;
  senderName: string;
  isSenderShown: boolean;
  isTimeShown: boolean;
  /** Set while the user chooses a message to report. */
  onReport?: (message: Message) => void;
}

export function StoredMessage({
  message,
  isOutgoing,
  senderName,
  isSenderShown,
  isTimeShown,
  onReport,
}: StoredMessageProps): ReactElement {
  const { t } = useTranslation();
  const { body, image_key, is_hidden, is_masked, read_at, sent_at } = message;
  const time = getSeoulTime(sent_at);
  const align = isOutgoing ? 'right' : 'left';

  const aside =
    onReport && !isOutgoing && !is_hidden ? (
      <IconButton
        icon="flag"
        shape="round"
        label={t('chat.message.report')}
        onPress={() => onReport(message)}
      />
    ) : (
      isTimeShown && (
        <Text variant="caption" color="textSecondary">
          {isOutgoing && read_at !== null ? `${t('chat.message.read')} ${time}` : time}
        </Text>
      )
    );
  return (
    <Column gap="xxs">
      {isSenderShown && (
        <Text variant="captionStrong" color="textSecondary" align={align}>
          {senderName}
        </Text>
      )}
      <BubbleLayout isOutgoing={isOutgoing} aside={aside}>
        {is_hidden && <TextBubble variant="hidden" senderName={senderName} text={t('chat.message.hidden')} />}
        {image_key && <ChatPhoto photo={{ mediaKey: image_key }} />}
        {body !== '' && (
          <TextBubble variant={isOutgoing ? 'outgoing' : 'incoming'} senderName={senderName} text={body} />
        )}
      </BubbleLayout>
      {is_masked && (
        <Text variant="caption" color="textSecondary" align={align}>
          {t('chat.message.masked')}
        </Text>
      )}
    </Column>
  );
}

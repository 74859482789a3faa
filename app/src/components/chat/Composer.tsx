import { LIMITS, maskContactDetails, type ChatParty } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/layout';
import { useComposer } from '../../hooks/chat/useComposer';
import { useMessageActions } from '../../hooks/chat/useMessageActions';
import { createStylesHook } from '../../hooks/ui/theme';
import { useIsStacked } from '../../hooks/ui/typography';
import { formatNumber } from '../../lib/format';
import { PhotoPickerButton } from '../media/PhotoPickerButton';
import { Chip, ChipScroller, FieldError, Footer, Footnote, IconButton, Row, TextInput } from '../ui';

const QUICK_REPLY_KEYS = ['first', 'second', 'third'] as const;
/** Four lines, which leaves room for a message above a keyboard on a small phone. */
const MAX_INPUT_HEIGHT = 116;

interface ComposerProps {
  threadId: string;
  party: ChatParty;
  hasJob: boolean;
  isUnpaid: boolean;
}

/** Holds the draft by itself, so that typing renders nothing else on the screen. */
export function Composer({ threadId, party, hasJob, isUnpaid }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { draft, setDraft, excessLength, canSend, sendDraft } = useComposer(threadId);
  const { sendText, sendPhoto } = useMessageActions(threadId);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isStacked = useIsStacked();
  // With the keyboard or with large text, the messages need the room.
  const hasQuickReplies = draft === '' && !isKeyboardVisible && !isStacked && (hasJob || isUnpaid);
  const willMask = isUnpaid && canSend && maskContactDetails(draft) !== draft;

  return (
    <Footer>
      {hasQuickReplies && (
        <ChipScroller>
          {QUICK_REPLY_KEYS.map((key) => {
            const reply = t(`chat.quickReplies.${party}.${hasJob ? 'job' : 'quote'}.${key}`);
            return <Chip key={key} label={reply} onPress={() => sendText(reply)} />;
          })}
        </ChipScroller>
      )}
      {willMask && <Footnote icon="shield" text={t('chat.composer.willMask')} />}
      {excessLength > 0 && (
        <FieldError
          message={t('common.textTooLong', {
            max: formatNumber(LIMITS.messageLength),
            excess: formatNumber(excessLength),
          })}
        />
      )}
      <Row align="flex-end">
        <PhotoPickerButton kind="chat" target={threadId} onAdd={sendPhoto} />
        <TextInput
          multiline
          aria-label={t('chat.composer.label')}
          placeholder={t(isStacked ? 'chat.composer.label' : 'chat.composer.placeholder')}
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          shape="round"
          haptic="step"
          label={t('chat.composer.send')}
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      </Row>
    </Footer>
  );
}

const useStyles = createStylesHook((palette) => ({
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 9,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));

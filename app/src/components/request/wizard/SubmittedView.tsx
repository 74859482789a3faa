import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useDraftDisposal } from '../../../hooks/request/useDraftDisposal';
import { playHaptic } from '../../../lib/haptics';
import { Column, Screen, SuccessMark, Text } from '../../ui';

/** The time in which the ring and the check are drawn and read. */
const DISPLAY_DURATION_MS = 900;

/** Confirms the submission, deletes the draft and goes on to the request. */
export function SubmittedView({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { completeDraft } = useDraftDisposal();

  const confirmSubmission = useEffectEvent(() => {
    completeDraft(requestId);
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(t('request.detail.sent'));
  });
  useEffect(() => confirmSubmission(), []);

  useEffect(() => {
    if (!isFocused) return;
    const timer = setTimeout(
      () => navigation.dispatch(StackActions.replace('RequestDetail', { requestId })),
      DISPLAY_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isFocused, navigation, requestId]);

  return (
    <Screen>
      <Column grow align="center" justify="center" gap="md">
        <SuccessMark size={96} />
        <Text role="heading" variant="question" align="center">
          {t('request.detail.sent')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('request.detail.sentBody')}
        </Text>
      </Column>
    </Screen>
  );
}

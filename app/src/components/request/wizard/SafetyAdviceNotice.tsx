import { SAFETY_PHONE_NUMBERS, type SafetyAdvice } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../../constants/colors';
import { openLink } from '../../../lib/deviceActions';
import { Button, Notice } from '../../ui';

const ADVICE_TONES: Record<SafetyAdvice, Tone> = {
  emergency: 'danger',
  stop_using: 'warning',
  outage: 'neutral',
};

/** What to do right now, with a button that opens the dialer and needs no internet. */
export function SafetyAdviceNotice({ advice }: { advice: SafetyAdvice }): ReactElement {
  const { t } = useTranslation();
  const phoneNumber = SAFETY_PHONE_NUMBERS[advice];

  function openDialer(): void {
    openLink(`tel:${phoneNumber}`, t('request.wizard.advice.callFailed', { phoneNumber }));
  }

  return (
    <Notice
      tone={ADVICE_TONES[advice]}
      title={t(`request.wizard.advice.${advice}.title`)}
      text={t(`request.wizard.advice.${advice}.text`)}
    >
      <Button
        size="small"
        variant={advice === 'emergency' ? 'danger' : 'card'}
        icon="phone"
        label={t(`request.wizard.advice.${advice}.call`)}
        onPress={openDialer}
      />
    </Notice>
  );
}

import {
  getReasonCode,
  isRetryable,
  LIMITS,
  Refusal,
  verifyCodeContract,
  type Contact,
} from '@bulbit/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readCodeInput } from '../../lib/auth/codeInput';
import { describeError } from '../../lib/describeError';
import { playHaptic } from '../../lib/haptics';
import { useAction } from '../core/useCallable';
import { useServices } from '../core/useServices';

interface CodeVerification {
  digits: string;
  /** Verifies the code when `text` completes it. */
  changeText: (text: string) => void;
  isPending: boolean;
  errorMessage: string | null;
  /** Null unless the last attempt did not reach the server. */
  retry: (() => void) | null;
  /** True when only a new code can succeed. */
  isCodeInvalidated: boolean;
  reset: () => void;
}

export function useCodeVerification(contact: Contact): CodeVerification {
  const { t } = useTranslation();
  const { backend } = useServices();
  const [digits, setDigits] = useState('');
  const [isPasteInvalid, setIsPasteInvalid] = useState(false);
  // A code works once, so its token is kept for another attempt at a sign-in that fails.
  const token = useRef<string | null>(null);

  const verification = useAction(
    async (code: string) => {
      token.current ??= (await backend.call(verifyCodeContract, { contact: contact.value, code })).token;
      await backend.signIn(token.current);
    },
    {
      onSuccess: () => playHaptic('success'),
      onError(error) {
        playHaptic('error');
        if (!isRetryable(error)) setDigits('');
      },
    },
  );
  const { error, isPending } = verification;

  function changeText(text: string): void {
    if (isPending) return;
    const nextDigits = readCodeInput(digits, text);
    setIsPasteInvalid(nextDigits === null && text.length > digits.length + 1);
    if (nextDigits === null) return;
    setDigits(nextDigits);
    if (nextDigits.length === LIMITS.codeLength) verification.run(nextDigits);
  }

  function getErrorMessage(): string | null {
    if (isPasteInvalid) return t('auth.code.notFound');
    if (!error) return null;
    if (!(error instanceof Refusal) || error.reason !== 'code_wrong') return describeError(error);
    const count = Number(error.details.remaining_attempts);
    return `${describeError(error)} ${t('auth.code.attemptsLeft', { count })}`;
  }

  const canRetry = Boolean(error) && isRetryable(error) && digits.length === LIMITS.codeLength;
  return {
    digits,
    changeText,
    isPending,
    errorMessage: getErrorMessage(),
    retry: canRetry ? () => verification.run(digits) : null,
    isCodeInvalidated: ['code_expired', 'code_attempts_exhausted'].includes(getReasonCode(error)),
    reset() {
      token.current = null;
      setDigits('');
      setIsPasteInvalid(false);
      verification.reset();
    },
  };
}

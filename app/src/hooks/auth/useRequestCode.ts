import {
  DURATIONS_MS,
  Refusal,
  requestCodeContract,
  SECOND_MS,
  type Contact,
  type EpochMs,
} from '@bulbit/domain';

import { playHaptic } from '../../lib/haptics';
import { getLanguage } from '../../lib/i18n';
import { useAction, type Action } from '../core/useCallable';
import { useServices } from '../core/useServices';

/** Shows no toast: the caller shows `error` beside its field. */
export function useRequestCode(onSent: (sentAt: EpochMs, contact: Contact) => void): Action<Contact> {
  const { backend, clock } = useServices();

  async function requestCode(contact: Contact): Promise<EpochMs> {
    try {
      await backend.call(requestCodeContract, { contact: contact.value, language: getLanguage() });
      return clock.getTime();
    } catch (error) {
      if (!(error instanceof Refusal) || error.reason !== 'code_resend_too_soon') throw error;
      // A code is already on its way, as after a lost reply, and the user can enter that one.
      const resendAt = clock.getTime() + Number(error.details.retry_after_seconds) * SECOND_MS;
      return resendAt - DURATIONS_MS.codeResendDelay;
    }
  }
  return useAction(requestCode, { onSuccess: onSent, onError: () => playHaptic('error') });
}

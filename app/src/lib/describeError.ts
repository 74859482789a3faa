import { getReasonCode, Refusal } from '@bulbit/domain';

import { i18n } from './i18n';

/** Returns the user's sentence for `error`, with the refusal's details filled in. */
export function describeError(error: unknown): string {
  const key = `errors.${getReasonCode(error)}` as const;
  const details = error instanceof Refusal ? error.details : {};
  // A server that is newer than the app can send a reason that has no sentence here.
  return i18n.t(key, { defaultValue: i18n.t('errors.internal'), replace: details });
}

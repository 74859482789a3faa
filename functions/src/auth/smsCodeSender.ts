import { DELIVERY_TIMEOUT_MS, formatCodeText, type CodeSender } from './codeSender';

export interface SmsSettings {
  url: string;
  token: string;
  /** The sender number that is registered with the gateway. */
  from: string;
}

/** Posts `{ from, to, text }` as JSON with a bearer token. `to` is E.164, and any 2xx status is success. */
export function createSmsCodeSender(settings: SmsSettings, timeoutMs = DELIVERY_TIMEOUT_MS): CodeSender {
  return {
    async send(message) {
      const response = await fetch(settings.url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${settings.token}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({
          from: settings.from,
          to: message.contact.value,
          text: formatCodeText(message),
        }),
        // A redirect would carry the code to a host that is not configured.
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway replied with status=${response.status}`);
    },
  };
}

import { DURATIONS_MS, MINUTE_MS, type Contact, type Language } from '@bulbit/domain';

export interface CodeMessage {
  contact: Contact;
  code: string;
  language: Language;
}

export interface CodeSender {
  /** Rejects unless the carrier accepted the message. The error must not contain the contact or the code. */
  send(message: CodeMessage): Promise<void>;
}

/** Below the app's call timeout, so that the user sees the reason of a failure. */
export const DELIVERY_TIMEOUT_MS = 10_000;

const LIFETIME_MINUTES = DURATIONS_MS.codeLifetime / MINUTE_MS;

/** The text fits one Korean SMS of 90 bytes. */
export function formatCodeText({ code, language }: CodeMessage): string {
  return language === 'ko'
    ? `[불빛] 인증번호 [${code}] ${LIFETIME_MINUTES}분 안에 입력해 주세요. 다른 사람에게 알려 주지 마세요.`
    : `[Bulbit] Your code is ${code}. It is valid for ${LIFETIME_MINUTES} minutes. Do not share it.`;
}

export function combineCodeSenders(senders: Record<Contact['kind'], CodeSender>): CodeSender {
  return { send: (message) => senders[message.contact.kind].send(message) };
}

import type { LocalizedText } from '@bulbit/domain';

import { DELIVERY_TIMEOUT_MS, formatCodeText, type CodeSender } from './codeSender';

export interface SmtpSettings {
  host: string;
  port: number;
  /** `tls` encrypts from the first byte, and `starttls` refuses a server that cannot upgrade. */
  security: 'tls' | 'starttls' | 'none';
  user: string;
  password: string;
  from: string;
}

const SUBJECTS: LocalizedText = { ko: '불빛 로그인 인증번호', en: 'Your Bulbit sign-in code' };
const CLOSINGS: LocalizedText = {
  ko: '직접 요청하지 않았다면 이 메일은 무시해도 돼요.',
  en: "If you didn't ask for this code, you can ignore this e-mail.",
};

export function createSmtpCodeSender(settings: SmtpSettings): CodeSender {
  return {
    async send(message) {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        host: settings.host,
        port: settings.port,
        secure: settings.security === 'tls',
        requireTLS: settings.security === 'starttls',
        auth: { user: settings.user, pass: settings.password },
        connectionTimeout: DELIVERY_TIMEOUT_MS,
        greetingTimeout: DELIVERY_TIMEOUT_MS,
        socketTimeout: DELIVERY_TIMEOUT_MS,
      });
      try {
        await transport.sendMail({
          from: settings.from,
          to: message.contact.value,
          subject: SUBJECTS[message.language],
          text: `${formatCodeText(message)}\n\n${CLOSINGS[message.language]}\n`,
        });
      } catch (error) {
        // The server's reply can quote the recipient, so only its codes are passed on.
        const { code, responseCode } = error as { code?: string; responseCode?: number };
        throw new Error(`SMTP delivery failed with code=${code} responseCode=${responseCode ?? 'none'}`);
      }
    },
  };
}

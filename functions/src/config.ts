import { FUNCTIONS_REGION } from '@bulbit/domain';
import { omitBy } from 'es-toolkit';
import { z } from 'zod';

import type { SmsSettings } from './auth/smsCodeSender';
import type { SmtpSettings } from './auth/smtpCodeSender';
import type { Settings } from './core/dependencies';

const MIN_KEY_LENGTH = 32;
const IMPLICIT_TLS_PORT = 465;

const setting = z.string().trim().min(1);
const httpsUrl = z.url({ protocol: /^https$/ });

const secretsSchema = z.object({
  CODE_SECRET: setting.min(MIN_KEY_LENGTH),
  MEDIA_SECRET: setting.min(MIN_KEY_LENGTH),
  SMTP_PASSWORD: setting,
  SMS_GATEWAY_TOKEN: setting,
});

const environmentSchema = secretsSchema.extend({
  /** Set by the Functions runtime. */
  GCLOUD_PROJECT: setting,
  SMTP_HOST: setting,
  SMTP_PORT: z.coerce.number().int().min(1).max(65_535).default(587),
  SMTP_USER: setting,
  SMTP_FROM: setting.includes('@'),
  SMS_GATEWAY_URL: httpsUrl,
  SMS_FROM: setting,
  PUBLIC_FUNCTIONS_URL: httpsUrl.optional(),
  PLATFORM_FEE_PERCENT: z.coerce.number().int().min(0).max(100).default(10),
});

/** The settings that come from Secret Manager. */
export const SECRET_NAMES = Object.keys(secretsSchema.shape);

interface FunctionsConfig {
  settings: Settings;
  smtp: SmtpSettings;
  sms: SmsSettings;
}

/** Throws an error that names every missing or invalid setting. An empty value counts as missing. */
export function parseFunctionsConfig(environment: Record<string, string | undefined>): FunctionsConfig {
  const { data, error } = environmentSchema.safeParse(omitBy(environment, (value) => !value?.trim()));
  if (error) {
    throw new Error(`Missing or invalid settings: ${error.issues.map(({ path }) => path[0]).join(', ')}`);
  }
  const defaultUrl = `https://${FUNCTIONS_REGION}-${data.GCLOUD_PROJECT}.cloudfunctions.net`;
  return {
    settings: {
      codeSecret: data.CODE_SECRET,
      mediaSecret: data.MEDIA_SECRET,
      functionsUrl: (data.PUBLIC_FUNCTIONS_URL ?? defaultUrl).replace(/\/+$/, ''),
      platformFeePercent: data.PLATFORM_FEE_PERCENT,
    },
    smtp: {
      host: data.SMTP_HOST,
      port: data.SMTP_PORT,
      security: data.SMTP_PORT === IMPLICIT_TLS_PORT ? 'tls' : 'starttls',
      user: data.SMTP_USER,
      password: data.SMTP_PASSWORD,
      from: data.SMTP_FROM,
    },
    sms: { url: data.SMS_GATEWAY_URL, token: data.SMS_GATEWAY_TOKEN, from: data.SMS_FROM },
  };
}

import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { parseFunctionsConfig } from './config';

const ENVIRONMENT = {
  GCLOUD_PROJECT: 'demo-bulbit',
  CODE_SECRET: 'c'.repeat(32),
  MEDIA_SECRET: 'm'.repeat(32),
  SMTP_HOST: 'smtp.bulbit.example',
  SMTP_USER: 'bulbit',
  SMTP_PASSWORD: 'password',
  SMTP_FROM: 'Bulbit <no-reply@bulbit.example>',
  SMS_GATEWAY_URL: 'https://sms.bulbit.example/messages',
  SMS_GATEWAY_TOKEN: 'token',
  SMS_FROM: '0212345678',
};

test('the error names each missing setting', () => {
  expect(() => parseFunctionsConfig({ ...ENVIRONMENT, CODE_SECRET: undefined, SMTP_HOST: ' ' })).toThrow(
    'Missing or invalid settings: CODE_SECRET, SMTP_HOST',
  );
});

test.each([
  ['CODE_SECRET', 'short'],
  ['SMS_GATEWAY_URL', 'http://sms.bulbit.example'],
  ['PLATFORM_FEE_PERCENT', '10%'],
])('%s=%s is refused', (name, value) => {
  expect(() => parseFunctionsConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

test('an empty optional setting takes its default', () => {
  const { settings } = parseFunctionsConfig({
    ...ENVIRONMENT,
    PLATFORM_FEE_PERCENT: '',
    PUBLIC_FUNCTIONS_URL: '',
  });
  expect(settings).toMatchObject({
    platformFeePercent: 10,
    functionsUrl: 'https://asia-northeast3-demo-bulbit.cloudfunctions.net',
  });
});

test.each([
  ['465', 'tls'],
  ['587', 'starttls'],
  ['25', 'starttls'],
])('SMTP on port %s is encrypted with %s', (port, expectedSecurity) => {
  expect(parseFunctionsConfig({ ...ENVIRONMENT, SMTP_PORT: port }).smtp.security).toBe(expectedSecurity);
});

test('.env.example mentions every setting that a deployer must supply', () => {
  const example = readFileSync('functions/.env.example', 'utf8');
  expect(Object.keys(ENVIRONMENT).filter((name) => !example.includes(name))).toEqual(['GCLOUD_PROJECT']);
});

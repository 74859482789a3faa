import { text } from 'node:stream/consumers';

import { parseContact } from '@bulbit/domain';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { createSmtpCodeSender } from './smtpCodeSender';

const MESSAGE = { contact: { kind: 'email', value: 'kim@example.com' }, code: '012345', language: 'en' };

let mails = [];
const server = new SMTPServer({
  allowInsecureAuth: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, callback) =>
    password === 'password' ? callback(null, { user: username }) : callback(new Error('Wrong password')),
  onRcptTo: ({ address }, _session, callback) =>
    callback(address.startsWith('unknown@') ? new Error(`No mailbox for ${address}`) : null),
  async onData(stream, { envelope }, callback) {
    const [headers, ...body] = (await text(stream)).split('\r\n\r\n');
    mails.push({
      recipients: envelope.rcptTo.map(({ address }) => address),
      headers,
      body: body.join('\n\n'),
    });
    callback();
  },
});

beforeAll(() => new Promise((resolve) => server.listen(0, '127.0.0.1', resolve)));
beforeEach(() => void (mails = []));
afterAll(() => new Promise((resolve) => server.close(resolve)));

function sendCode(message, overrides = {}) {
  const { port } = server.server.address();
  const settings = { host: '127.0.0.1', port, security: 'none', user: 'bulbit', password: 'password' };
  return createSmtpCodeSender({ ...settings, from: 'Bulbit <no-reply@bulbit.example>', ...overrides }).send(
    message,
  );
}

test('the code reaches its recipient alone', async () => {
  await sendCode(MESSAGE);
  expect(mails).toMatchObject([
    { recipients: ['kim@example.com'], body: expect.stringContaining('Your code is 012345') },
  ]);
});

test('a Korean message arrives intact', async () => {
  await sendCode({ ...MESSAGE, language: 'ko' });
  expect(Buffer.from(mails[0].body, 'base64').toString()).toContain('인증번호 [012345] 10분');
});

test('failure case 20: the e-mail is plain text, so no client interprets markup in it', async () => {
  await sendCode(MESSAGE);
  expect(mails[0].headers).toMatch(/^Content-Type: text\/plain/m);
});

test.each(['<b>x</b>', '{{count}}', '$t(key)'])(
  'failure case 20: %s cannot enter the e-mail through its only typed part, the address',
  (name) => {
    expect(parseContact(`${name}@example.com`)).toBeNull();
  },
);

test('a wrong password fails the delivery', async () => {
  await expect(sendCode(MESSAGE, { password: 'wrong' })).rejects.toThrow('code=EAUTH');
});

test('a refused recipient fails with an error that does not contain the address', async () => {
  const error = await sendCode({
    ...MESSAGE,
    contact: { kind: 'email', value: 'unknown@example.com' },
  }).catch((cause) => cause);
  expect(error.message).toBe('SMTP delivery failed with code=EENVELOPE responseCode=550');
});

test('nothing is sent to a server that cannot encrypt when starttls is required', async () => {
  await expect(sendCode(MESSAGE, { security: 'starttls' })).rejects.toThrow('code=ETLS');
  expect(mails).toEqual([]);
});

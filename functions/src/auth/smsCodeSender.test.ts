import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { parseOneTimeCode } from '@bulbit/domain';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { formatCodeText } from './codeSender';
import { createSmsCodeSender } from './smsCodeSender';

const MESSAGE = { contact: { kind: 'phone', value: '+821012345678' }, code: '012345', language: 'ko' };
const STATUS_BY_PATH = { '/messages': 202, '/unavailable': 503, '/moved': 307 };

let requests = [];
const server = createServer(async (request, response) => {
  requests.push({
    method: request.method,
    authorization: request.headers.authorization,
    body: await json(request),
  });
  const status = STATUS_BY_PATH[request.url];
  if (status) response.writeHead(status, { Location: '/messages' }).end();
});

beforeAll(() => new Promise((resolve) => server.listen(0, '127.0.0.1', resolve)));
beforeEach(() => void (requests = []));
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

function sendCode(path, timeoutMs) {
  const url = `http://127.0.0.1:${server.address().port}${path}`;
  return createSmsCodeSender({ url, token: 'token', from: '0212345678' }, timeoutMs).send(MESSAGE);
}

test('the code is posted to the gateway with its token', async () => {
  await sendCode('/messages');
  expect(requests).toEqual([
    {
      method: 'POST',
      authorization: 'Bearer token',
      body: { from: '0212345678', to: '+821012345678', text: expect.stringContaining('[012345]') },
    },
  ]);
});

test('an error status fails the delivery', async () => {
  await expect(sendCode('/unavailable')).rejects.toThrow('status=503');
});

test('a gateway that never answers times out', async () => {
  await expect(sendCode('/stalled', 200)).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('a redirect is not followed', async () => {
  await expect(sendCode('/moved')).rejects.toMatchObject({ cause: { message: 'unexpected redirect' } });
});

test.each(['ko', 'en'])('the whole %s message can be pasted as the code', (language) => {
  expect(parseOneTimeCode(formatCodeText({ ...MESSAGE, language }))).toBe('012345');
});

test.each(['ko', 'en'])('the %s message fits one SMS of 90 EUC-KR bytes', (language) => {
  const text = formatCodeText({ ...MESSAGE, language });
  expect(text.replace(/[가-힣]/g, '..').length).toBeLessThanOrEqual(90);
});

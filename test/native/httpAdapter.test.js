import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { startNetworking } from './support/networking';
import { settle } from './support/phone';

let network, send;

beforeEach(() => {
  network = startNetworking();
  const { createHttp } = require('../../src/api/http');
  const { httpAdapter } = require('../../src/services/native/httpAdapter');
  send = createHttp({ apiUrl: 'https://api.example.com', httpAdapter });
});

afterEach(() => jest.useRealTimers());

async function exchange(config, status, body) {
  const outcome = send(config);
  await network.answer(status, body);
  return outcome;
}

it('sends and reads JSON', async () => {
  const config = { method: 'PUT', url: '/wifi', data: { ssid: 'Casa' } };

  expect(await exchange(config, 200, '{"ssid":"Casa"}')).toEqual({
    data: { ssid: 'Casa' },
  });
  expect(network.sent[0]).toMatchObject({
    url: 'https://api.example.com/wifi',
    data: { string: '{"ssid":"Casa"}' },
    headers: { 'content-type': 'application/json' },
  });
});

it('gives a POST without a body no content type', async () => {
  await exchange({ method: 'POST', url: '/auth/sign-out' }, 204);

  expect(network.sent[0].headers).not.toHaveProperty('content-type');
});

it("leaves a form's content type to the native side, which picks the boundary", async () => {
  const data = new FormData();
  data.append('body', 'Sem sinal');
  data.append('attachments', { uri: 'file:///a.bin', type: 'image/png' });
  await exchange({ method: 'POST', url: '/tickets', data }, 201, '{}');

  expect(network.sent[0].headers).not.toHaveProperty('content-type');
  expect(network.sent[0].data.formData).toMatchObject([
    { string: 'Sem sinal' },
    { uri: 'file:///a.bin', headers: { 'content-type': 'image/png' } },
  ]);
});

it('keeps progress within the whole when Android counts bytes twice', async () => {
  const onUploadProgress = jest.fn();
  send({ method: 'POST', url: '/tickets', data: {}, onUploadProgress });
  await network.report('didSendNetworkData', 200, 100);

  expect(onUploadProgress.mock.calls).toMatchObject([[{ progress: 1 }]]);
});

it('reads a download, or its refusal, from bytes', async () => {
  const config = { url: '/slip', responseType: 'arraybuffer' };
  const { data } = await exchange(config, 200, btoa('%PDF-'));
  const { error } = await exchange(config, 404, btoa('{"code":"not_found"}'));

  expect(Buffer.from(data).toString()).toBe('%PDF-');
  expect(error).toEqual({ code: 'not_found', status: 404 });
});

it.each([
  ['a timeout that iOS flags', { flagged: true }, 'timeout'],
  ['an unflagged failure at the deadline', { afterMs: 5000 }, 'timeout'],
  ['a failure before the deadline', { afterMs: 4999 }, 'offline'],
  ['a failure with no deadline', { timeout: 0, afterMs: 5000 }, 'offline'],
])('judges %s', async (_, { timeout = 5000, afterMs = 0, flagged }, code) => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  const outcome = send({ url: '/invoices', timeout });
  await settle();
  jest.advanceTimersByTime(afterMs);
  await network.report('didCompleteNetworkResponse', 'Failed', flagged);

  expect(await outcome).toEqual({ error: { code } });
});

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { get } from 'node:https';
import { connect } from 'node:net';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';
import { test } from 'node:test';
import { MAX_ATTACHMENT_BYTES } from '@lampejo/domain/tickets';
import { transportOptions } from '../../src/http/transport.js';
import {
  assertRefused,
  docHashOf,
  LOGINS,
  startFor,
  UNKNOWN_DOCUMENT,
} from '../harness.js';
import { scratchFolder } from '../processes.js';
import { PDF_BYTES } from '../support.js';

const SELF_SIGN =
  'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost -keyout key.pem -out cert.pem';

test('unsafe or broken transport settings are refused by name', () => {
  for (const [settings, fault] of [
    [{ HOST: '0.0.0.0' }, /off loopback.*TLS_CERT_FILE.*TRUST_PROXY/],
    [{ HOST: '::', TRUST_PROXY: 'false' }, /off loopback/],
    [{ TRUST_PROXY: 'nginx' }, /TRUST_PROXY must be/],
    [{ TRUST_PROXY: '0.0.0.0/0' }, /TRUST_PROXY must be/],
    [{ TLS_KEY_FILE: 'key.pem' }, /TLS_CERT_FILE is not set/],
    [{ TLS_CERT_FILE: 'missing.pem' }, /TLS_CERT_FILE cannot be read/],
  ]) {
    assert.throws(
      () => transportOptions({ HOST: '127.0.0.1', ...settings }),
      fault,
    );
  }
});

test('with a certificate, the server speaks TLS', async t => {
  const cwd = await scratchFolder(t);
  execFileSync('openssl', SELF_SIGN.split(' '), { cwd, stdio: 'ignore' });
  const TLS_CERT_FILE = join(cwd, 'cert.pem');
  const { url } = await startFor(t, {
    TLS_CERT_FILE,
    TLS_KEY_FILE: join(cwd, 'key.pem'),
  });

  const trust = { ca: await readFile(TLS_CERT_FILE), servername: 'localhost' };
  const [response] = await once(get(`${url}/health`, trust), 'response');
  assert.deepEqual(await json(response), { status: 'ok' });
});

test('a forwarded request is refused without TRUST_PROXY', async t => {
  const { anonymous } = await startFor(t);
  const response = await anonymous.get('/health', undefined, {
    'x-forwarded-for': '203.0.113.1',
  });
  assert.match(assertRefused(response, 400, 'invalid').message, /TRUST_PROXY/);
});

for (const TRUST_PROXY of ['true', '192.0.2.7, 10.0.0.0/24']) {
  test(`with TRUST_PROXY=${TRUST_PROXY}, a client cannot pick the address that it is limited by`, async t => {
    const { app } = await startFor(t, { TRUST_PROXY, PUBLIC_RATE_LIMIT: 1 });
    for (const [remoteAddress, forwardedFor, status] of [
      ['10.0.0.1', '203.0.113.1', 200],
      ['10.0.0.1', '203.0.113.2', 200],
      ['::ffff:10.0.0.1', '203.0.113.3, 203.0.113.1', 429],
      ['198.51.100.1', '203.0.113.4', 200],
      ['198.51.100.1', '203.0.113.5', 429],
      ['10.0.0.1', '2001:db8::1', 200],
      ['10.0.0.1', '2001:db8::2', 429],
      ['10.0.0.1', '203.0.113.1:4711', 429],
      ['10.0.0.1', '[2001:db8::3]:4711', 429],
      ['10.0.0.1', 'unknown', 200],
    ]) {
      const response = await app.inject({
        method: 'POST',
        url: '/directory/lookup',
        payload: { docHash: docHashOf(UNKNOWN_DOCUMENT) },
        headers: { 'x-forwarded-for': forwardedFor },
        remoteAddress,
      });
      assert.equal(response.statusCode, status, forwardedFor);
    }
  });
}

test('over a real socket', async t => {
  const { url, signIn } = await startFor(t);
  const { token } = await signIn(LOGINS.upToDate);

  await t.test(
    "what no route can read is refused in the API's one shape",
    async () => {
      for (const [start, status, field] of [
        ['GET /tickets/%E0%A4%A HTTP/1.1', 400, 'url'],
        [`GET /tickets/${'a'.repeat(201)} HTTP/1.1`, 400, 'url'],
        [
          `GET /health HTTP/1.1\r\ncookie: ${'a'.repeat(20_000)}`,
          431,
          'headers',
        ],
        [
          'POST /auth/sign-in HTTP/1.1\r\ncontent-type: application/json\r\ncontent-length: 300000',
          400,
          'body',
        ],
        ['BOM DIA', 400, 'request'],
      ]) {
        const socket = connect(new URL(url).port, '127.0.0.1');
        socket.write(
          `${start}\r\nhost: localhost\r\nconnection: close\r\n\r\n`,
        );
        const [head, body] = (await text(socket)).split('\r\n\r\n');
        const { code, fields } = JSON.parse(body);
        assert.deepEqual(
          [Number(head.split(' ')[1]), code, Object.keys(fields)],
          [status, 'invalid', [field]],
        );
      }
    },
  );

  await t.test(
    'an oversized upload is refused while most of it is still unsent',
    async () => {
      const upload = request(`${url}/tickets`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${token}`,
          'content-type': 'multipart/form-data; boundary=edge',
          'content-length': 100 * MAX_ATTACHMENT_BYTES,
        },
      });
      upload.write(
        '--edge\r\ncontent-disposition: form-data; name="attachments"; filename="a.pdf"\r\n\r\n',
      );
      upload.write(Buffer.concat([PDF_BYTES], MAX_ATTACHMENT_BYTES + 1000));
      const [response] = await once(upload, 'response');
      const { code } = await json(response);
      upload.destroy();
      assert.deepEqual(
        [response.statusCode, code],
        [413, 'attachment_too_large'],
      );
    },
  );
});

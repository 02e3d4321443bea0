import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { eventually, startFor } from '../harness.js';

test('shutting down closes a connection that never sent a byte', async t => {
  const { app, url } = await startFor(t);
  const socket = connect(new URL(url).port, '127.0.0.1').resume();
  await once(app.server, 'connection');

  const closing = app.close();
  assert.ok(
    await eventually(() => socket.closed).finally(() => socket.destroy()),
  );
  await closing;
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allCalls } from '../../src/provider/calls/index.js';
import { getAgentFile } from '../../src/provider/calls/tickets.js';
import { checkProvider } from '../../src/provider/check/check-provider.js';
import { LOGINS } from '../harness.js';
import { deployFor } from '../processes.js';

const [ids] = LOGINS.upToDate.contracts;

test('providers check', async t => {
  const { context, provider } = await deployFor(t);

  async function report(options, providerId = ids.providerId) {
    const lines = [];
    for await (const finding of checkProvider(
      context.directory.get(providerId),
      options,
    )) {
      lines.push(Object.values(finding).join(' '));
    }
    return lines.join('\n');
  }

  await t.test(
    'the stand-in passes, and every read-only call is tried',
    async () => {
      const text = await report();
      // Only an event can name an agent's file.
      for (const { method, path } of allCalls.filter(
        call => call !== getAgentFile,
      )) {
        assert.ok(
          text.includes(
            `${method === 'GET' ? 'ok' : 'skip'} ${method} ${path} `,
          ),
          path,
        );
      }
      assert.doesNotMatch(text + (await report({}, 'vale-net')), /FAIL/);
      assert.equal(
        provider.countCalls('POST ') + provider.countCalls('PUT '),
        0,
      );
    },
  );

  for (const [mode, line, options] of [
    ['down', 'status 503'],
    ['garbage', 'an HTML page, not JSON'],
    ['rejectingToken', 'the apiToken was rejected'],
    ['oversized', 'is over \\d+ bytes'],
    ['endless', '(nextCursor goes on|over 200 pages)'],
    ['hanging', 'no whole answer within', { patienceMs: 200 }],
    ['trickling', 'no whole answer within', { patienceMs: 200 }],
  ]) {
    await t.test(`a provider that is ${mode} fails`, async () => {
      provider.setFailure({ ...ids, mode });
      const text = await report({ ...options, ...ids });
      provider.setFailure({ ...ids, mode: 'healthy' });
      assert.match(text, new RegExp(`FAIL GET /subscribers .*${line}`));
      assert.match(text, new RegExp(`FAIL GET \\S+/invoices .*${line}`));
      assert.doesNotMatch(await report(ids), /FAIL/);
    });
  }

  await t.test('a broken speed test fails', async () => {
    provider.setSpeedLink({ fault: 'short' });
    assert.match(
      await report(),
      /FAIL GET speedTest.* 100000 bytes and got 50000/,
    );
    provider.setSpeedLink({ fault: 'down' });
    assert.match(await report(), /FAIL POST speedTest.* status 503/);
  });

  await t.test(
    'unreadable rows, unreadable extras and bad codes are each named',
    async () => {
      const { invoices } = provider.world.contract(ids);
      provider.setPixMode({ ...ids, mode: 'corrupt' });
      invoices[0].amountCents = '119,90';
      invoices[1].paidAt = '07/01/2026';
      const text = await report();
      assert.match(text, /contract 4821: row 21: amountCents must be integer/);
      assert.match(text, /contract 4821: row 20: paidAt must match format/);
      assert.match(
        text,
        /contract 4821: row 1: pixCode would be withheld as malformed/,
      );
    },
  );

  await t.test(
    'a document is not printed, even where it serves as an id',
    async () => {
      provider.world.holderOf(ids).contractIds = ['11144477735-1'];
      const text = await report();
      assert.match(text, /the contract in row 1: the answer has status 404/);
      assert.doesNotMatch(text, /111\.?444/);
    },
  );
});

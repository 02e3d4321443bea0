import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertRefused,
  docHashOf,
  LOGINS,
  PASSWORDS,
  startFor,
  times,
} from '../harness.js';
import { openTicket, TICKET } from '../support.js';

const { upToDate } = LOGINS;

test('each request is logged under the id in its response, with nothing personal', async t => {
  const { signIn, provider, context, logs } = await startFor(t);
  const marina = await signIn(upToDate);
  provider.setFailure({ ...marina.ids, mode: 'garbage' });
  const { ticketId } = await openTicket(marina);
  await context.jobs.idle();
  await marina.get(`/${upToDate.document}`);
  const { headers } = await marina.get(`/tickets/${ticketId}`);

  const { route, status } = logs.find(
    ({ reqId }) => reqId === headers['x-request-id'],
  );
  assert.deepEqual([route, status], ['/tickets/:ticketId', 200]);
  const logged = JSON.stringify(logs);
  for (const personal of [
    upToDate.name,
    upToDate.document,
    docHashOf(upToDate.document),
    PASSWORDS['serra-azul'],
    marina.token,
    TICKET.body,
    ticketId,
  ]) {
    assert.ok(!logged.includes(personal), personal);
  }
});

test('metrics are on a port of their own', async t => {
  const { metricsUrl, signIn, anonymous, provider, context } = await startFor(
    t,
    { METRICS_PORT: 0 },
  );
  const marina = await signIn(upToDate);
  provider.setPixMode({ ...marina.ids, mode: 'corrupt' });
  await marina.get('/invoices');
  provider.setFailure({ ...marina.ids, mode: 'down' });
  await times(20, () => marina.get('/connection'));
  await marina.get('/invoices');
  await context.jobs.stop();
  await openTicket(marina);

  const lines = (await (await fetch(`${metricsUrl}/metrics`)).text()).split(
    '\n',
  );
  for (const line of [
    'lampejo_request_seconds_count{method="GET",route="/invoices",status="200"} 2',
    'lampejo_provider_call_seconds_count{provider="serra-azul",outcome="failed"} 21',
    'lampejo_provider_up{provider="serra-azul"} 0',
    'lampejo_provider_up{provider="vale-net"} 1',
    'lampejo_stale_answers_total{provider="serra-azul",resource="invoices"} 1',
    'lampejo_withheld_codes_total{provider="serra-azul",kind="pix",cause="malformed"} 6',
    'lampejo_undelivered_messages{provider="serra-azul"} 1',
    'lampejo_job_backlog{queue="deliver-ticket"} 1',
  ]) {
    assert.ok(lines.includes(line), line);
  }
  assertRefused(await anonymous.get('/metrics'), 404, 'not_found');
});

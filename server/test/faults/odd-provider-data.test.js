import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fetchAgentFile } from '../../src/tickets/attachments/agent-files.js';
import { LOGINS, startFor } from '../harness.js';
import { openTicket, PDF_BYTES, sendReply } from '../support.js';

const ODD_TIMES = {
  '2016-12-31T23:59:60Z': '2016-12-31T23:59:59Z',
  '2026-01-07 10:00:00-03': '2026-01-07T10:00:00-03:00',
  '2026-01-07t10:00:00.123456-0330': '2026-01-07T10:00:00.123456-03:30',
};
const ODD_TEXT = 'a\0b\ud800';

test('odd data from a provider', async t => {
  const { provider, context, signIn } = await startFor(t);
  const marina = await signIn(LOGINS.upToDate);
  const contract = provider.world.contract(marina.ids);
  const [oldest, second] = contract.invoices;
  const list = async () => (await marina.get('/invoices')).json();
  const ticket = await openTicket(marina);
  const thread = async () =>
    (await marina.get(`/tickets/${ticket.ticketId}`)).json();
  async function agentSays(data, timestamp) {
    const reply = {
      ticketId: ticket.ticketId,
      messageId: data.sentAt,
      body: ODD_TEXT,
      ...data,
    };
    return (
      await provider.world.emit(marina.ids, 'ticket.replied', reply, timestamp)
    ).status;
  }
  await context.jobs.idle();

  await t.test(
    'a valid time in any spelling is passed on in one that phones read',
    async () => {
      for (const [sent, passedOn] of Object.entries(ODD_TIMES)) {
        oldest.paidAt = sent;
        assert.equal((await list()).invoices.at(-1).paidAt, passedOn);
        assert.equal(await agentSays({ sentAt: sent }, sent), 204);
      }
      assert.equal(await agentSays({ sentAt: '2026-01-07T10:60:00Z' }), 400);
    },
  );

  await t.test(
    'NUL and lone surrogates cost at most the row that they are in',
    async () => {
      oldest.items = [{ description: ODD_TEXT, amountCents: 1 }];
      second.invoiceId = 'a\ud800';
      contract.planName = ODD_TEXT;
      const { invoices, incomplete } = await list();
      assert.deepEqual([invoices.length, incomplete], [20, true]);
      assert.equal((await marina.get('/contract')).statusCode, 200);
      const attachments = [{ fileName: ODD_TEXT, path: 'a\ud800' }];
      assert.equal(await agentSays({ sentAt: new Date(), attachments }), 400);
    },
  );

  await t.test(
    'a reply dated in the future does not bury the next one',
    async () => {
      await agentSays({ sentAt: '2999-01-01T00:00:00Z' });
      await sendReply(marina, ticket, 'E agora?');
      await provider.replyToTicket({ ...marina.ids, body: 'Resolvido' });
      const { status, messages } = await thread();
      assert.deepEqual(
        [status, messages.at(-1).body],
        ['answered', 'Resolvido'],
      );
    },
  );

  await t.test(
    "an error page in place of an agent's file does not lose the file",
    async () => {
      const lastFile = async () =>
        (await thread()).messages.at(-1).attachments[0];
      provider.setFailure({ ...marina.ids, mode: 'garbage' });
      const attachments = [
        { fileName: 'a.pdf', base64: PDF_BYTES.toString('base64') },
      ];
      await provider.replyToTicket({
        ...marina.ids,
        body: 'Segue',
        attachments,
      });
      await context.jobs.idle();

      provider.setFailure({ ...marina.ids, mode: 'healthy' });
      await fetchAgentFile.run(context, await lastFile());
      assert.equal((await lastFile()).state, 'stored');
    },
  );
});

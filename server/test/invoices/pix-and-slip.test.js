import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readPix } from '@lampejo/domain/pix';
import { assertRefused, DAY, LOGINS, startFor } from '../harness.js';

test('POST /invoices/{id}/pix', async t => {
  const { provider, clock, signIn } = await startFor(t);
  const rafael = await signIn(LOGINS.suspended);
  const askFor = invoiceId => rafael.post(`/invoices/${invoiceId}/pix`);
  const { invoiceId } = provider.readInvoice(rafael.ids);

  await t.test(
    'passes on a code made on request, with its expiry',
    async () => {
      provider.setPixMode({ ...rafael.ids, mode: 'onRequest' });
      const { pixCode, pixExpiresAt } = (await askFor(invoiceId)).json();
      assert.equal(readPix(pixCode).payment, 'dynamic');
      assert.ok(new Date(pixExpiresAt) > clock.now());
    },
  );

  await t.test(
    'accepts a code whose interest grew since the list was stored',
    async () => {
      provider.setPixMode({ ...rafael.ids, mode: 'listed' });
      clock.advance(2 * DAY);
      const { pixCode } = (await askFor(invoiceId)).json();
      assert.equal(
        readPix(pixCode).amountCents,
        provider.readInvoice(rafael.ids).amountDueCents,
      );
    },
  );

  await t.test('refuses a corrupt or missing code', async () => {
    for (const mode of ['corrupt', 'none']) {
      provider.setPixMode({ ...rafael.ids, mode });
      assertRefused(await askFor(invoiceId), 502, 'pix_unavailable');
    }
  });

  await t.test("refuses a paid invoice, and another contract's", async () => {
    assertRefused(await askFor('5307-1'), 409, 'not_payable');
    assertRefused(await askFor('4821-16'), 404, 'not_found');
  });
});

test('GET /invoices/{id}/slip', async t => {
  const { provider, signIn } = await startFor(t);
  const marina = await signIn(LOGINS.upToDate);

  await t.test('serves the PDF, for a paid invoice too', async () => {
    const response = await marina.get('/invoices/4821-2/slip');
    assert.equal(response.headers['content-type'], 'application/pdf');
    assert.match(response.body, /^%PDF-/);
  });

  await t.test(
    "never asks the provider for another contract's id",
    async () => {
      for (const invoiceId of [
        '5307-1',
        '..%2F..%2F5307%2Finvoices%2F5307-1',
      ]) {
        assertRefused(
          await marina.get(`/invoices/${invoiceId}/slip`),
          404,
          'not_found',
        );
      }
      assert.equal(provider.countCalls('5307'), 0);
    },
  );

  await t.test('does not pass an error page off as a PDF', async () => {
    provider.setFailure({ ...marina.ids, mode: 'garbage', only: '/slip' });
    assertRefused(
      await marina.get('/invoices/4821-2/slip'),
      502,
      'provider_unavailable',
    );
  });
});

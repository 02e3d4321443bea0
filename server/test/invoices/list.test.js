import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linksOfContract } from '../../src/contracts/links.js';
import { createStoredCopies } from '../../src/copies/stored-copies.js';
import { invoicesCopy } from '../../src/invoices/invoice-list.js';
import { assertRefused, DAY, HOUR, LOGINS, startFor } from '../harness.js';

async function signedIn(t) {
  const stack = await startFor(t);
  const marina = await stack.signIn(LOGINS.upToDate);
  const next = stack.provider.readInvoice(marina.ids);
  const list = async () => (await marina.get('/invoices')).json();
  const isNext = invoice => invoice.invoiceId === next.invoiceId;
  const rows = stack.provider.world.contract(marina.ids).invoices;
  return {
    ...stack,
    marina,
    next,
    list,
    rows,
    listedNext: async () => (await list()).invoices.find(isNext),
    alterNext: changes => Object.assign(rows.find(isNext), changes),
  };
}

test("the list carries the provider's codes, and works out overdue from the date", async t => {
  const { clock, next, listedNext } = await signedIn(t);
  const invoice = await listedNext();
  assert.equal(invoice.pixCode, next.pixCode);
  assert.equal(invoice.boletoLine, next.boletoLine.replace(/\D/g, ''));
  assert.equal(invoice.status, 'open');
  clock.advance(4 * DAY);
  assert.equal((await listedNext()).status, 'overdue');
});

test('every page is followed', async t => {
  const { provider, marina, list } = await signedIn(t);
  await provider.issueInvoices({ ...marina.ids, count: 130, quietly: true });
  assert.equal((await list()).invoices.length, 151);
});

test('a list that one process has checked is not checked again by another until a bill falls due', async t => {
  const { clock, context, provider, list, listedNext, alterNext, logs } =
    await signedIn(t);
  const checks = () =>
    logs.filter(line => line.msg === 'payment code withheld').length;
  // With no fees, the provider's bytes stay the same past the due date.
  alterNext({ pixCode: 'not a code', amountDueCents: null });
  const { invoices } = await list();

  context.copies = createStoredCopies(context);
  const again = await list();
  assert.deepEqual([again.invoices, again.stale], [invoices, false]);
  assert.deepEqual([provider.countCalls('/invoices'), checks()], [2, 1]);

  clock.advance(3 * DAY);
  assert.deepEqual([(await listedNext()).status, checks()], ['open', 1]);
  clock.advance(DAY);
  assert.deepEqual([(await listedNext()).status, checks()], ['overdue', 2]);
  context.copies = createStoredCopies(context);
  await list();
  assert.equal(checks(), 2);
});

test('a change on any page of a known list shows, and so does a change back', async t => {
  const { provider, marina, rows, list } = await signedIn(t);
  await provider.issueInvoices({ ...marina.ids, count: 130, quietly: true });
  const { invoices } = await list();
  assert.deepEqual((await list()).invoices, invoices);

  for (const row of [rows.at(0), rows.at(75), rows.at(-1)]) {
    row.amountCents += 1;
    const changed = (await list()).invoices;
    assert.equal(changed.length, invoices.length);
    assert.equal(
      changed.find(({ invoiceId }) => invoiceId === row.invoiceId).amountCents,
      row.amountCents,
    );
    row.amountCents -= 1;
    assert.deepEqual((await list()).invoices, invoices);
  }
});

test('concurrent asks for one contract share one call', async t => {
  const { provider, marina, list } = await signedIn(t);
  provider.setFailure({ ...marina.ids, mode: 'slow', delayMs: 300 });
  await Promise.all([list(), list(), list()]);
  assert.equal(provider.countCalls('/invoices'), 1);
});

for (const mode of ['down', 'garbage', 'rejectingToken']) {
  test(`provider ${mode}: an error with nothing stored, else the copy with its true age`, async t => {
    const { provider, clock, marina, list, listedNext } = await signedIn(t);
    provider.setFailure({ ...marina.ids, mode });
    assertRefused(await marina.get('/invoices'), 502, 'provider_unavailable');

    provider.setFailure({ ...marina.ids, mode: 'healthy' });
    await list();
    clock.advance(HOUR);
    const live = await list();
    provider.setFailure({ ...marina.ids, mode });
    assert.deepEqual(await list(), { ...live, stale: true });
    clock.advance(4 * DAY);
    assert.equal((await listedNext()).status, 'overdue');
  });
}

test('a slow old answer never turns a paid bill back into an open one', async t => {
  const { provider, clock, context, db, marina, listedNext } =
    await signedIn(t);
  const [link] = await linksOfContract(
    db,
    marina.ids.providerId,
    marina.ids.contractId,
  );
  async function overtakenFetch(...args) {
    const stillOpen = await invoicesCopy.fetch(...args);
    clock.advance(1000);
    await provider.payInvoice(marina.ids);
    await context.jobs.idle();
    return stillOpen;
  }
  await context.copies.refresh(
    { ...invoicesCopy, fetch: overtakenFetch },
    link,
  );

  provider.setFailure({ ...marina.ids, mode: 'down' });
  assert.equal((await listedNext()).status, 'paid');
});

test('a copy stored while the clock ran ahead does not freeze the list', async t => {
  const { provider, clock, marina, listedNext } = await signedIn(t);
  clock.advance(3 * HOUR);
  await listedNext();
  clock.advance(-3 * HOUR);
  await provider.payInvoice({ ...marina.ids, quietly: true });
  assert.equal((await listedNext()).status, 'paid');
});

test('a list with no readable row does not replace the last good one', async t => {
  const { rows, list } = await signedIn(t);
  const good = await list();
  rows.forEach(row => (row.referenceMonth = '01/2027'));
  assert.deepEqual(await list(), { ...good, stale: true });
});

test('an unreadable row hides no other, and the answer says incomplete', async t => {
  const { rows, list } = await signedIn(t);
  assert.equal((await list()).incomplete, false);
  rows[3].amountCents = '119,90';
  const { invoices, incomplete } = await list();
  assert.deepEqual([invoices.length, incomplete], [20, true]);
});

test('a bad code or detail is withheld, and the other ways to pay remain', async t => {
  const { next, listedNext, alterNext, logs } = await signedIn(t);
  alterNext({ pixCode: next.pixCode.slice(0, -3), items: 'none' });
  const corrupt = await listedNext();
  assert.deepEqual(
    [corrupt.pixCode, corrupt.items, corrupt.boletoLine.length],
    [null, null, 47],
  );
  assert.ok(
    logs.some(
      line =>
        line.msg === 'payment code withheld' && line.cause === 'malformed',
    ),
  );

  alterNext({
    pixCode: ` ${next.pixCode}\n`,
    boletoLine: '10493066147808580698802314073152316870000007999',
  });
  const mispriced = await listedNext();
  assert.deepEqual(
    [mispriced.pixCode, mispriced.boletoLine],
    [next.pixCode, null],
  );
});

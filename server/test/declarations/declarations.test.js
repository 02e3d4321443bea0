import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOGINS, startFor } from '../harness.js';

test('declarations list newest first, open as PDFs, and stay listed while the provider is down', async t => {
  const { signIn, provider } = await startFor(t);
  const marina = await signIn(LOGINS.upToDate);
  provider.issueDeclaration(marina.ids);

  const { declarations } = (await marina.get('/declarations')).json();
  assert.deepEqual(
    declarations.map(({ declarationId }) => declarationId),
    ['4821-d2', '4821-d1'],
  );
  assert.match((await marina.get(declarations[0].pdfUrl)).body, /^%PDF-/);

  provider.setFailure({ ...marina.ids, mode: 'down' });
  const stored = (await marina.get('/declarations')).json();
  assert.deepEqual([stored.declarations, stored.stale], [declarations, true]);
});

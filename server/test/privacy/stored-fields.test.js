import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { startFor } from '../harness.js';

test('the privacy page lists every field that is stored about subscribers', async t => {
  const { db } = await startFor(t);
  const lines = (
    await readFile(new URL('../../../docs/privacy.md', import.meta.url), 'utf8')
  ).split('\n');
  const columns = await db.rows(
    `SELECT table_name AS "table", column_name AS "column"
     FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
     WHERE table_schema = 'public' AND table_type = 'BASE TABLE'
       AND table_name NOT IN ('providers', 'migrations')`,
  );

  const isListed = ({ table, column }) =>
    lines.some(
      line =>
        line.startsWith(`| \`${table}\``) && line.includes(`\`${column}\``),
    );
  assert.notEqual(columns.length, 0);
  assert.deepEqual(
    columns.filter(column => !isListed(column)),
    [],
  );
});

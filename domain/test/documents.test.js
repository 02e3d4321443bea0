import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import {
  hashDocument,
  maskDocument,
  possibleDocuments,
  readDocument,
} from '../src/documents.js';
import { casesFor } from './cases.js';

for (const { name, input, valid, kind, normalized } of casesFor('documents')) {
  test(`document: ${name}`, () => {
    assert.deepEqual(
      readDocument(input),
      valid ? { kind, number: normalized } : null,
    );
  });
}

test('a pasted label and invisible marks are ignored', () => {
  for (const pasted of [
    'CPF: 839.550.800-05',
    'cpf 83955080005',
    'CPF/CNPJ: 839.550.800-05',
    'CPF/MF nº 839.550.800-05',
    '\u202a839.550.800\u201305\u202c\u200b',
  ]) {
    assert.equal(readDocument(pasted)?.number, '83955080005', pasted);
  }
  assert.equal(
    readDocument('CNPJ: b3.bpf.4wl/0001-92').number,
    'B3BPF4WL000192',
  );
});

test("a provider's record is read with its lost zeros restored", () => {
  assert.deepEqual(possibleDocuments('7191307000166'), ['07191307000166']);
  assert.deepEqual(possibleDocuments('538952075'), [
    '00538952075',
    '00000538952075',
  ]);
  assert.deepEqual(possibleDocuments('839.550.800-05'), ['83955080005']);
  assert.deepEqual(possibleDocuments(''), []);
});

test('the hash is SHA-256 of the prefixed number', () => {
  const expected = createHash('sha256')
    .update('lampejo:v1:83955080005')
    .digest('hex');
  assert.equal(hashDocument('83955080005'), expected);
});

test('the masked form shows only the last four characters', () => {
  assert.equal(
    maskDocument({ kind: 'cpf', lastFour: '7735' }),
    'CPF •••.•••.•77-35',
  );
  assert.equal(
    maskDocument({ kind: 'cnpj', lastFour: 'DE35' }),
    'CNPJ ••.•••.•••/••DE-35',
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBoleto } from '../src/boleto.js';
import {
  judgeBoleto,
  judgePix,
  needsPix,
  usablePix,
} from '../src/payment-codes.js';
import { pixChecksum, readPix } from '../src/pix.js';
import { casesFor } from './cases.js';

for (const { name, input, valid, kind, amountCents, copy } of casesFor('pix')) {
  test(`PIX: ${name}`, () => {
    const expected = {
      code: copy,
      payment: kind,
      amountCents,
      recurring: false,
    };
    assert.deepEqual(readPix(input), valid ? expected : null);
  });
}

for (const { name, input, valid, digits, amountCents } of casesFor('boleto')) {
  test(`boleto: ${name}`, () => {
    assert.deepEqual(readBoleto(input), valid ? { digits, amountCents } : null);
  });
}

const field = (tag, value) =>
  tag + String([...value].length).padStart(2, '0') + value;
const template = (tag, ...fields) =>
  field(tag, field('00', 'br.gov.bcb.pix') + fields.join(''));
function pix(...fields) {
  const body = `000201${fields.join('')}6304`;
  return body + pixChecksum(body);
}

const KEY = template('26', field('01', 'caixa@example.com'));
const RECURRENCE = template('80', field('25', 'pix.example.com/rec/1'));
const invoice = { amountCents: 7999, amountDueCents: 8210 };

test('codes that banks accept pass: accents, a lower-case checksum, no tag 62', () => {
  const code = pix(KEY, field('59', 'Conexão São João Telecomunicações Ltda'));
  const lowered = code.slice(0, -4) + code.slice(-4).toLowerCase();
  assert.notEqual(lowered, code);
  assert.equal(judgePix(lowered, invoice).offer.code, lowered);
});

test("a static code must charge the bill's amount, with or without fees", () => {
  const judged = amount => judgePix(pix(KEY, field('54', amount)), invoice);
  assert.equal(judged('79.99').offer.amountCents, 7999);
  assert.equal(judged('82.1').offer.amountCents, 8210);
  assert.deepEqual(judged('80.00'), { withheld: 'wrong_amount' });
  assert.deepEqual(judged('79,99'), { withheld: 'malformed' });
  assert.equal(judgePix(pix(KEY), invoice).offer.amountCents, null);
});

test('a recurrence is offered only along with a payment', () => {
  assert.equal(judgePix(pix(KEY, RECURRENCE), invoice).offer.recurring, true);
  assert.deepEqual(judgePix(pix(template('26'), RECURRENCE), invoice), {
    withheld: 'pays_nothing',
  });
});

test('a boleto line for another amount is withheld', () => {
  const line = '10493066147808580698802314073152316870000007999';
  assert.equal(judgeBoleto(line, invoice).offer.digits, line);
  assert.deepEqual(judgeBoleto(line, { amountCents: 9990 }), {
    withheld: 'wrong_amount',
  });
});

test('a code made on request serves until it expires or the amount changes', () => {
  const bill = { ...invoice, status: 'overdue' };
  const now = Date.parse('2027-01-07T12:00:00-03:00');
  const issued = { pixCode: pix(KEY), cents: 8210, issuedOn: '2027-01-07' };
  const standing = (changes, ofBill) => {
    const args = [{ ...bill, ...ofBill }, { ...issued, ...changes }, now];
    return [Boolean(usablePix(...args)), needsPix(...args)];
  };

  assert.deepEqual(standing({}), [true, false]);
  assert.deepEqual(standing({ issuedOn: '2027-01-06' }), [true, true]);
  assert.deepEqual(
    standing({ issuedOn: '2027-01-06', pixExpiresAt: '2027-01-08T00:00:00Z' }),
    [true, false],
  );
  assert.deepEqual(standing({ pixExpiresAt: '2027-01-07T12:00:30-03:00' }), [
    false,
    true,
  ]);
  assert.deepEqual(standing({}, { amountDueCents: 8213 }), [false, true]);
  assert.deepEqual(standing({}, { status: 'paid' }), [false, false]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  billingDay,
  daysBetween,
  endOfBillingDay,
  shiftDay,
  shiftMonth,
} from '../src/dates.js';
import { possibleDocuments, readDocument } from '../src/documents.js';
import { formatMoney } from '../src/money.js';
import { pixChecksum, readPix } from '../src/pix.js';
import { wifiFaults } from '../src/wifi.js';

const RUNS = { seed: Number(process.env.SEED ?? 1), numRuns: 1000 };

const always = (claim, ...arbitrariesAndCheck) =>
  test(claim, () => fc.assert(fc.property(...arbitrariesAndCheck), RUNS));

const DIGITS = '0123456789';
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const between = (min, max) => fc.integer({ min, max });
const textOf = (characters, minLength, maxLength = minLength) =>
  fc.string({ unit: fc.constantFrom(...characters), minLength, maxLength });
const replaceAt = (text, at, character) =>
  text.slice(0, at) + character + text.slice(at + 1);

const field = (tag, value) =>
  tag + String([...value].length).padStart(2, '0') + value;
const signed = body => `${body}6304${pixChecksum(`${body}6304`)}`;
const charges = fc
  .record({
    key: textOf(`${DIGITS}abc@.`, 1, 77),
    cents: between(1, 2_000_000_000),
    payee: textOf(`${LETTERS}çãÉ `, 1, 25),
  })
  .map(({ key, cents, payee }) => ({
    cents,
    code: signed(
      field('00', '01') +
        field('26', field('00', 'br.gov.bcb.pix') + field('01', key)) +
        field('54', (cents / 100).toFixed(2)) +
        field('59', payee),
    ),
  }));

always('a PIX code gives back its exact amount', charges, ({ code, cents }) => {
  assert.deepEqual(readPix(` ${code}\n`), {
    code,
    payment: 'static',
    amountCents: cents,
    recurring: false,
  });
});

always(
  'a PIX code that is cut short or has a wrong character is refused',
  charges,
  fc.nat(),
  textOf(DIGITS + LETTERS, 1),
  ({ code }, place, character) => {
    const at = place % code.length;
    fc.pre(code[at] !== character);
    assert.equal(readPix(code.slice(0, at)), null);
    assert.equal(readPix(replaceAt(code, at, character)), null);
  },
);

always(
  'a right checksum does not make any text a PIX code',
  fc.oneof(fc.string({ unit: 'binary' }), textOf(DIGITS, 0, 60)),
  text => {
    assert.equal(readPix(signed(`000201${text}`)), null);
  },
);

/** The Receita Federal's modulo 11, written apart from the library that the reader uses. */
function withCheckDigit(text, highestWeight) {
  const sum = [...text]
    .reverse()
    .reduce(
      (total, character, index) =>
        total +
        (character.charCodeAt(0) - 48) * (2 + (index % (highestWeight - 1))),
      0,
    );
  return text + (sum % 11 < 2 ? 0 : 11 - (sum % 11));
}
const documentsOf = (kind, bases, highestWeight) =>
  bases
    .filter(base => new Set(base).size > 1)
    .map(base => ({
      kind,
      number: withCheckDigit(
        withCheckDigit(base, highestWeight),
        highestWeight,
      ),
    }));
const numbersOf = length =>
  textOf(DIGITS, 3, length).map(digits => digits.padStart(length, '0'));
const documents = fc.oneof(
  documentsOf('cpf', numbersOf(9), 11),
  documentsOf('cnpj', numbersOf(12), 9),
  documentsOf('cnpj', textOf(DIGITS + LETTERS, 12), 9),
);

always(
  'a document is read through any punctuation and case',
  documents,
  textOf('.-/ \u00a0', 0, 2),
  (document, mark) => {
    assert.deepEqual(
      readDocument([...document.number.toLowerCase()].join(mark)),
      document,
    );
  },
);

always(
  'a document with a wrong check digit is refused',
  documents,
  between(1, 2),
  textOf(DIGITS, 1),
  ({ number }, fromEnd, digit) => {
    fc.pre(number.at(-fromEnd) !== digit);
    assert.equal(
      readDocument(replaceAt(number, number.length - fromEnd, digit)),
      null,
    );
  },
);

always(
  'a document is found without its leading zeros',
  documents,
  ({ number }) => {
    assert.ok(possibleDocuments(number.replace(/^0+/, '')).includes(number));
  },
);

const reais = new Intl.NumberFormat('pt-BR', {
  style: 'currency',
  currency: 'BRL',
});

always('money is written as Intl writes it', between(-1e13, 1e13), cents => {
  const plainSpaces = text => text.replace(/\s/g, ' ');
  assert.equal(
    plainSpaces(formatMoney(cents)),
    plainSpaces(reais.format(cents / 100)),
  );
});

const instants = fc.date({
  min: new Date('2019-03-01'),
  max: new Date('2099-12-31'),
  noInvalidDate: true,
});
const dayInSaoPaulo = new Intl.DateTimeFormat('sv', {
  timeZone: 'America/Sao_Paulo',
});

always(
  "the billing day is São Paulo's, to its last millisecond",
  instants,
  instant => {
    const day = billingDay(instant);
    assert.equal(day, dayInSaoPaulo.format(instant));
    assert.equal(billingDay(endOfBillingDay(day) - 1), day);
    assert.equal(billingDay(endOfBillingDay(day)), shiftDay(day, 1));
  },
);

always(
  'shifting a day or a month can be measured and undone',
  instants,
  between(-900, 900),
  (instant, steps) => {
    const day = billingDay(instant);
    const month = day.slice(0, 7);
    assert.equal(daysBetween(day, shiftDay(day, steps)), steps);
    assert.equal(shiftMonth(shiftMonth(month, steps), -steps), month);
  },
);

// Addresses as offsets from 10.0.4.0, in and just around a subnet that starts there.
const addressAt = offset =>
  `10.0.${4 + Math.floor(offset / 256)}.${(offset + 256) % 256}`;
const ranges = between(22, 30).chain(prefix => {
  const size = 2 ** (32 - prefix);
  const near = between(-2, size + 1);
  return fc.record({
    prefix: fc.constant(prefix),
    size: fc.constant(size),
    router: between(1, size - 2),
    start: near,
    end: near,
  });
});

always(
  'a DHCP range passes exactly when it holds only free hosts of the subnet',
  ranges,
  ({ prefix, size, router, start, end }) => {
    const leased = Array.from(
      { length: end - start + 1 },
      (item, index) => start + index,
    );
    const isFreeHost = offset =>
      offset > 0 && offset < size - 1 && offset !== router;
    const faults = wifiFaults(
      { dhcpStart: addressAt(start), dhcpEnd: addressAt(end) },
      { lanCidr: `${addressAt(router)}/${prefix}` },
    );
    assert.equal(
      Object.keys(faults).length === 0,
      leased.length > 0 && leased.every(isFreeHost),
    );
  },
);

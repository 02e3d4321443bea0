// Well-formed codes that pay nobody: the PIX hosts are reserved for examples,
// and no bank has the number 000.
import { daysBetween } from '@lampejo/domain/dates';
import { pixChecksum } from '@lampejo/domain/pix';

const BANK_AND_CURRENCY = '0009';
const FACTOR_RESTART = { day: '2025-02-22', factor: 1000, cycle: 9000 };

const field = (tag, value) =>
  tag + String(value.length).padStart(2, '0') + value;

function pixCode(account, amount, payeeName) {
  const body = [
    field('00', '01'),
    field('26', field('00', 'br.gov.bcb.pix') + account),
    field('52', '0000'),
    field('53', '986'),
    amount,
    field('58', 'BR'),
    field('59', payeeName.slice(0, 25)),
    field('60', 'SAO PAULO'),
    field('62', field('05', '***')),
    '6304',
  ].join('');
  return body + pixChecksum(body);
}

export const staticPix = (payeeName, invoiceId, cents) =>
  pixCode(
    field('01', `fatura-${invoiceId}@example.com`),
    cents ? field('54', (cents / 100).toFixed(2)) : '',
    payeeName,
  );

export const dynamicPix = (payeeName, chargeId) =>
  pixCode(field('25', `pix.example.com/qr/v2/cobv/${chargeId}`), '', payeeName);

const weighted = (digits, weigh) =>
  [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + weigh(Number(digit), index), 0);

function withModulo10(digits) {
  const sum = weighted(digits, (digit, index) => {
    const product = digit * (index % 2 ? 1 : 2);
    return product > 9 ? product - 9 : product;
  });
  return digits + ((10 - (sum % 10)) % 10);
}

/** The 44 digits of the bar code, and the line that people type. */
export function boletoFor({ invoiceId, dueDate, amountCents }) {
  const { day, factor, cycle } = FACTOR_RESTART;
  const dueFactor =
    factor + (((daysBetween(day, dueDate) % cycle) + cycle) % cycle);
  const dueAndAmount = dueFactor + String(amountCents).padStart(10, '0');
  const free = invoiceId.replace(/\D/g, '').padStart(25, '3170');
  const sum = weighted(
    BANK_AND_CURRENCY + dueAndAmount + free,
    (digit, index) => digit * (2 + (index % 8)),
  );
  const checkDigit = sum % 11 < 2 ? 1 : 11 - (sum % 11);

  const blocks = [
    BANK_AND_CURRENCY + free.slice(0, 5),
    free.slice(5, 15),
    free.slice(15),
  ]
    .map(withModulo10)
    .map(block => `${block.slice(0, 5)}.${block.slice(5)}`);
  return {
    barCode: BANK_AND_CURRENCY + checkDigit + dueAndAmount + free,
    line: [...blocks, checkDigit, dueAndAmount].join(' '),
  };
}

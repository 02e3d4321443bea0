import { utf8ToBytes } from '@noble/hashes/utils.js';

const PIX_SCHEME = 'br.gov.bcb.pix';
const ACCOUNT_TAGS = [26, 51];
const RECURRENCE_TAGS = [80, 99];
const TAG = { format: '00', amount: '54', checksum: '63' };
const TEMPLATE_TAG = { scheme: '00', key: '01', location: '25' };

/* eslint-disable no-bitwise -- CRC-16/CCITT-FALSE is defined on bits. */
export function pixChecksum(text) {
  let crc = 0xffff;
  for (const byte of utf8ToBytes(text)) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit++) {
      crc = (crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1) & 0xffff;
    }
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}
/* eslint-enable no-bitwise */

/** EMV tag-length-value fields as a Map, or null. Lengths count characters. */
function readFields(text) {
  const characters = [...text];
  const fields = new Map();
  for (let at = 0; at < characters.length;) {
    const header = characters.slice(at, at + 4).join('');
    const end = at + 4 + Number(header.slice(2));
    if (!/^\d{4}$/.test(header) || end > characters.length) {
      return null;
    }
    fields.set(header.slice(0, 2), characters.slice(at + 4, end).join(''));
    at = end;
  }
  return fields;
}

const pixTemplates = (fields, [first, last]) =>
  [...fields]
    .filter(([tag]) => Number(tag) >= first && Number(tag) <= last)
    .map(([, value]) => readFields(value))
    .filter(
      template =>
        template?.get(TEMPLATE_TAG.scheme)?.toLowerCase() === PIX_SCHEME,
    );

const anyHas = (templates, tag) =>
  templates.some(template => template.get(tag));

function readCents(amount) {
  const [, whole, fraction = ''] = /^(\d*)(?:\.(\d{0,2}))?$/.exec(amount) ?? [];
  return whole === undefined ? NaN : Number(whole + fraction.padEnd(2, '0'));
}

/**
 * Reads a PIX "Copia e Cola" code, or returns null for a malformed one.
 * `payment` is 'static', 'dynamic', or null when it only authorises a recurrence.
 */
export function readPix(text) {
  const code = text.trim();
  const fields = readFields(code);
  const checksum = code.slice(-4);
  if (
    !fields?.has(TAG.format) ||
    fields.get(TAG.checksum) !== checksum ||
    checksum.toUpperCase() !== pixChecksum(code.slice(0, -4))
  ) {
    return null;
  }

  const accounts = pixTemplates(fields, ACCOUNT_TAGS);
  const recurring = anyHas(
    pixTemplates(fields, RECURRENCE_TAGS),
    TEMPLATE_TAG.location,
  );
  if (anyHas(accounts, TEMPLATE_TAG.key)) {
    const cents = readCents(fields.get(TAG.amount) ?? '');
    return Number.isNaN(cents)
      ? null
      : { code, payment: 'static', amountCents: cents || null, recurring };
  }
  if (anyHas(accounts, TEMPLATE_TAG.location)) {
    // Banks take a dynamic code's amount from its location, not from the code.
    return { code, payment: 'dynamic', amountCents: null, recurring };
  }
  return accounts.length > 0 && recurring
    ? { code, payment: null, amountCents: null, recurring }
    : null;
}

import { utf8ToBytes } from '@noble/hashes/utils.js';

const PIX_SCHEME = 'br.gov.bcb.pix';
const ACCOUNT_TAGS = [26, 51];
const RECURRENCE_TAGS = [80, 99];
const TAG = { format: 0, amount: 54, checksum: 63 };
const TEMPLATE_TAG = { scheme: 0, key: 1, location: 25 };

/* eslint-disable no-bitwise -- CRC-16/CCITT-FALSE is defined on bits. */
const CRC_OF_BYTE = Uint16Array.from({ length: 256 }, (_, byte) => {
  let crc = byte << 8;
  for (let bit = 0; bit < 8; bit++) {
    crc = crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1;
  }
  return crc;
});

export function pixChecksum(text) {
  let crc = 0xffff;
  for (const byte of utf8ToBytes(text)) {
    crc = ((crc << 8) & 0xffff) ^ CRC_OF_BYTE[(crc >> 8) ^ byte];
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}
/* eslint-enable no-bitwise */

/** EMV tag-length-value fields as a Map by tag, or null. Lengths count characters. */
function readFields(text) {
  const fields = new Map();
  for (let end = 0; end < text.length;) {
    const header = text.slice(end, end + 4);
    const start = (end += 4);
    for (let left = header % 100; left > 0; left--) {
      end += text.codePointAt(end) > 0xffff ? 2 : 1;
    }
    if (!/^\d{4}$/.test(header) || end > text.length) {
      return null;
    }
    fields.set(Math.floor(header / 100), text.slice(start, end));
  }
  return fields;
}

const pixTemplates = (fields, [first, last]) =>
  [...fields.keys()]
    .filter(tag => tag >= first && tag <= last)
    .map(tag => readFields(fields.get(tag)))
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

import { groupThousands } from '@lampejo/domain/money';

const UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

/** "1.234,5", with no decimal when it would be zero. */
export function decimalText(value, decimals = 1) {
  const [whole, fraction] = String(Number(value.toFixed(decimals))).split('.');
  return groupThousands(whole) + (fraction ? `,${fraction}` : '');
}

/** "184,2 GB" */
export function bytesText(bytes) {
  const power = Math.min(
    Math.floor(Math.log10(Math.max(bytes, 1)) / 3),
    UNITS.length - 1,
  );
  return `${decimalText(bytes / 1000 ** power, power > 1 ? 1 : 0)} ${UNITS[power]}`;
}

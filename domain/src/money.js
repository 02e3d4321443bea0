export const groupThousands = whole =>
  String(whole).replace(/\B(?=(\d{3})+$)/g, '.');

/** 123456 → "1.234,56". Written out because Hermes's Intl differs by platform. */
export function formatCents(cents) {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${groupThousands(digits.slice(0, -2))},${digits.slice(-2)}`;
}

export const formatMoney = cents =>
  `${cents < 0 ? '-' : ''}R$ ${formatCents(Math.abs(cents))}`;

import { getBoletoInfo } from '@brazilian-utils/brazilian-utils/get-boleto-info';

/** `{digits, amountCents}` for a well-formed typeable line, else null. */
export function readBoleto(text) {
  const digits = text.replace(/\D/g, '');
  const info = /^(\d{47}|8\d{47})$/.test(digits) && getBoletoInfo(digits);
  if (!info) {
    return null;
  }
  // A utility line may carry a reference quantity where the amount would be.
  const statesAmount = info.amount > 0 && info.hasEffectiveValue !== false;
  return { digits, amountCents: statesAmount ? info.amount : null };
}

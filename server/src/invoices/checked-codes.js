import { isUnpaid } from '@lampejo/domain/invoices';
import { judgeBoleto, judgePix } from '@lampejo/domain/payment-codes';

const PIX = { kind: 'pix', field: 'pixCode', judge: judgePix, offered: 'code' };
const BOLETO = {
  kind: 'boleto',
  field: 'boletoLine',
  judge: judgeBoleto,
  offered: 'digits',
};

const verdictOn = ({ judge }, invoice, text) =>
  typeof text === 'string' && text.trim() ? judge(text, invoice) : {};

const checker =
  code =>
  ({ log, metrics }, { providerId }, invoice, text) => {
    const { kind, offered } = code;
    const { offer, withheld: cause } = verdictOn(code, invoice, text);
    if (cause) {
      log.warn(
        { providerId, invoiceId: invoice.invoiceId, kind, cause },
        'payment code withheld',
      );
      metrics.withheldCodes.inc({ provider: providerId, kind, cause });
    }
    return offer?.[offered] ?? null;
  };

// Each gives the code to pass on, or null for one that would not pay this invoice.
export const checkedPix = checker(PIX);
export const checkedBoleto = checker(BOLETO);

/** The codes in a provider's row that would not be passed on, as `{field, cause}`. */
export const withheldCodes = row =>
  (isUnpaid(row) ? [PIX, BOLETO] : [])
    .map(code => ({
      field: code.field,
      cause: verdictOn(code, row, row[code.field]).withheld,
    }))
    .filter(({ cause }) => cause);

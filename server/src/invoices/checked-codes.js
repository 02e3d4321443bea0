import { judgeBoleto, judgePix } from '@lampejo/domain/payment-codes';

const checker =
  (kind, judge, field) =>
  ({ log }, { providerId }, invoice, text) => {
    if (!text?.trim()) {
      return null;
    }
    const { offer, withheld } = judge(text, invoice);
    if (withheld) {
      log.warn(
        { providerId, invoiceId: invoice.invoiceId, kind, cause: withheld },
        'payment code withheld',
      );
    }
    return offer?.[field] ?? null;
  };

// Each gives the code to pass on, or null for one that would not pay this invoice.
export const checkedPix = checker('pix', judgePix, 'code');
export const checkedBoleto = checker('boleto', judgeBoleto, 'digits');

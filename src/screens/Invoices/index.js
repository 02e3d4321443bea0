import { InvoiceDetail } from './detail/InvoiceDetail';
import { PixQr } from './paying/PixQr';

export { InvoiceList } from './list/InvoiceList';
export { BillHero } from './paying/BillHero';
export { PaymentWatch } from './paying/PaymentWatch';
export { useSlip } from './paying/useSlip';
export { ListCaveats } from './ListCaveats';
export { TrustUnlockButton } from './TrustUnlockButton';
export { useBills, useListDay, useSavedBills } from './useBills';

export const invoiceScreens = { InvoiceDetail, PixQr };

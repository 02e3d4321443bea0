import { useTranslation } from 'react-i18next';
import { EmptyState, OutdatedBanner, Page } from '../../../components';
import { InvoiceTickets } from '../../Support';
import { AmountBreakdown } from './AmountBreakdown';

/** An unpaid bill of R$ 0,00, such as a month that a credit covers. */
export function FreeInvoice({ invoice, query, bar }) {
  const { t } = useTranslation();
  return (
    <Page bar={bar} onRefresh={query.refetch}>
      <OutdatedBanner query={query} />
      <EmptyState
        icon="check"
        tone="good"
        title={t('paying.nothingToPay')}
        message={t('invoices.free')}
      />
      <AmountBreakdown invoice={invoice} invoices={query.data.invoices} />
      <InvoiceTickets invoice={invoice} />
    </Page>
  );
}

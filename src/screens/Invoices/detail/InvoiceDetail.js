import { isUnpaid, shownCents } from '@lampejo/domain/invoices';
import { formatMoney } from '@lampejo/domain/money';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  LoadFailure,
  Page,
  RowsSkeleton,
  TitleBar,
  useContractName,
} from '../../../components';
import { findBill } from '../../../store/bills';
import { invoiceTitle } from '../invoiceText';
import { useBills } from '../useBills';
import { FreeInvoice } from './FreeInvoice';
import { PaidInvoice } from './PaidInvoice';
import { UnpaidInvoice } from './UnpaidInvoice';

function CancelledInvoice({ invoice, bar }) {
  const { t } = useTranslation();
  return (
    <Page bar={bar}>
      <EmptyState
        icon="cancel"
        tone="neutral"
        title={t('invoices.cancelled.title')}
        message={t('invoices.cancelled.message', {
          amount: formatMoney(invoice.amountCents),
        })}
      />
    </Page>
  );
}

/** A notice can name a bill that the saved list does not have yet. */
function UnknownInvoice({ query, bar, navigation }) {
  const { t } = useTranslation();
  if (query.isFetching) {
    return (
      <Page bar={bar}>
        <RowsSkeleton />
      </Page>
    );
  }
  const unsure = query.data?.stale || query.data?.incomplete;
  const error = query.error ?? (unsure && { code: 'provider_unavailable' });
  return (
    <Page bar={bar}>
      {error ? (
        <LoadFailure query={{ ...query, error }} />
      ) : (
        <EmptyState
          icon="file-search-outline"
          title={t('invoices.missing.title')}
          message={t('invoices.missing.message')}
        >
          <Button
            label={t('invoices.missing.action')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Invoices' })}
          />
        </EmptyState>
      )}
    </Page>
  );
}

function viewOf(invoice) {
  if (!invoice) {
    return UnknownInvoice;
  }
  if (isUnpaid(invoice)) {
    return shownCents(invoice) > 0 ? UnpaidInvoice : FreeInvoice;
  }
  return invoice.status === 'paid' ? PaidInvoice : CancelledInvoice;
}

/** Takes `invoiceId`, and `copyPix` to run the copy on arrival. */
export function InvoiceDetail({ navigation, route }) {
  const { t } = useTranslation();
  const { invoiceId, copyPix } = route.params;
  const { query, bills } = useBills();
  const invoice = findBill(bills, invoiceId);
  const View = viewOf(invoice);
  const bar = (
    <TitleBar
      title={invoice ? invoiceTitle(invoice) : t('invoices.title')}
      subtitle={useContractName()}
    />
  );

  return (
    <View
      key={invoiceId}
      {...{ invoice, bills, query, bar, navigation }}
      copyOnArrival={copyPix}
    />
  );
}

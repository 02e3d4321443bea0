import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Columns,
  GroupTitle,
  Page,
  toastShareFailure,
} from '../../../components';
import { useServices } from '../../../services';
import { useContract } from '../../../store/ActiveContract';
import { contractFolder } from '../../../store/contractKey';
import { InvoiceTickets } from '../../Support';
import { InvoiceCard } from '../InvoiceCard';
import { useSlip } from '../paying/useSlip';
import { AmountBreakdown } from './AmountBreakdown';
import { Confirmation } from './Confirmation';
import { ServiceAfterPayment } from './ServiceAfterPayment';

export function PaidInvoice({ invoice, bills, query, bar }) {
  const { t } = useTranslation();
  const { captureView, files, share } = useServices();
  const contract = useContract();
  const downloadSlip = useSlip();
  const confirmation = useRef();
  const { next } = bills;

  async function shareImage() {
    const image = {
      name: `pagamento-${invoice.referenceMonth}.png`,
      mimeType: 'image/png',
    };
    const bytes = await captureView(confirmation.current);
    const uri = await files.save({
      ...image,
      bytes,
      path: contractFolder(contract) + image.name,
    });
    await share.file({ ...image, uri });
  }

  return (
    <Page bar={bar}>
      <Confirmation ref={confirmation} invoice={invoice}>
        <ServiceAfterPayment
          invoice={invoice}
          stillOverdue={bills.arrears.length > 0}
        />
      </Confirmation>
      <Columns>
        <Button
          compact
          variant="outline"
          icon="file-download-outline"
          label={t('paying.downloadSlip')}
          onPress={() => downloadSlip(invoice)}
        />
        <Button
          compact
          variant="outline"
          icon="share-variant-outline"
          label={t('paying.receipt.share')}
          onPress={() => shareImage().catch(toastShareFailure)}
        />
      </Columns>
      {next && (
        <>
          <GroupTitle>{t('paying.receipt.next')}</GroupTitle>
          <InvoiceCard invoice={next} linkOnly />
        </>
      )}
      <GroupTitle>{t('paying.receipt.breakdown')}</GroupTitle>
      <AmountBreakdown invoice={invoice} invoices={query.data.invoices} />
      <InvoiceTickets invoice={invoice} />
    </Page>
  );
}

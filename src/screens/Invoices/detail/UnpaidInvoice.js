import { useTranslation } from 'react-i18next';
import {
  Button,
  Columns,
  Callout,
  Masthead,
  OutdatedBanner,
  Page,
  Text,
} from '../../../components';
import { tones } from '../../../constants';
import { useLink } from '../../../store/ActiveContract';
import { InvoiceTickets } from '../../Support';
import { BillHero } from '../paying/BillHero';
import { pixCaveats, useAmountDateText } from '../paying/billNotes';
import { useReadyPix } from '../paying/usePix';
import { useWaysToPay } from '../paying/useWaysToPay';
import { AmountBreakdown } from './AmountBreakdown';
import { AwaitingConfirmation } from './AwaitingConfirmation';
import { OtherWays } from './OtherWays';
import { useCopyOnArrival } from './useCopyOnArrival';
import { usePaidMark } from './usePaidMark';
import { VisibleCodes } from './VisibleCodes';

export function UnpaidInvoice({ invoice, query, bar, copyOnArrival }) {
  const { t } = useTranslation();
  const { payeeName } = useLink().provider;
  const pix = useReadyPix(invoice);
  const ways = useWaysToPay(invoice);
  const paidMark = usePaidMark(invoice);
  const isTodaysFigure =
    !useAmountDateText(invoice) && invoice.amountDueCents !== null;
  const caveats = pix.offer && pixCaveats(pix.offer, invoice);
  const sendCode = pix.error ? ways.boleto && ways.sendBoleto : ways.sendPix;
  useCopyOnArrival(copyOnArrival, ways.copyPix);

  return (
    <Page
      onRefresh={query.refetch}
      masthead={
        <Masthead>
          {bar}
          <BillHero
            invoice={invoice}
            label={t(
              isTodaysFigure
                ? 'invoices.amount.today'
                : 'invoices.amount.plain',
            )}
          />
        </Masthead>
      }
    >
      <OutdatedBanner query={query} />
      {invoice.markedPaidAt && (
        <AwaitingConfirmation invoice={invoice} paidMark={paidMark} />
      )}
      {Boolean(caveats) && (
        <Callout tone="news" icon="information-outline" text={caveats} />
      )}
      {Boolean(payeeName) && (
        <Callout
          tone="caution"
          icon="shield-check-outline"
          text={
            <>
              {`${t('paying.checkPayee')}\n`}
              <Text variant="label" color={tones.caution.color}>
                {payeeName}
              </Text>
            </>
          }
        />
      )}
      <OtherWays ways={ways} pixFailed={Boolean(pix.error)} />
      <AmountBreakdown invoice={invoice} invoices={query.data.invoices} />
      <Columns>
        {!invoice.markedPaidAt && (
          <Button
            compact
            variant="outline"
            icon="check"
            label={t('paying.mark.action')}
            onPress={paidMark.mark}
          />
        )}
        {sendCode && (
          <Button
            compact
            variant="outline"
            icon="share-variant-outline"
            label={t('paying.sendCode')}
            onPress={sendCode}
          />
        )}
      </Columns>
      <VisibleCodes
        pixCode={pix.offer?.code}
        boletoDigits={ways.boleto?.digits}
      />
      <InvoiceTickets invoice={invoice} />
    </Page>
  );
}

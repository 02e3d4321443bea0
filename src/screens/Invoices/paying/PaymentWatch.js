import { isUnpaid } from '@lampejo/domain/invoices';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { toast, useAsk } from '../../../components';
import { useContract } from '../../../store/ActiveContract';
import { lastCopyRecord } from '../../../store/bills';
import { selectForeground } from '../../../store/device';
import { monthName } from '../../../utils/dateText';
import { at, useNow } from '../../../utils/useNow';
import { invoiceTitle } from '../invoiceText';
import { findBill, useSavedBills } from '../useBills';
import { useChecking } from './useChecking';

const TRIP_TO_BANK_MS = 30 * 60_000;

/** Draws nothing. It follows the bill whose code was last copied, and tells how that ended. */
export function PaymentWatch() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ask = useAsk();
  const contract = useContract();
  const foreground = useSelector(selectForeground);
  const lastCopy = useSelector(state => lastCopyRecord.select(state, contract));
  const watchedUntil = lastCopy?.at + TRIP_TO_BANK_MS;
  const bills = useSavedBills();
  const invoice =
    useNow(at(watchedUntil)) < watchedUntil
      ? findBill(bills, lastCopy.invoiceId)
      : undefined;
  const settled = Boolean(invoice) && !isUnpaid(invoice);

  useChecking('getInvoices', invoice && !settled && lastCopy.at);

  const tell = useEffectEvent(() => {
    const { invoiceId, status, paidAt, referenceMonth } = invoice;
    const paidWithThisCopy =
      status === 'paid' &&
      (lastCopy.confirmedOpen || Date.parse(paidAt) >= lastCopy.at);
    dispatch(lastCopyRecord.update(contract, () => null));

    if (!paidWithThisCopy) {
      ask({
        icon: 'hand-back-left-outline',
        tone: 'caution',
        title: t(`paying.settled.${status}Title`),
        message: t(`paying.settled.${status}Message`, {
          month: monthName(referenceMonth),
        }),
      });
    } else if (navigation.isFocused()) {
      navigation.navigate('InvoiceDetail', { invoiceId });
    } else {
      toast({ title: t('paying.receipt.title'), hint: invoiceTitle(invoice) });
    }
  });

  useEffect(() => {
    if (settled && foreground) {
      tell();
    }
  }, [settled, foreground]);

  return null;
}

import { isUnpaid } from '@lampejo/domain/invoices';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { toast, useAsk } from '../../../components';
import { useContract } from '../../../store/ActiveContract';
import { findBill } from '../../../store/bills';
import { selectForeground } from '../../../store/device';
import {
  forgetCopy,
  lastCopyRecord,
  warningAbout,
  watchedUntil,
} from '../../../store/lastCopy';
import { useChecking } from '../../../hooks/useChecking';
import { useIsBefore } from '../../../hooks/useNow';
import { invoiceTitle } from '../invoiceText';
import { useSavedBills } from '../useBills';

/** Draws nothing. It follows the bill whose code was last copied, and tells how that ended. */
export function PaymentWatch() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ask = useAsk();
  const contract = useContract();
  const foreground = useSelector(selectForeground);
  const copy = useSelector(state => lastCopyRecord.select(state, contract));
  const bills = useSavedBills();
  const invoice = useIsBefore(watchedUntil(copy))
    ? findBill(bills, copy.invoiceId)
    : undefined;
  const settled = Boolean(invoice) && !isUnpaid(invoice);

  useChecking('getInvoices', invoice && !settled && copy.at);

  const tell = useEffectEvent(() => {
    const warning = warningAbout(invoice, copy);
    dispatch(forgetCopy(contract));
    if (warning) {
      ask({
        icon: 'hand-back-left-outline',
        tone: 'caution',
        title: warning.title,
        message: warning.body,
      });
    }
    if (navigation.isFocused()) {
      navigation.navigate('InvoiceDetail', { invoiceId: invoice.invoiceId });
    } else if (!warning) {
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

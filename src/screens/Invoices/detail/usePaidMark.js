import { isUnpaid } from '@lampejo/domain/invoices';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { refresh } from '../../../api/api';
import { toast, toastError, useSingleRun } from '../../../components';
import { useContract } from '../../../store/ActiveContract';
import { markAsPaid } from '../../../store/bills';

/** "Já paguei": a note on this phone, and a question to the provider. */
export function usePaidMark(invoice) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const contract = useContract();

  const [check, checking] = useSingleRun(async () => {
    const { data, error } = await dispatch(refresh('getInvoices', contract));
    if (error || data?.stale) {
      toastError(error ?? { code: 'provider_unavailable' });
    } else if (
      data?.invoices.some(
        other => other.invoiceId === invoice.invoiceId && isUnpaid(other),
      )
    ) {
      toast({
        tone: 'caution',
        title: t('paying.mark.notYet'),
        hint: t('paying.mark.notYetHint'),
      });
    }
  });

  return {
    check,
    checking,
    mark: () =>
      Promise.all([dispatch(markAsPaid(contract, invoice, true)), check()]),
    undo: () => dispatch(markAsPaid(contract, invoice, false)),
  };
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAsk } from '../../../components';
import { isOwed } from '../../../store/bills';
import { monthText } from '../../../utils/dateText';
import { useSavedBills } from '../useBills';

/**
 * Guards the two costly slips, paying twice and paying out of order, with a
 * question and never a block. The returned function resolves to whether to go on.
 */
export function useSecondThought(invoice) {
  const { t } = useTranslation();
  const ask = useAsk();
  const navigation = useNavigation();
  const older = useSavedBills()?.overdue.find(
    other => other.dueDate < invoice.dueDate && isOwed(other),
  );
  const warn = question =>
    ask({
      tone: 'caution',
      cancelLabel: t('paying.guard.proceed'),
      ...question,
    });

  return async () => {
    if (invoice.markedPaidAt) {
      const heeded = await warn({
        icon: 'timer-sand',
        title: t('paying.guard.markedTitle'),
        message: t('paying.guard.markedMessage'),
        confirmLabel: t('paying.guard.wait'),
      });
      return heeded === false;
    }
    if (older) {
      const heeded = await warn({
        icon: 'calendar-alert',
        title: t('paying.guard.olderTitle'),
        message: t('paying.guard.olderMessage', {
          month: monthText(older.referenceMonth),
        }),
        confirmLabel: t('paying.guard.seeOlder'),
      });
      if (heeded) {
        navigation.navigate('InvoiceDetail', { invoiceId: older.invoiceId });
      }
      return heeded === false;
    }
    return true;
  };
}

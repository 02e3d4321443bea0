import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import { fullDay } from '../../../utils/dateText';
import { useListDay } from '../useBills';

/** `kind` is the tab, or 'none' for a contract with no invoices at all. An old list speaks only for its day. */
export function EmptyTab({ kind }) {
  const { t } = useTranslation();
  const day = useListDay();
  const upToDate = kind === 'overdue' && !day;
  return (
    <EmptyState
      icon={upToDate ? 'check-decagram-outline' : 'receipt-text-outline'}
      tone={upToDate ? 'good' : 'brand'}
      title={t(`invoices.empty.${kind}.title`)}
      message={
        day
          ? t('invoices.empty.asOf', { date: fullDay(day) })
          : t(`invoices.empty.${kind}.message`)
      }
    />
  );
}

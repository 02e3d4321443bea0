import { isBlocked } from '@lampejo/domain/contracts';
import { useTranslation } from 'react-i18next';
import { useGetContractQuery } from '../../../api/contract';
import { Callout } from '../../../components';
import { useContract, useLink } from '../../../store/ActiveContract';
import { useChecking } from '../../../hooks/useChecking';

// Long enough for a boleto paid before a weekend to have cleared.
const RECENT_MS = 5 * 24 * 3_600_000;

const isRecent = instant => Date.now() - Date.parse(instant) < RECENT_MS;

/** What a payment did for a blocked line. It is back only when the contract says so. */
export function ServiceAfterPayment({ invoice, stillOverdue }) {
  const { t } = useTranslation();
  const link = useLink();
  const justPaid = !invoice.paidAt || isRecent(invoice.paidAt);
  useGetContractQuery(useContract(), { skip: !justPaid });
  useChecking('getContract', justPaid && isBlocked(link) && !stillOverdue);

  if (justPaid && isBlocked(link)) {
    return (
      <Callout
        tone="caution"
        icon="lock-clock"
        text={t(
          stillOverdue
            ? 'paying.receipt.stillOwing'
            : 'paying.receipt.stillBlocked',
        )}
      />
    );
  }
  if (
    justPaid &&
    link.state === 'active' &&
    isRecent(link.restoredAt) &&
    !link.trustUnlock?.until
  ) {
    return (
      <Callout
        tone="good"
        icon="wifi-check"
        text={t('paying.receipt.restored')}
      />
    );
  }
  return null;
}

import { isBlocked } from '@lampejo/domain/contracts';
import { billingDay } from '@lampejo/domain/dates';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components';
import { useLink } from '../../store/ActiveContract';
import { fullDay } from '../../utils/dateText';
import { TrustUnlockButton } from '../Invoices';

/** Says when service is cut, slowed or on loan, and what brings it back. */
export function ServiceStanding({ bills, incomplete }) {
  const { t } = useTranslation();
  const link = useLink();
  const { state, trustUnlock } = link;
  const owing = bills?.arrears.length > 0;

  if (isBlocked(link)) {
    const advice =
      bills && !incomplete && !owing
        ? ['askProvider']
        : ['payToRestore', 'useMobileData'];
    return (
      <RowCard
        icon={state === 'suspended' ? 'lock-outline' : 'speedometer-slow'}
        tone={state === 'suspended' ? 'bad' : 'caution'}
        title={t(
          owing ? `home.service.${state}ForDebt` : `home.service.${state}`,
        )}
        detail={advice.map(key => t(`home.service.${key}`)).join(' ')}
      >
        {trustUnlock?.available && <TrustUnlockButton compact />}
      </RowCard>
    );
  }
  if (state === 'cancelled') {
    return (
      <RowCard
        icon="cancel"
        tone="neutral"
        title={t('home.service.cancelled')}
        detail={t('home.service.cancelledDetail')}
      />
    );
  }
  if (Date.parse(trustUnlock?.until) > Date.now()) {
    return (
      <RowCard
        icon="lock-open-variant-outline"
        tone="good"
        title={t('home.unlock.until', {
          date: fullDay(billingDay(trustUnlock.until)),
        })}
        detail={owing && t('home.unlock.untilDetail')}
      />
    );
  }
  return null;
}

import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useLink } from '../../store/ActiveContract';
import { selectNetworkType, selectOffline } from '../../store/device';
import { momentText } from '../../utils/dateText';
import { Callout } from '../cards/Callout';
import { IconButton } from '../controls/IconButton';
import { SignInButton } from './SignInButton';

/** Why a query's data is not live, as a key under common.outdated, or undefined when it is. */
export function useOutdatedCause({ data, error }) {
  const offline = useSelector(selectOffline);
  const { expired } = useLink();
  const noNetwork = useSelector(selectNetworkType) === 'none';
  if (offline) {
    return noNetwork ? 'noNetwork' : 'offline';
  }
  if (expired) {
    return 'session_expired';
  }
  return error?.code ?? (data?.stale ? 'provider_unavailable' : undefined);
}

/** The "last updated" banner. It shows only over saved data that could not be refreshed. */
export function OutdatedBanner({ query }) {
  const { t } = useTranslation();
  const cause = useOutdatedCause(query);
  if (!cause || !query.data) {
    return null;
  }

  const expired = cause === 'session_expired';
  const updated = `${t('common.updated', { when: momentText(query.data.fetchedAt) })}.`;
  return (
    <Callout
      tone={expired ? 'caution' : 'neutral'}
      icon={expired ? 'lock-clock' : 'cloud-off-outline'}
      lead={t([`common.outdated.${cause}`, 'common.outdated.other'])}
      text={
        cause === 'offline'
          ? `${updated} ${t('common.outdated.tryMobileData')}`
          : updated
      }
      action={
        expired ? (
          <SignInButton compact />
        ) : (
          <IconButton
            icon="refresh"
            label={t('common.retry')}
            onPress={query.refetch}
          />
        )
      }
    />
  );
}

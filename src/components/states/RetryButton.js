import { useTranslation } from 'react-i18next';
import { useLink } from '../../store/ActiveContract';
import { Button } from '../controls/Button';
import { SignInButton } from './SignInButton';

/** The way on from a failed query: trying again, or the password when the session has expired. */
export function RetryButton({ query, ...props }) {
  const { t } = useTranslation();
  return useLink().expired ? (
    <SignInButton {...props} />
  ) : (
    <Button
      icon="refresh"
      label={t('common.retry')}
      busy={query.isFetching}
      onPress={query.refetch}
      {...props}
    />
  );
}

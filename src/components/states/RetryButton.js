import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLink } from '../../store/ActiveContract';
import { Button } from '../controls/Button';

/** The way on from a failed query: trying again, or the password when the session has expired. */
export function RetryButton({ query, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useLink().expired ? (
    <Button
      label={t('common.signIn')}
      onPress={() => navigation.navigate('SignInAgain')}
      {...props}
    />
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

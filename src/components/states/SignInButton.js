import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLink } from '../../store/ActiveContract';
import { Button } from '../controls/Button';

/** The way to the password. It shows only while the contract's session is expired. */
export function SignInButton(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useLink().expired ? (
    <Button
      label={t('common.signIn')}
      onPress={() => navigation.navigate('SignInAgain')}
      {...props}
    />
  ) : null;
}

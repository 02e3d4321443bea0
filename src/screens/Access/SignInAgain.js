import { maskDocument } from '@lampejo/domain/documents';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { signInAgain } from '../../api/access';
import { Button } from '../../components';
import { useLink } from '../../store/ActiveContract';
import { AccessPage } from './AccessPage';
import { PasswordForm } from './PasswordForm';

/** For an expired token. It can be left, since saved bills stay payable. */
export function SignInAgain({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const link = useLink();

  return (
    <AccessPage
      provider={link.provider}
      caption={`${link.customerName}\n${maskDocument(link.document)}`}
      title={t('access.signIn.againTitle')}
      lead={t('access.signIn.againLead')}
      footnote={
        <Button
          variant="link"
          label={t('access.signIn.seeSaved')}
          onPress={() => navigation.popTo('Tabs')}
        />
      }
    >
      <PasswordForm
        provider={link.provider}
        onSubmit={password => dispatch(signInAgain(link, password))}
      />
    </AccessPage>
  );
}

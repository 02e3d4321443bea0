import { maskDocument } from '@lampejo/domain/documents';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { signIn } from '../../api/access';
import { AccessPage } from './AccessPage';
import { PasswordForm } from './PasswordForm';

export function SignIn({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { identity, provider } = route.params;

  return (
    <AccessPage
      provider={provider}
      caption={maskDocument(identity.document)}
      title={t('access.signIn.title')}
      lead={t('access.signIn.lead')}
    >
      <PasswordForm
        provider={provider}
        onSubmit={password =>
          dispatch(
            signIn({ ...identity, providerId: provider.providerId, password }),
          )
        }
      />
    </AccessPage>
  );
}

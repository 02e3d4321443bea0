import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { GroupTitle, Row, RowGroup, useAsk } from '../../components';
import { useLink } from '../../store/ActiveContract';
import { selectLinks, unlinkContracts } from '../../store/links';
import { hasSameHolder, providersOf } from './holders';
import { useDeletion } from './useDeletion';

export function AccountActions() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ask = useAsk();
  const requestDeletion = useDeletion();
  const active = useLink();
  const links = useSelector(selectLinks);
  // What one sign-in opened. A parent's contract at the same provider stays.
  const here = links.filter(
    link =>
      link.providerId === active.providerId && hasSameHolder(link, active),
  );

  async function signOut(title, leaving) {
    const confirmed = await ask({
      icon: 'logout',
      title: `${title}?`,
      message: t('profile.account.signOutMessage', {
        count: leaving.length,
        providers: providersOf(leaving),
      }),
      confirmLabel: t('profile.account.confirmSignOut'),
      cancelLabel: t('common.cancel'),
    });
    if (confirmed) {
      await dispatch(unlinkContracts(leaving));
    }
  }

  const signOutRow = (icon, title, detail, leaving) => (
    <Row {...{ icon, title, detail }} onPress={() => signOut(title, leaving)} />
  );

  return (
    <>
      <GroupTitle quiet>{t('profile.account.title')}</GroupTitle>
      <RowGroup>
        <Row
          icon="shield-lock-outline"
          title={t('profile.account.privacy')}
          detail={t('profile.account.privacyDetail')}
          onPress={() => navigation.navigate('Privacy')}
        />
        {signOutRow(
          'logout',
          t('profile.account.signOut'),
          active.provider.name,
          here,
        )}
        {signOutRow(
          'exit-to-app',
          t('profile.account.signOutAll'),
          t('profile.account.contracts', { count: links.length }),
          links,
        )}
        <Row
          icon="delete-outline"
          tone="bad"
          title={t('profile.deletion.action')}
          detail={t('profile.deletion.detail')}
          onPress={requestDeletion}
        />
      </RowGroup>
    </>
  );
}

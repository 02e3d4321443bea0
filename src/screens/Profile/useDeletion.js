import { t } from 'i18next';
import { useDispatch, useSelector } from 'react-redux';
import { requestDeletion } from '../../api/account';
import { toast, useAsk } from '../../components';
import { useLink } from '../../store/ActiveContract';
import { selectLinks } from '../../store/links';
import { errorText } from '../../utils/errorText';
import { hasSameHolder, providersOf } from './holders';

function consequences(active, links) {
  const own = links.filter(link => hasSameHolder(link, active));
  const erased = own.filter(link => link === active || !link.expired);
  const spared = own.filter(
    link => !erased.some(({ accountId }) => accountId === link.accountId),
  );
  return [
    t('profile.deletion.message', {
      name: active.customerName,
      providers: providersOf(erased),
    }),
    t('profile.deletion.stays'),
    spared.length > 0 &&
      t('profile.deletion.expired', { providers: providersOf(spared) }),
    own.length < links.length && t('profile.deletion.others'),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Returns a function that explains the erasure, and requests it once confirmed. */
export function useDeletion() {
  const dispatch = useDispatch();
  const ask = useAsk();
  const active = useLink();
  const links = useSelector(selectLinks);

  return async () => {
    const confirmed = await ask({
      icon: 'delete-outline',
      tone: 'bad',
      title: t('profile.deletion.title'),
      message: consequences(active, links),
      confirmLabel: t('profile.deletion.confirm'),
      cancelLabel: t('common.cancel'),
    });
    if (!confirmed) {
      return;
    }
    const { error } = await dispatch(requestDeletion(active));
    if (error) {
      ask({
        icon: 'cloud-off-outline',
        tone: 'caution',
        title: t('profile.deletion.failed'),
        message: `${t('profile.deletion.kept')} ${errorText(error)}`,
      });
    } else {
      toast({
        title: t('profile.deletion.done'),
        hint: t('profile.deletion.doneHint'),
      });
    }
  };
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useAsk } from '../../../components';
import { destinationCleared } from '../../../store/destination';

/** Asks before leaving unsaved changes behind. They hold a password, so no draft is kept. */
export function useLeaveQuestion(unsaved) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const ask = useAsk();

  usePreventRemove(unsaved, async ({ data }) => {
    const leaving = await ask({
      icon: 'content-save-off-outline',
      title: t('router.leave.title'),
      message: t('router.leave.message'),
      confirmLabel: t('router.leave.confirm'),
      cancelLabel: t('router.leave.stay'),
    });
    if (leaving) {
      navigation.dispatch(data.action);
    } else {
      // If a notification asked to leave, it must not take over at a later back.
      dispatch(destinationCleared());
    }
  });
}

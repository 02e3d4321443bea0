import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAsk } from '../../../components';

/** Asks before leaving unsaved changes behind. They hold a password, so no draft is kept. */
export function useLeaveQuestion(unsaved) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
    }
  });
}

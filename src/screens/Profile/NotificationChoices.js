import { NOTICE_CATEGORIES } from '@lampejo/domain/notices';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  GroupTitle,
  RowCard,
  RowGroup,
  toast,
  ToggleRow,
} from '../../components';
import { useServices } from '../../services';
import { categoriesRecord, setCategory } from '../../store/pushRegistration';
import { errorText } from '../../utils/errorText';
import { useNotificationsAllowed } from '../../hooks/useNotificationsAllowed';

function PermissionBanner() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  return useNotificationsAllowed() ? null : (
    <RowCard
      icon="bell-off-outline"
      tone="caution"
      title={t('profile.notifications.denied')}
      detail={t('profile.notifications.deniedAdvice')}
    >
      <Button
        compact
        label={t('profile.notifications.openSettings')}
        onPress={notifications.openSettings}
      />
    </RowCard>
  );
}

export function NotificationChoices() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const categories = useSelector(categoriesRecord.select);

  async function choose(category, enabled) {
    const { error } = await dispatch(setCategory(category, enabled));
    if (error) {
      toast({
        tone: 'bad',
        title: t('profile.notifications.notSaved'),
        hint: errorText(error),
      });
    }
  }

  return (
    <>
      <GroupTitle quiet>{t('profile.notifications.title')}</GroupTitle>
      <PermissionBanner />
      <RowGroup>
        {NOTICE_CATEGORIES.map(category => (
          <ToggleRow
            key={category}
            label={t(`notices.categories.${category}`)}
            value={categories[category]}
            onChange={enabled => choose(category, enabled)}
          />
        ))}
      </RowGroup>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { CountDot, IconButton } from '../../components';
import { selectUnseenCount } from '../../store/notices';

export function NoticeBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSelector(selectUnseenCount);
  const label = t('notices.title');
  return (
    <IconButton
      variant="glass"
      icon="bell-outline"
      label={count ? t('common.withNews', { label, count }) : label}
      onPress={() => navigation.navigate('NoticeList')}
    >
      <CountDot count={count} />
    </IconButton>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';

export function BackButton({ closes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="paper"
      icon={closes ? 'close' : 'chevron-left'}
      label={t(closes ? 'common.close' : 'common.back')}
      // A second tap during the transition would go back twice.
      onPress={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Tappable, Text } from '../../components';
import { palette, space } from '../../constants';

export function PrivacyNote() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tappable
      onPress={() => navigation.navigate('Privacy')}
      style={styles.note}
    >
      <Icon name="shield-lock-outline" color={palette.bronze} />
      <Text variant="small" color={palette.quiet} style={styles.text}>
        {`${t('access.identify.privacy')} `}
        <Text variant="label">{t('access.identify.privacyLink')}</Text>
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    padding: 14,
  },
  text: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile, RowCard } from '../../../components';
import { palette, radius, tones } from '../../../constants';
import { useLink } from '../../../store/ActiveContract';
import { useLine } from './useLine';

/** Home's glance at the line. */
export function ConnectionCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { planName } = useLink();
  const { state, live, icon, tone, detail } = useLine();
  return (
    <RowCard
      leading={
        <View>
          <IconTile icon={icon} tone={tone} />
          {live && (
            <View
              style={[styles.dot, { backgroundColor: tones[tone].color }]}
            />
          )}
        </View>
      }
      title={t(`connection.states.${state}.headline`)}
      detail={
        state === 'online'
          ? [detail, planName].filter(Boolean).join(' · ')
          : detail
      }
      onPress={() => navigation.navigate('Connection')}
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.paper,
  },
});

import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../../constants';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'brand', size = 42, round }) {
  const { color, tint } = tones[tone];
  const borderRadius = round ? radius.pill : Math.max(radius.icon, size * 0.3);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: tint },
      ]}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

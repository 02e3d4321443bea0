import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../../constants';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon, onDark }) {
  const look = tones[tone];
  const color = onDark ? look.onDark : look.color;
  const ground = onDark
    ? { borderColor: color }
    : { borderColor: look.tint, backgroundColor: look.tint };
  return (
    <View style={[styles.badge, ground]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="tag" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import { palette, radius, size, space } from '../../constants';
import { Text } from '../basics/Text';
import { Tappable } from './Tappable';

/** A switch whose whole row is the target, for a RowGroup. */
export function ToggleRow({ label, value, onChange }) {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Text variant="medium" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: size.touch + space.tight,
    paddingVertical: space.snug,
  },
  label: { flex: 1 },
  track: {
    width: 46,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: palette.fieldBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.navy },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: palette.paper,
  },
  thumbOn: { backgroundColor: palette.spark },
});

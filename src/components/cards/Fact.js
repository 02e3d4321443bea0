import { StyleSheet, View } from 'react-native';
import { palette, size, space } from '../../constants';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Tappable } from '../controls/Tappable';

/** A label and its value, for a RowGroup. With `onPress`, `icon` hints at what a tap does. */
export function Fact({ label, value, valueColor, icon, onPress, ...props }) {
  const Frame = onPress ? Tappable : View;
  return (
    <Frame
      style={styles.fact}
      {...(onPress ? { onPress } : { accessible: true })}
      {...props}
    >
      <Text variant="note" color={palette.quiet} style={styles.shrinking}>
        {label}
      </Text>
      <View style={[styles.value, styles.shrinking]}>
        <Text
          variant="label"
          color={valueColor}
          tabular
          style={styles.shrinking}
        >
          {value}
        </Text>
        {icon && <Icon name={icon} size={16} color={palette.bronze} />}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.gap,
    minHeight: size.touch,
    paddingVertical: space.snug,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: space.snug },
  shrinking: { flexShrink: 1, maxWidth: '100%' },
});

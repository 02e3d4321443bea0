import { StyleSheet, View } from 'react-native';
import { palette, size, space } from '../../constants';
import { Text } from '../basics/Text';
import { Tappable } from './Tappable';

const TALLEST = 68;
const SHORTEST = 4;

/** `bars` are `{key, value, label, description}`. The description is what a screen reader says. */
export function BarChart({ bars, selectedKey, onSelect }) {
  const highest = Math.max(1, ...bars.map(bar => bar.value));
  return (
    <View role="radiogroup" style={styles.chart}>
      {bars.map(({ key, value, label, description }) => {
        const selected = key === selectedKey;
        const height = Math.max(SHORTEST, (TALLEST * value) / highest);
        return (
          <Tappable
            key={key}
            role="radio"
            aria-checked={selected}
            aria-label={description}
            onPress={() => onSelect(key)}
            style={styles.column}
          >
            <View
              style={[styles.bar, selected && styles.selected, { height }]}
            />
            <Text
              variant={selected ? 'tag' : 'caption'}
              color={selected ? palette.navy : palette.quiet}
              allowFontScaling={false}
            >
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.tight,
  },
  bar: {
    width: '70%',
    maxWidth: size.touch,
    borderRadius: 6,
    backgroundColor: palette.spark,
  },
  selected: { backgroundColor: palette.navy },
});

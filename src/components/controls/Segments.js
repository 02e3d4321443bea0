import { StyleSheet, View } from 'react-native';
import { palette, radius, size, space } from '../../constants';
import { Text } from '../basics/Text';
import { Tappable } from './Tappable';

/** Tabs on a dark ground. `options` are `{value, label}`. */
export function Segments({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text
              variant="label"
              color={selected ? palette.navy : palette.quietOnDark}
              centered
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.header + 1,
    backgroundColor: palette.glass,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: size.touch,
    paddingHorizontal: space.snug,
    borderRadius: radius.hero,
  },
  selected: { backgroundColor: palette.spark },
});

import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../constants';

const NARROWEST = 132;

/** Children of equal width, side by side while they fit. */
export function Columns({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(child => (
        <View
          key={child.key}
          style={[styles.cell, { flexBasis: NARROWEST * fontScale }]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    gap: space.snug + space.hair,
  },
  cell: { flexGrow: 1, flexShrink: 1 },
});

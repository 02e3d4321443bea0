import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../constants';

const NARROWEST_BUTTON = 132;

/** Buttons of equal width, side by side while they fit. */
export function ButtonRow({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(child => (
        <View
          key={child.key}
          style={[styles.cell, { flexBasis: NARROWEST_BUTTON * fontScale }]}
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

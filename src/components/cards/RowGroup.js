import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../constants';
import { Card } from './Card';

/** A card of rows with a hairline between them. */
export function RowGroup({ children }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: space.hair },
  divided: { borderTopWidth: 1, borderTopColor: palette.hairline },
});

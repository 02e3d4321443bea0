import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants';
import { Card } from './Card';
import { Row } from './Row';

/** A card of one Row, with any buttons under it as `children`. */
export function RowCard({ children, cardStyle, ...row }) {
  return (
    <Card style={[styles.card, cardStyle]}>
      <Row {...row} />
      {Children.toArray(children).length > 0 && (
        <View style={styles.actions}>{children}</View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.hair },
  actions: { gap: space.snug, paddingBottom: space.gap },
});

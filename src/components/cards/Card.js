import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '../../constants';

export function Card({ style, ...props }) {
  return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.gap,
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.paper,
  },
});

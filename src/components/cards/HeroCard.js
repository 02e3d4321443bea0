import { StyleSheet, View } from 'react-native';
import { gradients, palette, radius, space } from '../../constants';
import { Gradient } from '../basics/Gradient';
import { Orb } from '../basics/Orb';

/** The card inside a masthead. */
export function HeroCard({ children }) {
  return (
    <View style={styles.card}>
      <Gradient colors={gradients.hero} slanted />
      <Orb size={110} top={-38} right={-32} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.gap,
    padding: space.gutter,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: palette.gilt,
    backgroundColor: palette.navy,
    overflow: 'hidden',
  },
});

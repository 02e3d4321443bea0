import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gradients, palette, radius, space } from '../../constants';
import { Gradient } from '../basics/Gradient';
import { Orb } from '../basics/Orb';

/** The dark header with rounded lower corners. */
export function Masthead({ children, glowing, style }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.masthead, { paddingTop: top + space.gutter }, style]}>
      <Gradient colors={gradients.header} />
      {glowing && <Orb size={190} top={top - 90} right={-70} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: {
    gap: space.gap,
    padding: space.gutter,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: palette.navy,
    overflow: 'hidden',
  },
});

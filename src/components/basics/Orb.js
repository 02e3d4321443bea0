import { StyleSheet, View } from 'react-native';
import { palette, radius } from '../../constants';

/** A soft circle in a corner, placed by `top`, `right`, `bottom` or `left`. */
export function Orb({ size, color = palette.glow, ...edges }) {
  return (
    <View
      style={[
        styles.orb,
        { width: size, height: size, backgroundColor: color },
        edges,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  orb: {
    position: 'absolute',
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});

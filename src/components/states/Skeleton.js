import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { palette, radius, space } from '../../constants';
import { Card } from '../cards/Card';

/** Pulses its Bones, and tells screen readers that something is loading. */
export function Skeleton({ children, style }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulsing = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 700 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, style, pulsing]}
    >
      {children}
    </Animated.View>
  );
}

export function Bone({ width = '100%', height = 14, onDark }) {
  return (
    <View
      style={[styles.bone, onDark && styles.boneOnDark, { width, height }]}
    />
  );
}

/** The shape of `count` cards that each hold a Row. */
export function RowsSkeleton({ count = 3 }) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Bone width={42} height={42} />
          <View style={styles.lines}>
            <Bone width="55%" />
            <Bone width="80%" height={10} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: space.gap },
  bone: { borderRadius: radius.icon, backgroundColor: palette.sand },
  boneOnDark: { backgroundColor: palette.frost },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: space.snug },
});

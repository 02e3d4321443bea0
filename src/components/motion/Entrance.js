import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

const RISE = 14;

/** Fades and rises into place, or with `spring`, pops. Its children take taps from the start. */
export function Entrance({ spring, style, ...props }) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const arriving = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [
      spring
        ? { scale: 0.9 + progress.get() / 10 }
        : { translateY: RISE * (1 - progress.get()) },
    ],
  }));

  useEffect(() => {
    progress.set(
      spring
        ? withSpring(1, { duration: 300, dampingRatio: 0.65 })
        : withTiming(1, { duration: 260 }),
    );
  }, [progress, spring]);

  return <Animated.View style={[style, arriving]} {...props} />;
}

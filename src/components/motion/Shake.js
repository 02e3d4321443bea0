import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const SWINGS = [-6, 6, -4, 4, 0];

/** Shakes its children each time `on` takes a new truthy value. */
export function Shake({ on, style, children }) {
  const offset = useSharedValue(0);
  const shaking = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  useEffect(() => {
    if (on) {
      offset.set(
        withSequence(
          ...SWINGS.map(swing => withTiming(swing, { duration: 50 })),
        ),
      );
    }
  }, [on, offset]);

  return <Animated.View style={[style, shaking]}>{children}</Animated.View>;
}

import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_ZOOM = 5;
const TAP_ZOOM = 2.5;

/** An image to pinch, drag and double-tap. */
export function ZoomableImage({ uri, label, onError, style }) {
  const { width, height } = useWindowDimensions();
  const zoom = useSharedValue(1);
  // How far towards each edge the image is dragged, from -1 to 1, so zooming out centres it again.
  const drag = useSharedValue({ x: 0, y: 0 });

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM)),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => zoom.set(withTiming(zoom.get() > 1 ? 1 : TAP_ZOOM))),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const slack = (zoom.get() - 1) / 2;
      if (slack > 0) {
        const { x, y } = drag.get();
        drag.set({
          x: clamp(x + changeX / (width * slack), -1, 1),
          y: clamp(y + changeY / (height * slack), -1, 1),
        });
      }
    }),
  );

  const moved = useAnimatedStyle(() => {
    const slack = (zoom.get() - 1) / 2;
    const { x, y } = drag.get();
    return {
      transform: [
        { translateX: x * width * slack },
        { translateY: y * height * slack },
        { scale: zoom.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={[style, styles.window]}>
        <Animated.View style={[styles.fill, moved]}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            onError={onError}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  fill: { flex: 1 },
});

import { Platform, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The base of every control: a role, and a visible answer to the finger. */
export function Tappable({ role = 'button', style, ...props }) {
  const still = useReducedMotion();
  return (
    <Pressable
      // VoiceOver has no trait for a tab, and would read one as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !still && styles.shrunk,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: 0.98 }] },
});

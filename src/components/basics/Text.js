import { Text as NativeText, StyleSheet } from 'react-native';
import { palette, typography } from '../../constants';

// Large type is already easy to read, and at 200% a figure would not fit a line.
const maxScale = ({ fontSize }) => (fontSize >= 22 ? 1.3 : 2);

export function Text({
  variant = 'body',
  color = palette.navy,
  centered,
  tabular,
  style,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale(typography[variant])}
      style={[
        styles[variant],
        { color },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

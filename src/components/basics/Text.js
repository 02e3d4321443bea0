import { Text as NativeText, StyleSheet } from 'react-native';
import { palette, typography } from '../../constants';

// Body text doubles. Larger type grows less, so that a figure still fits its line.
const maxScale = ({ fontSize }) => Math.min(2, Math.max(1.3, 32 / fontSize));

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

import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette, radius, size } from '../../constants';
import { Icon } from '../basics/Icon';
import { Tappable } from './Tappable';
import { useSingleRun } from './useSingleRun';

const LOOKS = {
  plain: { color: palette.navy },
  paper: {
    color: palette.navy,
    ground: { backgroundColor: palette.paper },
  },
  navy: {
    color: palette.spark,
    ground: { backgroundColor: palette.navy },
  },
  glass: {
    color: palette.spark,
    ground: {
      backgroundColor: palette.glass,
      borderColor: palette.gilt,
      borderWidth: 1,
    },
  },
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  disabled,
  onPress,
  style,
  children,
}) {
  const [press, running] = useSingleRun(onPress);
  const { color, ground } = LOOKS[variant];
  return (
    <Tappable
      aria-label={label}
      aria-busy={running}
      disabled={disabled}
      onPress={press}
      style={[styles.button, ground, disabled && styles.disabled, style]}
    >
      {running ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} color={color} size={24} />
      )}
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});

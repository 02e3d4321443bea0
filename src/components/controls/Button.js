import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  gradients,
  palette,
  radius,
  size,
  space,
  tones,
} from '../../constants';
import { Gradient } from '../basics/Gradient';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Tappable } from './Tappable';
import { useSingleRun } from './useSingleRun';

const LOOKS = {
  gold: {
    color: palette.navy,
    ground: { backgroundColor: palette.spark },
    gradient: gradients.spark,
  },
  navy: {
    color: palette.paper,
    ground: { backgroundColor: palette.navy },
  },
  danger: {
    color: palette.paper,
    ground: { backgroundColor: tones.bad.color },
  },
  outline: {
    color: palette.navy,
    ground: {
      backgroundColor: palette.paper,
      borderColor: palette.outline,
      borderWidth: 1,
    },
  },
  glass: {
    color: palette.paper,
    ground: {
      backgroundColor: palette.glass,
      borderColor: palette.gilt,
      borderWidth: 1,
    },
  },
  link: { color: palette.bronze },
};
const DISABLED = {
  color: tones.neutral.color,
  ground: { backgroundColor: palette.resting },
};
const DISABLED_LINK = { color: palette.quiet };

/** If `onPress` returns a promise, the button is busy until it settles, unless `busy` says otherwise. */
export function Button({
  label,
  icon,
  variant = 'navy',
  compact,
  pill,
  busy,
  disabled,
  onPress,
  style,
  ...props
}) {
  const [press, running] = useSingleRun(onPress);
  const waiting = busy ?? running;
  const isLink = variant === 'link';
  const small = compact || isLink;
  const disabledLook = isLink ? DISABLED_LINK : DISABLED;
  const { color, ground, gradient } = disabled ? disabledLook : LOOKS[variant];

  return (
    <Tappable
      aria-label={label}
      aria-busy={waiting}
      disabled={disabled}
      onPress={waiting ? undefined : press}
      style={[
        styles.button,
        small && styles.small,
        isLink && styles.link,
        pill && styles.pill,
        ground,
        style,
      ]}
      {...props}
    >
      {gradient && <Gradient colors={gradient} slanted />}
      {waiting && <ActivityIndicator aria-hidden color={color} />}
      {!waiting && icon && (
        <Icon name={icon} color={color} size={small ? 18 : 22} />
      )}
      <Text
        variant={small ? 'label' : 'subheading'}
        color={color}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.snug,
    minHeight: size.button,
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  small: { minHeight: size.touch, borderRadius: 14 },
  link: { paddingHorizontal: space.tight, minWidth: size.touch },
  pill: { borderRadius: size.button / 2 },
  label: { flexShrink: 1 },
});

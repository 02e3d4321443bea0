import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  palette,
  radius,
  size,
  space,
  tones,
  typography,
} from '../../constants';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Shake } from '../motion/Shake';
import { FieldError } from './FieldError';

/** A labelled text input with its error beside it. Other props go to the TextInput. */
export function Field({
  label,
  hideLabel,
  icon,
  trailing,
  error,
  hint,
  pill,
  onBlur,
  style,
  inputStyle,
  ...input
}) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <Shake
        on={error}
        style={[
          styles.box,
          pill && styles.pill,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} style={styles.icon} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.quiet}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, inputStyle]}
          {...input}
        />
        {trailing}
      </Shake>
      {error ? (
        <FieldError message={error} />
      ) : (
        hint && (
          <Text variant="small" color={palette.quiet}>
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.button,
    paddingHorizontal: space.tight,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.paper,
  },
  pill: { borderRadius: size.button / 2 },
  focused: {
    borderColor: palette.navy,
    boxShadow: `0 0 0 3px ${palette.gilt}`,
  },
  invalid: { borderColor: tones.bad.color },
  icon: { marginLeft: space.gap },
  input: {
    ...typography.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 10,
    paddingVertical: space.gap,
    color: palette.navy,
    // The box draws the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

import { StyleSheet, View } from 'react-native';
import { radius, size, space, tones } from '../../constants';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

/**
 * A tinted strip with a bold `lead`, a `text`, and perhaps an `action` at its
 * end. Screen readers hear its changes, unless it is `quiet`.
 */
export function Callout({ tone = 'neutral', icon, lead, text, action, quiet }) {
  const { ink, tint } = tones[tone];
  return (
    <View style={[styles.callout, { backgroundColor: tint }]}>
      <Icon name={icon} color={ink} />
      <Text
        variant="note"
        color={ink}
        aria-live={quiet ? 'off' : 'polite'}
        style={styles.text}
      >
        {lead && (
          <Text variant="label" color={ink}>
            {lead}{' '}
          </Text>
        )}
        {text}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: size.touch,
    paddingHorizontal: 14,
    borderRadius: radius.card,
  },
  text: { flex: 1, paddingVertical: space.gap },
});

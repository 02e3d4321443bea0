import { StyleSheet, View } from 'react-native';
import { radius, size, space, tones } from '../../constants';
import { useAnnouncement } from '../actions/useAnnouncement';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

/**
 * A tinted strip with a bold `lead`, a `text`, and perhaps an `action` at its
 * end. One that answers a tap is `spoken` by screen readers.
 */
export function Callout({
  tone = 'neutral',
  icon,
  lead,
  text,
  action,
  spoken,
}) {
  const { color, tint } = tones[tone];
  useAnnouncement(spoken && [lead, text].filter(Boolean).join(' '));

  return (
    <View style={[styles.callout, { backgroundColor: tint }]}>
      <Icon name={icon} color={color} />
      <Text
        variant="note"
        color={color}

        style={styles.text}
      >
        {lead && (
          <Text variant="label" color={color}>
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

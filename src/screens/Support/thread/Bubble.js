import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components';
import { palette, radius, space, tones } from '../../../constants';
import { useLink } from '../../../store/ActiveContract';
import { clockTime } from '../../../utils/dateText';
import { SentFile } from './SentFile';

const DELIVERY = {
  pending: { icon: 'clock-outline', color: palette.quietOnDark },
  delivered: { icon: 'check', color: palette.quietOnDark },
  refused: { icon: 'alert-circle-outline', color: tones.bad.onDark },
};

export const Bubble = memo(
  ({ message: { author, body, attachments, sentAt, delivery } }) => {
    const { t } = useTranslation();
    const { provider } = useLink();
    const own = author === 'subscriber';
    const { icon, color = palette.quiet } = DELIVERY[delivery] ?? {};

    return (
      <View
        style={[
          styles.bubble,
          own ? styles.own : styles.agent,
          attachments.length > 0 && styles.wide,
        ]}
      >
        {!own && (
          <Text variant="label" color={palette.bronze}>
            {t('support.thread.agent', { name: provider.name })}
          </Text>
        )}
        {attachments.map(attachment => (
          <SentFile key={attachment.attachmentId} attachment={attachment} />
        ))}
        {body !== '' && (
          <Text selectable color={own ? palette.paper : palette.navy}>
            {body}
          </Text>
        )}
        <View style={styles.stamp}>
          <Text variant="caption" color={color} style={styles.time}>
            {clockTime(sentAt)}
            {delivery && ` · ${t(`support.thread.delivery.${delivery}`)}`}
          </Text>
          {icon && <Icon name={icon} size={14} color={color} />}
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  bubble: {
    gap: 6,
    maxWidth: '88%',
    paddingHorizontal: 14,
    paddingVertical: space.gap,
    borderRadius: radius.card + 2,
  },
  wide: { width: '88%' },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 6,
    backgroundColor: palette.navy,
  },
  agent: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 6,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.paper,
  },
  stamp: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.tight,
  },
  time: { flexShrink: 1 },
});

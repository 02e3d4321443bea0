import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { palette, radius, space, tones } from '../../constants';
import { useServices } from '../../services';
import { useIsBefore } from '../../hooks/useNow';
import { useAnnouncement } from '../actions/useAnnouncement';
import { IconTile } from '../basics/IconTile';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { Columns } from '../cards/Columns';
import { Entrance } from '../motion/Entrance';

// Two longer labels would wrap side by side, so they go one above the other.
const SHORT_LABEL = 13;
// The second half of a double tap must not answer the question that the first half asked.
const DOUBLE_TAP_MS = 400;

/** Without `cancelLabel` it only informs. `content` goes under the message. */
export function Dialog({
  icon,
  tone = 'brand',
  title,
  message,
  content,
  confirmLabel,
  cancelLabel,
  onAnswer,
}) {
  const { t } = useTranslation();
  const { backButton } = useServices();
  const dismiss = () => onAnswer(null);
  const onBack = useEffectEvent(dismiss);

  useEffect(() => {
    Keyboard.dismiss();
    return backButton.intercept(() => onBack());
  }, [backButton]);
  useAnnouncement(`${title}. ${message}`);

  const [armedAt] = useState(Date.now() + DOUBLE_TAP_MS);
  const armed = !useIsBefore(armedAt);

  const destructive = tone === 'bad' && Boolean(cancelLabel);
  const confirm = (
    <Button
      variant={destructive ? 'danger' : 'gold'}
      label={confirmLabel ?? t('common.understood')}
      onPress={() => onAnswer(true)}
    />
  );
  const cancel = cancelLabel && (
    <Button
      variant="outline"
      label={cancelLabel}
      onPress={() => onAnswer(false)}
    />
  );
  const stacked = [confirmLabel, cancelLabel].some(
    label => label?.length > SHORT_LABEL,
  );

  return (
    <View
      aria-modal
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={dismiss}
      style={StyleSheet.absoluteFill}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.stage}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={dismiss}
        />
        <Entrance spring style={styles.dialog}>
          <View
            style={[
              styles.stripe,
              tone !== 'brand' && { backgroundColor: tones[tone].color },
            ]}
          />
          <IconTile icon={icon} tone={tone} size={68} round />
          <Text role="heading" variant="heading" centered>
            {title}
          </Text>
          <Text variant="medium" color={palette.quiet} centered>
            {message}
          </Text>
          {content}
          <View style={styles.buttons}>
            {stacked ? (
              <>
                {confirm}
                {cancel}
              </>
            ) : (
              <Columns>
                {cancel}
                {confirm}
              </Columns>
            )}
          </View>
        </Entrance>
      </ScrollView>
      {!armed && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim },
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.wide,
    paddingVertical: space.wide * 2.5,
  },
  dialog: {
    alignItems: 'center',
    gap: space.gap,
    width: '100%',
    maxWidth: 360,
    padding: 18,
    paddingTop: 26,
    borderRadius: radius.hero,
    backgroundColor: palette.paper,
    overflow: 'hidden',
  },
  stripe: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height: 5,
    backgroundColor: palette.spark,
  },
  buttons: { alignSelf: 'stretch', gap: space.snug, marginTop: space.tight },
});

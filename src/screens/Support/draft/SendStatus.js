import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Callout, SignInButton, Text } from '../../../components';
import { palette, radius, space } from '../../../constants';
import { errorText } from '../../../utils/errorText';
import { fileFaultText } from './DraftFiles';

/** How a send is going, why it failed, or why there can be none. */
export function SendStatus({ draft: { sending, progress, failure, barred } }) {
  const { t } = useTranslation();

  if (sending) {
    // Never 100 before the server has answered: Android counts each byte twice.
    const percent = Math.min(99, Math.round((progress ?? 0) * 100));
    const label =
      progress === undefined
        ? t('support.sending.text')
        : t('support.sending.progress', { percent });
    return (
      <View
        accessible
        role="progressbar"
        aria-label={label}
        style={styles.progress}
      >
        <Text variant="small" color={palette.quiet}>
          {label}
        </Text>
        {progress !== undefined && (
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${percent}%` }]} />
          </View>
        )}
      </View>
    );
  }
  if (failure) {
    const cause = failure.reason ? fileFaultText(failure) : errorText(failure);
    return (
      <Callout
        tone="bad"
        icon="alert-circle-outline"
        lead={t('support.sending.failed')}
        text={cause}
        action={<SignInButton compact />}
        spoken
      />
    );
  }
  return barred ? (
    <Callout
      icon="cloud-off-outline"
      text={barred}
      action={<SignInButton compact />}
    />
  ) : null;
}

const styles = StyleSheet.create({
  progress: { gap: space.tight },
  track: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: palette.resting,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: palette.navy },
});

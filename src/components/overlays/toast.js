import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { palette, radius, size, space, tones } from '../../constants';
import { errorText } from '../../utils/errorText';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

const ICONS = {
  good: 'check-circle',
  bad: 'alert-circle',
  caution: 'information',
};
const SHORTEST_MS = 4000;
const MS_PER_CHARACTER = 80;

/** Shows a short message, and has screen readers say it. */
export function toast({ title, hint, tone = 'good' }) {
  const spoken = [title, hint].filter(Boolean).join('. ');
  const visibilityTime = Math.max(
    SHORTEST_MS,
    spoken.length * MS_PER_CHARACTER,
  );
  // Android's keyboard would cover it.
  Keyboard.dismiss();
  Toast.show({
    type: 'card',
    text1: title,
    text2: hint,
    props: { tone },
    visibilityTime,
  });
  AccessibilityInfo.announceForAccessibility(spoken);
}

export const toastError = error =>
  toast({ tone: 'bad', title: errorText(error) });

const config = {
  card: ({ isVisible, text1, text2, props: { tone } }) =>
    isVisible && (
      <View role="alert" style={styles.card}>
        <Icon name={ICONS[tone]} size={26} color={tones[tone].onDark} />
        <View style={styles.text}>
          <Text variant="strong" color={palette.paper}>
            {text1}
          </Text>
          {Boolean(text2) && (
            <Text variant="small" color={palette.quietOnDark}>
              {text2}
            </Text>
          )}
        </View>
      </View>
    ),
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      type="card"
      config={config}
      position="bottom"
      swipeable={false}
      bottomOffset={bottom + size.tabBar + space.wide}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: space.gap,
    marginHorizontal: space.gutter,
    paddingHorizontal: 14,
    paddingVertical: space.gap,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.gilt,
    backgroundColor: palette.navy,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
});

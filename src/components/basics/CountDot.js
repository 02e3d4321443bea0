import { StyleSheet, View } from 'react-native';
import { palette, radius, space, tones } from '../../constants';
import { Text } from './Text';

/** A count on a control's corner. The control's own label must say it too. */
export function CountDot({ count }) {
  return count > 0 ? (
    <View aria-hidden style={styles.dot}>
      <Text variant="tag" color={palette.paper} allowFontScaling={false}>
        {count > 9 ? '9+' : count}
      </Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -4,
    right: -2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.tight,
    borderRadius: radius.pill,
    backgroundColor: tones.bad.color,
  },
});

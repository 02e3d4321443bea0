import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { palette, size, space } from '../../constants';
import { Icon } from '../basics/Icon';
import { IconTile } from '../basics/IconTile';
import { Text } from '../basics/Text';
import { Tappable } from '../controls/Tappable';
import { useSingleRun } from '../controls/useSingleRun';

// With less room than this for the text, what trails it drops to a line of its own.
const NARROWEST_TEXT = 112;

/**
 * A tinted icon (or `leading`), a title over its `detail` lines, and `trailing`.
 * With `onPress` it is a button, and ends in a chevron unless `trailing` is given.
 * `brief` cuts long text short.
 */
export function Row({
  icon,
  tone,
  leading,
  title,
  titleColor,
  detail,
  trailing,
  brief,
  onPress,
  ...props
}) {
  const { fontScale } = useWindowDimensions();
  const [press, running] = useSingleRun(onPress);
  const Frame = onPress ? Tappable : View;

  return (
    <Frame
      style={styles.row}
      {...(onPress && { onPress: press, 'aria-busy': running })}
      {...props}
    >
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: NARROWEST_TEXT * fontScale }]}>
          <Text variant="strong" color={titleColor} numberOfLines={brief && 2}>
            {title}
          </Text>
          {[detail]
            .flat()
            .filter(Boolean)
            .map((line, index) => (
              <Text
                key={index}
                variant="small"
                color={palette.quiet}
                numberOfLines={brief && 1}
              >
                {line}
              </Text>
            ))}
        </View>
        {trailing}
      </View>
      {running && <ActivityIndicator aria-hidden color={palette.bronze} />}
      {!running && onPress && trailing === undefined && (
        <Icon name="chevron-right" color={palette.quiet} />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: size.touch,
    paddingVertical: space.gap,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.snug,
    rowGap: space.tight,
  },
  // With flexShrink too, Yoga would ignore the basis and never wrap.
  text: { flexGrow: 1, maxWidth: '100%' },
});

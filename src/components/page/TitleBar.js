import { StyleSheet, View } from 'react-native';
import { palette, size, space } from '../../constants';
import { Text } from '../basics/Text';
import { BackButton } from './BackButton';

/** The top line of a pushed screen's masthead. `subtitle` may be several lines. */
export function TitleBar({ title, subtitle, closes, action }) {
  return (
    <View style={styles.bar}>
      <BackButton closes={closes} />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="barTitle"
          color={palette.paper}
          centered
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {[subtitle]
          .flat()
          .filter(Boolean)
          .map(line => (
            <Text
              key={line}
              variant="small"
              color={palette.quietOnDark}
              centered
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {line}
            </Text>
          ))}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.snug },
  titles: { flex: 1 },
  action: { minWidth: size.touch },
});

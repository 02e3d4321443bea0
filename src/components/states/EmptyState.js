import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../constants';
import { IconTile } from '../basics/IconTile';
import { Text } from '../basics/Text';

/** Stands where content would be, and says what to do next. `children` are its buttons. */
export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="note" color={palette.quiet} centered>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.wide,
    paddingVertical: space.wide * 1.5,
  },
  actions: { gap: space.snug, minWidth: 200, marginTop: space.tight },
});

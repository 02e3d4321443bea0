import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../constants';
import { Text } from '../basics/Text';

/** Names the cards below it. `quiet` is for the groups of a list. */
export function GroupTitle({ children, quiet, action }) {
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant={quiet ? 'eyebrow' : 'subheading'}
        color={quiet ? palette.quiet : palette.navy}
        style={styles.title}
      >
        {children}
      </Text>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginTop: space.tight },
  title: { flex: 1 },
  // Keeps the touch target without making the line taller.
  action: { marginVertical: -space.gap },
});

import { StyleSheet, View } from 'react-native';
import { tones } from '../../constants';
import { useAnnouncement } from '../actions/useAnnouncement';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

export function FieldError({ message }) {
  useAnnouncement(message);

  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle-outline" size={18} color={tones.bad.color} />
      <Text variant="note" color={tones.bad.color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});

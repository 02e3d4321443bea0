import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import { palette } from '../../constants';
import { EmptyState } from './EmptyState';

/** A whole screen for when the app itself cannot go on. It needs no navigator. */
export function Breakdown(props) {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar barStyle="dark-content" />
      <EmptyState icon="alert-outline" tone="caution" {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: palette.page },
  content: { flexGrow: 1, justifyContent: 'center' },
});

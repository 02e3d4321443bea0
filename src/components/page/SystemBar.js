import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Keeps the clock and battery readable over the screen in front. */
export function SystemBar({ onDark }) {
  return useIsFocused() ? (
    <StatusBar barStyle={onDark ? 'light-content' : 'dark-content'} />
  ) : null;
}

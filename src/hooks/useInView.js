import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectForeground } from '../store/device';

/** Whether the subscriber can see this screen right now. */
export function useInView() {
  const focused = useIsFocused();
  return useSelector(selectForeground) && focused;
}

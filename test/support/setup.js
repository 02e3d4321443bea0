import { configure } from '@testing-library/react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from 'react-native-reanimated';

setUpTests();
// The bottom sheet passes dependency arrays, which Reanimated warns about.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
configure({ asyncUtilTimeout: 20_000 });

import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { startThrowawayStack } from '../../dev/stack.js';

/** Lets tests start the real server, which runs outside Jest's sandbox and its fake timers. */
export default class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.startThrowawayStack = startThrowawayStack;
  }
}

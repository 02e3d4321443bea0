import { BackHandler } from 'react-native';

export const backButton = {
  /** Has Android's back button call `onPress` in place of going back, until the result is called. */
  intercept(onPress) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  },
};

import { AppState } from 'react-native';

// iOS is 'inactive' under a system dialog or Control Centre, while still on screen.
const isOnScreen = state => state === 'active' || state === 'inactive';

export const lifecycle = {
  isForeground: () => isOnScreen(AppState.currentState),

  onChange(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(isOnScreen(state)),
    );
    return () => subscription.remove();
  },
};

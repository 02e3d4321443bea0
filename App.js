import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashBoundary, DialogHost, ToastHost } from './src/components';
import { Root } from './src/navigation/Root';
import { ServicesContext } from './src/services';

export default function App({ runtime, metrics = initialWindowMetrics }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={metrics}>
        <Provider store={runtime.store}>
          <ServicesContext value={runtime.services}>
            <CrashBoundary>
              <DialogHost>
                <Root />
              </DialogHost>
              <ToastHost />
            </CrashBoundary>
          </ServicesContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createRuntime } from './src/runtime';
import { nativeServices } from './src/services/native';

const runtime = createRuntime(nativeServices);

nativeServices.backgroundRefresh.start(runtime.refreshInBackground);
AppRegistry.registerComponent(name, () => () => <App runtime={runtime} />);

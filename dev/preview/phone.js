// The browser's entry point: the real app, with browser versions of the phone's services.
import { createRoot } from 'react-dom/client';
import App from '../../App';
import { createRuntime } from '../../src/runtime';
import { selectActiveLink } from '../../src/store/links';
import { browserServices } from './services';
import { SystemUi } from './SystemUi';

const runtime = createRuntime(browserServices);

// The control panel acts on whichever contract the app is showing.
runtime.watch(selectActiveLink, link => {
  window.activeLink = link;
  window.parent.postMessage('activeLink');
});

createRoot(document.getElementById('app')).render(<App runtime={runtime} />);
createRoot(document.getElementById('system')).render(
  <SystemUi onBackgroundRefresh={runtime.refreshInBackground} />,
);

import { registerServiceWorker } from './serviceWorker';

// Only a build has a worker, and browsers allow one only over HTTPS or on localhost.
if (!__DEV__ && 'serviceWorker' in navigator) {
  registerServiceWorker().catch((error: unknown) => console.warn('The app won’t open offline.', error));
}

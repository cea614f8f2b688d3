// The worker keeps the app for opening offline. Only a build has one, and browsers allow it only over
// HTTPS or on localhost.
if (!__DEV__ && 'serviceWorker' in navigator) {
  navigator.serviceWorker
    .register('/sw.js')
    .catch((error: unknown) => console.warn('The app won’t open offline.', error));
}

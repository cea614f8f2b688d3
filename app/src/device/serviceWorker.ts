const OPEN_TAB_LOCK = 'open-tab';

/**
 * The worker holds one build, so that the app opens offline. A newer one waits until a tab starts with
 * no other open: taking over sooner would delete screens that an open tab has yet to load.
 */
export async function registerServiceWorker(): Promise<void> {
  const { locks, serviceWorker } = navigator;
  const isOnlyTab = await locks.request(OPEN_TAB_LOCK, { ifAvailable: true }, (lock) => lock !== null);
  void locks.request(OPEN_TAB_LOCK, { mode: 'shared' }, () => new Promise(() => {}));

  const waiting = (await serviceWorker.getRegistration())?.waiting;
  if (waiting && isOnlyTab) {
    serviceWorker.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  await serviceWorker.register('/sw.js');
}

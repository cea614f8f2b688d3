// A new build takes over at once, but a tab that is already open still loads
// screens of its own build, which the server no longer has.

declare const self: ServiceWorkerGlobalScope;

const BUILDS_KEPT = 5;

async function dropOldestBuilds(): Promise<void> {
  const oldestFirst = (await caches.keys()).filter((name) => name.startsWith('build-'));
  await Promise.all(oldestFirst.slice(0, -BUILDS_KEPT).map((name) => caches.delete(name)));
}

async function fromAnyBuild(request: Request): Promise<Response> {
  return (await caches.match(request)) ?? fetch(request);
}

self.addEventListener('activate', (event) => event.waitUntil(dropOldestBuilds()));

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin === location.origin && /^\/(_expo|assets)\//.test(pathname))
    event.respondWith(fromAnyBuild(event.request));
});

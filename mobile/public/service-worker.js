// Lets the web app start without a connection. The build puts `self.build` before this line.
const { version, files } = self.build;
const PAGE_WAIT_MS = 3000;

self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(version).then((cache) => cache.addAll(files)));
});

self.addEventListener('activate', (event) => {
  const dropOlder = async () => {
    for (const name of await caches.keys()) if (name !== version) await caches.delete(name);
    await self.clients.claim();
  };
  event.waitUntil(dropOlder());
});

const stored = (path) => caches.match(path, { cacheName: version, ignoreVary: true });

// The network comes first, so that a new release shows at once, but a weak signal is not awaited.
async function page(request) {
  const fresh = fetch(request).catch(() => undefined);
  const giveUp = new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS));
  const response = await Promise.race([fresh, giveUp]);
  return response?.ok ? response : ((await stored('/index.html')) ?? fresh);
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.method !== 'GET' || pathname.startsWith('/api/')) return;
  event.respondWith(
    request.mode === 'navigate'
      ? page(request)
      : stored(pathname).then((file) => file ?? fetch(request)),
  );
});

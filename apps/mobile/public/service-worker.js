// Lets the web app reload offline. The build defines self.BUILD; in development nothing is cached.
const build = self.BUILD;
const APP_PAGE = '/';

async function storeBuild() {
  const cache = await caches.open(build.version);
  await cache.addAll([APP_PAGE, ...build.files]);
  await self.skipWaiting();
}

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((version) => version !== build.version);
  await Promise.all(older.map((version) => caches.delete(version)));
  await self.clients.claim();
}

/** The network comes first, so a new release shows at once. */
async function openPage(request) {
  const response = await fetch(request).catch(() => Response.error());
  const isServerDown = response.type === 'error' || response.status >= 502;
  return (isServerDown && (await caches.match(APP_PAGE, { ignoreVary: true }))) || response;
}

async function openFile(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

if (build) {
  self.addEventListener('install', (event) => event.waitUntil(storeBuild()));
  self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds()));
  self.addEventListener('fetch', (event) => {
    const { request } = event;
    if (request.mode === 'navigate') event.respondWith(openPage(request));
    else if (build.files.includes(new URL(request.url).pathname))
      event.respondWith(openFile(request));
  });
}

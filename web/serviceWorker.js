/* global BUILD */
// Keeps one build's files, so that the app starts with no network. It never
// sees account data: the API lies outside its paths. A new build changes BUILD
// (see plugins/offlineCopy.mjs) and takes over at the following start.
const CACHE_PREFIX = 'virtual-buzzer-';
const CACHE = CACHE_PREFIX + BUILD.id;
const PAGE = self.registration.scope;

const isThisBuild = async (response) => {
  const html = await response.clone().text();
  return response.ok && BUILD.files.every((file) => html.includes(file));
};

// Also run at each start, as the page's headers follow the server's settings.
const keepPage = async () => {
  const response = await fetch(PAGE, {cache: 'no-cache'});
  if (!(await isThisBuild(response))) {
    throw new Error('The server has another build');
  }
  await (await caches.open(CACHE)).put(PAGE, response);
};

const keepBuild = async () => {
  await (await caches.open(CACHE)).addAll(BUILD.files);
  await keepPage();
  await self.skipWaiting();
};

const dropOlderBuilds = async () => {
  const older = (await caches.keys()).filter(
    (name) => name.startsWith(CACHE_PREFIX) && name !== CACHE,
  );
  await Promise.all(older.map((name) => caches.delete(name)));
};

const keptOrFetched = async (url, request) =>
  (await caches.match(url, {cacheName: CACHE, ignoreVary: true})) ??
  fetch(request);

const showApp = async () => {
  const [open] = await self.clients.matchAll({type: 'window'});
  await (open ? open.focus() : self.clients.openWindow(PAGE));
};

self.addEventListener('install', (event) => event.waitUntil(keepBuild()));

self.addEventListener('activate', (event) =>
  event.waitUntil(dropOlderBuilds()),
);

self.addEventListener('fetch', (event) => {
  const {request} = event;
  if (request.mode === 'navigate') {
    event.respondWith(keptOrFetched(PAGE, request));
    event.waitUntil(keepPage().catch(() => {}));
  } else if (BUILD.files.includes(new URL(request.url).pathname)) {
    event.respondWith(keptOrFetched(request.url, request));
  }
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(showApp());
});

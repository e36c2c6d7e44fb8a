// Keeps a copy of the browser build, so that it starts with no network. The server is asked first,
// so a new build shows at the next start. webBuild.js puts BUILD and FILES above this text.
/* global BUILD, FILES */
const PREFIX = 'build-';
const CACHE = PREFIX + BUILD;
const kept = new Set(['./', ...FILES].map((file) => new URL(file, self.location).href));

async function keepBuild() {
  const cache = await caches.open(CACHE);
  await cache.addAll([...kept].map((url) => new Request(url, { cache: 'no-cache' })));
  await self.skipWaiting();
}

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  await Promise.all(older.map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function answer(request, url) {
  const fresh = await fetch(request).catch(() => Response.error());
  if (fresh.ok) return fresh;
  return (await caches.match(url, { cacheName: CACHE })) ?? fresh;
}

self.addEventListener('install', (event) => event.waitUntil(keepBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds()));
self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (kept.has(origin + pathname)) event.respondWith(answer(event.request, origin + pathname));
});

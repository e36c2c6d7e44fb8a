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
  const copy = await caches.match(url, { cacheName: CACHE });
  return copy ? partOf(copy, request.headers.get('range')) : fresh;
}

/** A player asks for a video in ranges. Given the whole file instead, it cannot seek. */
async function partOf(copy, range) {
  const [, first, last] = /^bytes=(\d+)-(\d*)$/.exec(range ?? '') ?? [];
  if (!first) return copy;
  const whole = await copy.blob();
  const part = whole.slice(Number(first), last ? Number(last) + 1 : whole.size, whole.type);
  const headers = { 'Content-Range': `bytes ${first}-${Number(first) + part.size - 1}/${whole.size}` };
  return new Response(part, { status: 206, headers });
}

self.addEventListener('install', (event) => event.waitUntil(keepBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds()));
self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (kept.has(origin + pathname)) event.respondWith(answer(event.request, origin + pathname));
});

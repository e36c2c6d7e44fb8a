// What Metro's dev server adds to the app's code, in place of the files that webBuild.js writes to dist.
const { readFileSync } = require('node:fs');

const { MAP_FILES } = require('./webBuild');

// Caches nothing, and replaces the service worker of any build that was served on the same port.
const EMPTY_SERVICE_WORKER = 'self.skipWaiting();';

function scriptAt(pathname) {
  if (pathname === '/sw.js') return EMPTY_SERVICE_WORKER;
  const file = MAP_FILES.find(({ served }) => pathname === `/${served}`);
  return file && readFileSync(file.source);
}

const withBrowserFiles = (metro) => (request, response, next) => {
  const script = scriptAt(request.url.split('?')[0]);
  if (!script) return metro(request, response, next);
  response.writeHead(200, { 'Content-Type': 'text/javascript', 'Cache-Control': 'no-store' }).end(script);
};

module.exports = { withBrowserFiles };

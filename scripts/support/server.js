const { once } = require('node:events');
const http = require('node:http');

/** Serves a folder to this machine only. Port 0 takes any free one. */
async function serve(folder, port) {
  const sirv = require('sirv');
  const server = http.createServer(sirv(folder, { dev: true, etag: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { server, url: `http://127.0.0.1:${server.address().port}/` };
}

module.exports = { serve };

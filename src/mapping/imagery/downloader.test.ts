import fc from 'fast-check';

import { MemoryFiles } from '@test/support/memoryFiles';
import { startTileServer, TILE } from '@test/support/tileServer';

import { tileDownloader } from './downloader';
import { tileCount, tilesOf } from './tiles';

// The world at zooms 0 to 2 has 1 + 4 + 16 tiles.
const WORLD = { bbox: [-180, -85, 180, 85], minZoom: 0, maxZoom: 2 };
let server, files, downloader;

const connect = () => downloader.connect({ address: server.address, token: 'pk.test.token' });
const pictures = () => [...files.contents].filter(([path]) => path.endsWith('.jpg'));
async function launch() {
  downloader = tileDownloader(files, 20);
  await downloader.load();
  connect();
}
async function until(holds) {
  while (!holds(downloader.regions()[0])) await new Promise((resolve) => setTimeout(resolve, 5));
  return downloader.regions()[0];
}
const stopped = () => until(({ status }) => status !== 'downloading');

beforeEach(async () => {
  server = await startTileServer();
  files = new MemoryFiles();
  await launch();
});
afterEach(() => {
  downloader.connect(null);
  server.stop();
});

test('any area lists as many different tiles as it estimates', () => {
  const lon = fc.double({ min: -180, max: 180, noNaN: true });
  fc.assert(
    fc.property(lon, lon, fc.integer({ min: -90, max: 70 }), (west, east, south) => {
      const area = { bbox: [west, south, east, south + 20], minZoom: 0, maxZoom: 5 };
      expect(new Set([...tilesOf(area)].map((tile) => JSON.stringify(tile))).size).toBe(tileCount(area));
    }),
  );
});

test('across the antimeridian the estimate is the number downloaded', async () => {
  const area = { bbox: [179, -17, -179, -16], minZoom: 0, maxZoom: 2 };
  await downloader.add('r', 'Fiji', area);
  expect(await stopped()).toMatchObject({ status: 'complete', stored: 5, bytes: 5 * TILE.length });
  expect(tileCount(area)).toBe(5);
  expect(server.served.sort()).toEqual(['0/0/0', '1/0/1', '1/1/1', '2/0/2', '2/3/2']);
});

test('no tile is fetched twice after a lost connection and a restart, and a 404 is counted', async () => {
  let lacking = 0;
  const lack = (tile) => (tile === '1/0/0' && ++lacking ? { status: 404 } : {});
  server.answer = (tile) => (server.served.length >= 8 ? { status: 0 } : lack(tile));
  await downloader.add('r', 'World', WORLD);
  await until(({ waiting }) => waiting);
  downloader.connect(null);
  files = files.copy();
  server.answer = lack;
  await launch();
  expect(await stopped()).toMatchObject({ status: 'complete', stored: 20, missing: 1 });
  expect([server.served.length, new Set(server.served).size, lacking]).toEqual([20, 20, 1]);
});

test('a reconnection in mid-download fetches no tile twice', async () => {
  server.delayMs = 20;
  await downloader.add('r', 'World', WORLD);
  await until(({ stored }) => stored > 0);
  downloader.connect(null);
  connect();
  expect((await stopped()).stored).toBe(21);
  expect(server.served).toHaveLength(21);
});

test.each([401, 403, 429])('%i pauses with an error until it is resumed', async (status) => {
  server.answer = () => ({ status });
  await downloader.add('r', 'World', WORLD);
  expect(await stopped()).toMatchObject({
    status: 'paused',
    problem: expect.stringContaining(`(${status})`),
  });
  expect(pictures()).toEqual([]);
  server.answer = () => ({});
  await downloader.resume('r');
  expect(await stopped()).toMatchObject({ status: 'complete', stored: 21, problem: null });
});

test.each([{ body: '<html>Sign in</html>' }, { body: TILE.subarray(0, 30) }, { status: 503 }])(
  'an error body is never stored, and is tried again (%#)',
  async (answer) => {
    server.answer = () => answer;
    await downloader.add('r', 'World', WORLD);
    await until(({ waiting }) => waiting);
    expect(pictures()).toEqual([]);
    server.answer = () => ({});
    expect((await stopped()).stored).toBe(21);
  },
);

test('a region stops at 2 GB', async () => {
  const sizeOf = files.sizeOf.bind(files);
  files.sizeOf = async (path) => (path.endsWith('/0/0/0.jpg') ? 2e9 - 2 * TILE.length : sizeOf(path));
  await downloader.add('r', 'World', WORLD);
  expect((await stopped()).problem).toContain('2 GB');
  expect(pictures()).toHaveLength(2);
});

test('low space stops it before anything is fetched', async () => {
  files.freeBytes = async () => 50e6;
  await downloader.add('r', 'World', WORLD);
  expect((await stopped()).problem).toContain('nearly full');
  expect(server.served).toEqual([]);
});

test('a pause outlasts a restart, and deleting leaves no file', async () => {
  server.delayMs = 20;
  await downloader.add('r', 'World', WORLD);
  await downloader.pause('r');
  const restarted = tileDownloader(files.copy());
  await restarted.load();
  expect(restarted.regions()[0].status).toBe('paused');
  await downloader.remove('r');
  expect([...files.contents.keys()]).toEqual([]);
});

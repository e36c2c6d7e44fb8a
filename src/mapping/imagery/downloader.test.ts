import fc from 'fast-check';

import { writeFile } from '@/storage/files/fileStore';
import { MemoryFiles } from '@test/support/memoryFiles';
import { startTileServer, TILE } from '@test/support/tileServer';

import { tileDownloader } from './downloader';
import { gapsNote } from './region';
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
async function restart() {
  downloader.connect(null);
  files = files.copy();
  await launch();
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
  jest.restoreAllMocks();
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

test('no stored tile is fetched again after a lost connection and a restart, and a 404 is counted', async () => {
  let lacking = 0;
  const lack = (tile) => (tile === '1/0/0' && ++lacking ? { status: 404 } : {});
  server.answer = (tile) => (server.served.length >= 8 ? { status: 0 } : lack(tile));
  await downloader.add('r', 'World', WORLD);
  await until(({ waiting, stored }) => waiting && stored === 8);
  await restart();
  server.answer = lack;
  expect(await stopped()).toMatchObject({ status: 'complete', stored: 20, missing: 1 });
  const [before, after] = [server.served.slice(0, 8), server.served.slice(8)];
  expect([after.filter((tile) => before.includes(tile)), lacking]).toEqual([[], 1]);
});

test('a reconnection gives up the requests that hang, and fetches no stored tile again', async () => {
  server.answer = () => ({ hangs: server.served.length >= 8 });
  await downloader.add('r', 'World', WORLD);
  await until(({ stored }) => stored === 8 && server.asked.length === 12);
  downloader.connect(null);
  server.answer = () => ({});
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

test('a network’s sign-in page is never stored, and is waited out', async () => {
  server.answer = () => ({ body: '<html>Sign in</html>' });
  await downloader.add('r', 'World', WORLD);
  await until(({ waiting }) => waiting);
  expect(pictures()).toEqual([]);
  server.answer = () => ({});
  expect((await stopped()).stored).toBe(21);
});

test.each([
  ['1 tile failed with a server error (500).', 20, /^1\/0\/0/, { status: 500 }],
  ['21 tiles failed with a server error (503).', 0, /./, { status: 503 }],
  ['4 tiles failed with a damaged picture.', 17, /^1/, { body: TILE.subarray(0, 30) }],
  ['1 tile failed with a damaged picture.', 20, /^0/, { body: '' }],
  ['Mapbox has no imagery for 20 tiles (404).', 1, /^[12]/, { status: 404 }],
])(
  'the rest download, the fault is named, and Retry fills the gaps: %s',
  async (note, stored, faulty, answer) => {
    server.answer = (tile) => (faulty.test(tile) ? answer : {});
    await downloader.add('r', 'World', WORLD);
    expect([(await stopped()).stored, pictures().length]).toEqual([stored, stored]);
    await restart();
    expect(gapsNote(downloader.regions()[0])).toBe(note);

    server.answer = () => ({});
    await downloader.retry('r');
    const region = await stopped();
    expect([region.stored, gapsNote(region), server.served.length]).toEqual([21, null, 21]);
  },
);

test('a tile that fails once needs no Retry', async () => {
  server.answer = (tile) => (tile === '1/0/0' && !server.asked.includes(tile) ? { status: 500 } : {});
  await downloader.add('r', 'World', WORLD);
  expect(await stopped()).toMatchObject({ status: 'complete', stored: 21, problem: null });
});

test('a tile whose connection always drops holds up no other', async () => {
  server.answer = (tile) => (tile === '1/0/0' ? { status: 0 } : {});
  await downloader.add('r', 'World', WORLD);
  expect((await until(({ waiting }) => waiting)).stored).toBe(20);
  server.answer = () => ({});
  expect((await stopped()).stored).toBe(21);
});

describe('after a power cut', () => {
  const DAMAGE = {
    '1/0/0': Buffer.alloc(0),
    '2/0/0': TILE.subarray(0, 30),
    '2/1/1': Buffer.alloc(TILE.length),
  };
  const store = (tile, bytes) => files.contents.set(`imagery/r/${tile}.jpg`, bytes);

  test('the next launch fetches the empty, short and zeroed tiles again', async () => {
    await downloader.add('r', 'World', WORLD);
    await stopped();
    for (const [tile, bytes] of Object.entries(DAMAGE)) store(tile, bytes);
    await restart();
    await until(() => server.served.length > 21);
    expect(await stopped()).toMatchObject({ status: 'complete', stored: 21, bytes: 21 * TILE.length });
    expect(server.served.slice(21).sort()).toEqual(Object.keys(DAMAGE));
  });

  test('a region of format 1 owns up to them while offline, and is mended once online', async () => {
    const counts = { status: 'complete', problem: null, stored: 21, missing: 0, bytes: 21 * TILE.length };
    const value = { id: 'r', name: 'World', ...WORLD, createdAt: '2026-03-02T01:00:24.000Z', ...counts };
    await writeFile(files, 'imagery/r/region.b.json', JSON.stringify({ format: 1, serial: 1, value }));
    for (const { zoom, x, y } of tilesOf(WORLD))
      store(`${zoom}/${x}/${y}`, DAMAGE[`${zoom}/${x}/${y}`] ?? TILE);
    downloader = tileDownloader(files);
    await downloader.load();
    expect(await until(({ checked }) => checked)).toMatchObject({ status: 'downloading', stored: 18 });
    expect(pictures()).toHaveLength(18);
    connect();
    expect(await stopped()).toMatchObject(counts);
  });

  test('tiles that have been looked over are not read at every launch', async () => {
    await downloader.add('r', 'World', WORLD);
    await stopped();
    await restart();
    await until(({ checked }) => checked);
    const sizeOf = jest.spyOn(MemoryFiles.prototype, 'sizeOf');
    await restart();
    await new Promise((resolve) => setTimeout(resolve));
    expect(sizeOf.mock.calls.filter(([path]) => path.endsWith('.jpg'))).toEqual([]);
  });
});

test('an empty tile file is fetched again when a download goes on', async () => {
  await writeFile(files, 'imagery/r/1/0/0.jpg', '');
  await downloader.add('r', 'World', WORLD);
  expect((await stopped()).bytes).toBe(21 * TILE.length);
  expect(server.served).toContain('1/0/0');
});

describe.each(['the server hangs', 'a body never ends, even when aborted, as on Android'])(
  'when %s',
  (fault) => {
    beforeEach(async () => {
      if (fault === 'the server hangs') server.answer = () => ({ hangs: true });
      else jest.spyOn(Response.prototype, 'arrayBuffer').mockReturnValue(new Promise(() => {}));
      await downloader.add('r', 'World', WORLD);
      await until(() => (Response.prototype.arrayBuffer.mock?.calls ?? server.asked).length === 4);
      server.answer = () => ({});
      jest.restoreAllMocks();
    });

    test('pause and resume goes on', async () => {
      await Promise.all([downloader.pause('r'), downloader.resume('r')]);
      expect(await stopped()).toMatchObject({ status: 'complete', stored: 21 });
    });

    test('a deleted region is gone after a restart', async () => {
      await downloader.remove('r');
      await restart();
      expect([downloader.regions(), files.contents.size]).toEqual([[], 0]);
    });
  },
);

test('the next launch finishes a deletion that was cut short, and keeps tiles whose note is unreadable', async () => {
  await downloader.add('r', 'World', WORLD);
  await stopped();
  await writeFile(files, 'imagery/other/region.a.json', '');
  await writeFile(files, 'imagery/other/0/0/0.jpg', TILE);
  files.budget = 2;
  await expect(downloader.remove('r')).rejects.toThrow('killed');
  await restart();
  expect([downloader.regions(), await files.list('imagery'), pictures().length]).toEqual([[], ['other'], 1]);
});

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

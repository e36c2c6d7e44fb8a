import { jobInSmallHeap, TIME_CAP_MS } from './smallHeap';

const MB = 2 ** 20;
const runJob = jobInSmallHeap('kmlJob.ts');
const taken = (shapes, vertices = shapes, pictures = 0) => ({ shapes, vertices, pictures });
const refused = (text) => ({ refused: expect.stringContaining(text) });

test.each([
  // The most shapes, in the fullest project that takes them.
  ['projectRecords', 400_000, taken(150_000)],
  ['projectRecords', 400_001, refused('to 400,001 records')],
  ['shapes', 150_001, refused('over 150,000 shapes')],
  ['tableRows', 20_000, taken(20_000)],
  ['kmlBytes', 50 * MB, taken(1)],
  ['kmlBytes', 50 * MB + 1, refused('over 50 MB')],
  ['kmzBytes', 200 * MB, taken(0, 0, 50)],
  ['kmzBytes', 200 * MB + 1, refused('over 200 MB')],
  ['depth', 100, taken(1)],
  ['depth', 101, refused('deeper than 100')],
  ['vertices', 2e6, taken(100_000, 2e6)],
  ['vertices', 2e6 + 1, refused('over 2,000,000 vertices')],
  ['shapeVertices', 500_000, taken(1, 500_000)],
  ['shapeVertices', 500_001, refused('over 500,000 vertices')],
  ['elementLetters', 8e6, taken(1)],
  ['elementLetters', 8e6 + 1, refused('over 8 MB')],
  ['overlayPixels', 120e6, taken(0, 0, 10)],
  ['overlayPixels', 120.04e6, refused('over 120 megapixels')],
  ['overlays', 1001, refused('over 1,000 ground overlays')],
  // These would take days if time grew with the square of their size.
  ['spaces', 7.9e6, taken(1, 2)],
  ['styleUrlLetters', 7.9e6, taken(1)],
])(
  'in a 512 MB heap, a KML with %s at %d gives %j',
  async (limit, size, expected) => expect(await runJob(limit, size)).toMatchObject(expected),
  TIME_CAP_MS,
);

test('1,000 overlays of one 10 MB picture take under 512 MB in all', async () => {
  const { pictures, peakMb } = await runJob('overlays', 1000);
  expect(pictures).toBe(1000);
  expect(peakMb).toBeLessThan(512);
});

import { jobInSmallHeap, TIME_CAP_MS } from './smallHeap';

const MB = 2 ** 20;
const runJob = jobInSmallHeap('tableJob.ts');
const refused = (text) => ({ refusal: expect.stringContaining(text), points: 0 });

test.each([
  // The most rows, in the fullest project that takes them.
  ['projectRecords', 400_000, { points: 150_000 }],
  ['projectRecords', 400_001, refused('to 400,001 records')],
  ['rows', 150_001, refused('over 150,000 rows')],
  ['bytes', 50 * MB, { points: 26_000 }],
  ['bytes', 50 * MB + 1, refused('over 50 MB')],
  ['planes', 150_000, { points: 150_000, structures: 150_000 }],
  ['refusedRows', 150_000, { refusedRows: 150_000 }],
  ['emptyLines', 25e6, { points: 1 }],
])(
  'in a 512 MB heap, a table with %s at %d gives %j',
  async (limit, size, expected) => expect(await runJob(limit, size)).toMatchObject(expected),
  TIME_CAP_MS,
);

import { jobInSmallHeap, TIME_CAP_MS } from './smallHeap';

const runJob = jobInSmallHeap('archiveJob.ts');
const taken = (records, hidden = 0) => ({ records, identical: records, hidden, faults: [] });
const refused = (text) => ({ refused: expect.stringContaining(text) });

test.each([
  ['records', 400_000, taken(399_999)],
  ['records', 400_001, refused('over 400,000 records')],
  ['recordBytes', 200e6, taken(400)],
  ['recordBytes', 200e6 + 1, refused('over 200 MB of records')],
  ['format1RecordBytes', 200e6 + 1, refused('over 200 MB of records')],
  ['format1Tracks', 220, taken(220)],
  ['entryBytes', 50e6, taken(1)],
  ['entryBytes', 50e6 + 1, refused('a record of over 50 MB')],
  ['entryValues', 2e6, taken(1)],
  ['entryValues', 2e6 + 1, refused('a record of over 2,000,000 values')],
  ['viewBytes', 2e6, taken(0, 1)],
  ['viewBytes', 2e6 + 1, taken(0, 0)],
  ['junkViewBytes', 2e6, taken(0, 0)],
  ['junkViewBytes', 90e6, taken(0, 0)],
  ['manifestBytes', 5e6, taken(0)],
  ['manifestBytes', 5e6 + 1, refused('archive.json cannot be read')],
])(
  'in a 512 MB heap, an archive with %s at %d gives %j',
  async (limit, size, expected) => expect(await runJob(limit, size)).toEqual(expected),
  TIME_CAP_MS,
);

import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { buildSync } from 'esbuild';

/** Many times what the largest case takes: it is there to catch a freeze. */
const TIME_CAP_MS = 240_000;

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'geolog-limits-'));
const job = path.join(scratch, 'job.js');
beforeAll(
  () =>
    void buildSync({
      entryPoints: [path.join(__dirname, 'archiveJob.ts')],
      bundle: true,
      platform: 'node',
      outfile: job,
    }),
);
afterAll(() => fs.rmSync(scratch, { recursive: true }));

const taken = (records, hidden = 0) => ({ records, identical: records, hidden, faults: [] });
const refused = (text) => ({ refused: expect.stringContaining(text) });

test.each([
  ['records', 400_000, taken(399_999)],
  ['records', 400_001, refused('over 400,000 records')],
  ['recordBytes', 200e6, taken(400)],
  ['recordBytes', 200e6 + 1, refused('over 200 MB of records')],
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
  async (limit, size, expected) => {
    const folder = fs.mkdtempSync(path.join(scratch, 'data-'));
    const args = ['--max-old-space-size=512', job, folder, limit, String(size)];
    const { stdout } = await promisify(execFile)(process.execPath, args, { timeout: TIME_CAP_MS });
    fs.rmSync(folder, { recursive: true });
    expect(JSON.parse(stdout)).toEqual(expected);
  },
  TIME_CAP_MS,
);

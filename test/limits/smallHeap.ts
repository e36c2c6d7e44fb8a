import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { buildSync } from 'esbuild';

/** Many times what the largest case takes: it is there to catch a freeze. */
export const TIME_CAP_MS = 240_000;

/** Runs a job of this folder in a 512 MB heap, as `node JOB EMPTY_FOLDER ARGS...`, and gives the JSON that it prints. */
export function jobInSmallHeap(jobFile) {
  const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'geolog-limits-'));
  const outfile = path.join(scratch, 'job.js');
  const entryPoints = [path.join(__dirname, jobFile)];
  beforeAll(() => void buildSync({ entryPoints, bundle: true, platform: 'node', outfile }));
  afterAll(() => fs.rmSync(scratch, { recursive: true }));

  return async (...args) => {
    const folder = fs.mkdtempSync(path.join(scratch, 'data-'));
    const command = ['--max-old-space-size=512', outfile, folder, ...args.map(String)];
    const { stdout } = await promisify(execFile)(process.execPath, command, { timeout: TIME_CAP_MS });
    fs.rmSync(folder, { recursive: true });
    return JSON.parse(stdout);
  };
}

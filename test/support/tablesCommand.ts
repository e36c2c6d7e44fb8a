import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { buildSync } from 'esbuild';
import Papa from 'papaparse';

const rowsOf = (text: string) =>
  Papa.parse<Record<string, any>>(text, {
    header: true,
    skipEmptyLines: true,
    dynamicTyping: true,
    delimiter: ',',
  }).data;

/** The tables command, built once for a test file, and run in a folder of fixtures. */
export function tablesCommand(fixtures: string) {
  const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'geolog-tables-'));
  const [bundle, cwd] = [path.join(scratch, 'tables.js'), path.join(__dirname, '../fixtures', fixtures)];
  const entryPoints = [path.join(__dirname, '../../scripts/tables.ts')];
  beforeAll(() => void buildSync({ entryPoints, bundle: true, platform: 'node', outfile: bundle }));
  afterAll(() => fs.rmSync(scratch, { recursive: true }));
  return {
    out: path.join(scratch, 'out'),
    written: (table: string) => rowsOf(fs.readFileSync(path.join(scratch, 'out', `${table}.csv`), 'utf8')),
    fixture: (name: string) => fs.readFileSync(path.join(cwd, name), 'utf8'),
    fileOf(name: string, content: string) {
      fs.writeFileSync(path.join(scratch, name), content);
      return path.join(scratch, name);
    },
    run(...args: string[]) {
      const { status, stdout, stderr } = spawnSync(process.execPath, [bundle, ...args], {
        cwd,
        encoding: 'utf8',
      });
      return { status, stdout, stderr, rows: rowsOf(stdout) };
    },
  };
}

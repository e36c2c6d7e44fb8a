// Checks tables on a desktop, with the app's own importer and exporter. See docs/tables.md.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Crs } from '@/coordinates/system';
import { exportTable } from '@/exchange/tables/exportTable';
import { applyImport, type FilePlan, planImport } from '@/exchange/tables/importing/importPlan';
import { countsText, notesOf } from '@/exchange/tables/importing/planText';
import type { TableFile } from '@/exchange/tables/reading/sheet';
import { EXPORT_TABLES } from '@/exchange/tables/register';
import { BLANK_PROJECT } from '@/records/kinds/project';
import { failureText } from '@/storage/files/failure';

import { desktopLibrary } from './support/desktop';

const USAGE = 'Usage: npm run -s tables -- [--crs wgs84|utm|gk] FILE...';
const SYSTEMS: Crs[] = ['WGS84', 'UTM', 'GK'];

function fileAt(name: string): TableFile {
  const stats = fs.statSync(name, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`${name}: there is no such file.`);
  return { name, size: stats.size, read: async () => fs.readFileSync(name) };
}

function report(plan: FilePlan): string[] {
  const { fileName, table, refusal, refused, different, positiveDips } = plan;
  if (!table) return [`${fileName}: refused: ${refusal}`];
  const dips = positiveDips ? ['All dips are positive, and are taken as downward.'] : [];
  return [
    `${fileName}: ${table.title}: ${countsText(plan)}`,
    ...refused.map(({ line, message }) => `  Line ${line} refused: ${message}`),
    ...different.map(({ line, message }) => `  Line ${line} differs: ${message}`),
    ...[...dips, ...notesOf(plan)].map((note) => `  ${note}`),
  ];
}

/** Resolves to whether every file and row was read. */
async function check(files: TableFile[], crs: Crs, scratch: string): Promise<boolean> {
  const project = await desktopLibrary(scratch).create({ ...BLANK_PROJECT, name: 'Scratch', crs });
  const plans: FilePlan[] = [];
  for (const file of files) {
    const plan = await planImport([file], project);
    await applyImport(plan, project);
    plans.push(...plan.files);
    console.error(plan.files.flatMap(report).join('\n'));
  }
  const table = EXPORT_TABLES.find(({ title }) => title === plans.at(-1)?.table?.title);
  if (table) process.stdout.write((await exportTable(table, project)).text);
  await project.settled();
  return plans.every((plan) => plan.table && plan.refused.length === 0);
}

async function main(): Promise<boolean> {
  const { values, positionals } = parseArgs({
    options: { crs: { type: 'string', default: 'utm' }, help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) {
    console.log(USAGE);
    return true;
  }
  const crs = SYSTEMS.find((system) => system === values.crs.toUpperCase());
  if (!crs || positionals.length === 0) throw new Error(USAGE);
  const files = positionals.map(fileAt);
  const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'tables-'));
  process.on('exit', () => fs.rmSync(scratch, { recursive: true, force: true }));
  return check(files, crs, scratch);
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', () => process.exit());
main().then(
  (allRead) => (process.exitCode = allRead ? 0 : 1),
  (error) => {
    console.error(failureText(error));
    process.exitCode = 1;
  },
);

import Papa from 'papaparse';

import { exportTable } from '@/exchange/tables/exportTable';
import { openQuestions } from '@/exchange/tables/importing/filePlan';
import { applyImport, planImport } from '@/exchange/tables/importing/importPlan';
import { EXPORT_TABLES } from '@/exchange/tables/register';

import { memoryProject } from './projects';

export function tableFile(content: string | Uint8Array, name = 'table.csv') {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, size: bytes.length, read: async () => bytes };
}

/** Imports the tables in one step, and returns the last one's plan. */
export async function importTables(project, ...contents: (string | Uint8Array)[]) {
  const plan = await planImport(
    contents.map((content) => tableFile(content)),
    project,
  );
  await applyImport(plan, project);
  return plan.files.at(-1)!;
}

export async function exportedText(project, name: string, options = {}) {
  return (
    await exportTable(
      EXPORT_TABLES.find((table) => table.name === name)!,
      project,
      options,
    )
  ).text;
}

export async function exportedRows(project, name: string, options = {}) {
  const text = await exportedText(project, name, options);
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true, delimiter: ',' })
    .data;
}

export function exportedTables(project, names = EXPORT_TABLES.map(({ name }) => name)) {
  return Promise.all(names.map((name) => exportedText(project, name)));
}

/** Imports one table as the user has corrected its reading. */
export async function importCorrected(project, content: string, corrections = {}, name?: string) {
  const plan = await planImport([tableFile(content, name)], project, { corrections: [corrections] });
  await applyImport(plan, project);
  return plan.files[0];
}

/** In a project in UTM 51 south that has the hole DD1, with no direction. */
export async function importBesideHole(content: string, corrections = {}, name?: string) {
  const project = await memoryProject({ zone: 51, hemisphere: 'S' });
  await importTables(project, 'hole_id,lat,lon\nDD1,-30.75,121.47');
  return { project, plan: await importCorrected(project, content, corrections, name) };
}

export const openIds = (plan) => openQuestions(plan).map(({ id }) => id);

/** The table's name, and then each column's meaning, or - where it is not used. */
export const readingOf = (plan) =>
  [plan.table?.exported.name, ...plan.columns.map(({ meaning }) => meaning?.name ?? '-')].join(' ');

import Papa from 'papaparse';

import { exportTable } from '@/exchange/tables/exportTable';
import { applyImport, planImport } from '@/exchange/tables/importing/importPlan';
import { EXPORT_TABLES } from '@/exchange/tables/register';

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

/** The four tables that can be imported again. */
export function exportedTables(project) {
  return Promise.all(['points', 'holes', 'runs', 'structures'].map((name) => exportedText(project, name)));
}

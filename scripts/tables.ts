// Checks tables on a desktop, with the app's own importer and exporter. See docs/tables.md.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { exportTable } from '@/exchange/tables/exportTable';
import { type FilePlan, openQuestions } from '@/exchange/tables/importing/filePlan';
import { applyImport, planImport } from '@/exchange/tables/importing/importPlan';
import { countsText, notesOf, unitText } from '@/exchange/tables/importing/planText';
import type { Question } from '@/exchange/tables/reading/reading';
import { EXPORT_TABLES } from '@/exchange/tables/register';
import type { TableFile } from '@/exchange/tables/sheet/sheet';
import { failureText } from '@/storage/files/failure';
import { sameName } from '@/util/names';

import { desktopLibrary } from './support/desktop';
import { flagFor, parseTablesArguments, type TablesArguments, USAGE } from './support/tablesArguments';

function fileAt(name: string): TableFile {
  const stats = fs.statSync(name, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`${name}: there is no such file.`);
  return { name, size: stats.size, read: async () => fs.readFileSync(name) };
}

function questionText({ id, text, options, answer, source }: Question): string {
  const asked = /[?.]$/.test(text) ? text : `${text}:`;
  if (answer !== null)
    return `${asked} ${options[answer] ?? answer}${source ? `, from ${source}` : ''} (--${id}).`;
  const offers = id === 'declination' ? ` (${Object.values(options).join('; ')})` : '';
  const project = id.startsWith('file-') ? ', or fix the project’s with --zone and --hemisphere' : '';
  return `${asked} Answer with ${flagFor(id)}${offers}${project}.`;
}

function report(plan: FilePlan): string[] {
  const { fileName, table, refusal, refused, different, columns, questions } = plan;
  const read = columns.flatMap((column) => {
    const unit = unitText(column).includes(' ') ? ` (${unitText(column)})` : '';
    return column.meaning && column.heading !== column.meaning.name + unit
      ? `${column.heading}=${column.meaning.name}${unit}`
      : [];
  });
  const lines = [
    ...(read.length > 0 ? [`Read as: ${read.join(', ')}.`] : []),
    ...(refusal && columns.length > 0
      ? ['If that reading is wrong, correct it with --as TABLE or --column "HEADING=name".']
      : []),
    ...questions.map(questionText),
    ...refused.map(({ line, message }) => `Line ${line} refused: ${message}`),
    ...different.map(({ line, message }) => `Line ${line} differs: ${message}`),
    ...notesOf(plan),
  ];
  const outcome = refusal ? `refused: ${refusal}` : `${table?.exported.title}: ${countsText(plan)}`;
  return [`${fileName}: ${outcome}`, ...lines.map((line) => `  ${line}`)];
}

/** A slip in a flag must not pass for a correction. */
function checkObeyed({ fileName, table, columns, corrections }: FilePlan): void {
  for (const { heading, meaning, unit } of columns.length > 0 ? (corrections.columns ?? []) : []) {
    const column = columns.find((each) => sameName(each.heading, heading));
    if (!column)
      throw new Error(
        `${fileName} has no column "${heading}". It has ${columns.map((each) => each.heading).join(', ')}.`,
      );
    if (table && meaning && !table.meanings.some(({ name }) => name === meaning))
      throw new Error(
        `The ${table.exported.name} table has no ${meaning}. It has ${table.meanings.map(({ name }) => name).join(', ')}.`,
      );
    if (table && unit && column.unit !== unit) throw new Error(`"${heading}" cannot be in ${unit}.`);
  }
}

/** Resolves to whether every file and row was read. */
async function check(
  { settings, fileNames, corrections, out }: TablesArguments,
  scratch: string,
): Promise<boolean> {
  const files = fileNames.map(fileAt);
  const project = await desktopLibrary(scratch).create(settings);
  const plans: FilePlan[] = [];
  for (const file of files) {
    const planWith = (given: typeof corrections): ReturnType<typeof planImport> =>
      planImport([file], project, { corrections: [given], signedDips: true });
    let plan = await planWith(file === files.at(-1) ? corrections : {});
    // An earlier file takes only the answers that it asks for.
    for (const answers: NonNullable<typeof corrections.answers> = {}; ; plan = await planWith({ answers })) {
      const answered = openQuestions(plan.files[0]).filter(({ id }) => corrections.answers?.[id]);
      if (answered.length === 0) break;
      for (const { id } of answered) answers[id] = corrections.answers?.[id];
    }
    checkObeyed(plan.files[0]);
    await applyImport(plan, project);
    plans.push(...plan.files);
    console.error(plan.files.flatMap(report).join('\n'));
  }
  const wasRead = (plan: FilePlan): boolean => !plan.refusal && openQuestions(plan).length === 0;
  if (out) fs.mkdirSync(out, { recursive: true });
  for (const table of out ? EXPORT_TABLES : [])
    fs.writeFileSync(path.join(out!, `${table.name}.csv`), (await exportTable(table, project)).text);
  const last = plans.at(-1)!;
  const printed = EXPORT_TABLES.find(({ name }) => name === corrections.table) ?? last.table?.exported;
  if (printed && wasRead(last)) process.stdout.write((await exportTable(printed, project)).text);
  await project.settled();
  return plans.every((plan) => wasRead(plan) && plan.refused.length === 0);
}

async function main(): Promise<boolean> {
  const given = parseTablesArguments(process.argv.slice(2));
  if (!given) {
    console.log(USAGE);
    return true;
  }
  const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'tables-'));
  process.on('exit', () => fs.rmSync(scratch, { recursive: true, force: true }));
  return check(given, scratch);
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

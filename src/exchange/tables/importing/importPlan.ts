// An import is planned first, which changes nothing, and then applied in one step.
import { nestingOf } from '@/records/definitions';
import type { Fields } from '@/records/register';
import type { Change, OpenProject } from '@/storage/project/openProject';
import { type OnProgress, progressTicker, stage } from '@/util/progress';

import { unitNotes } from '../reading/header';
import { type SheetRow } from '../reading/matchedRows';
import { Row } from '../reading/row';
import { readSheet, type Sheet, type TableFile } from '../reading/sheet';
import { Refusal } from '../refusal';
import { type ImportKind } from '../table';
import { Matcher } from './matching';
import { type ImportTarget, Staging } from './staging';

export type DipSense = 'down' | 'up';

export interface LineReport {
  line: number;
  message: string;
}

export interface FilePlan {
  fileName: string;
  /** Null where the whole file was refused, and `refusal` says why. */
  table: { kind: ImportKind; title: string } | null;
  refusal: string | null;
  newCount: number;
  sameCount: number;
  different: LineReport[];
  refused: LineReport[];
  unusedColumns: string[];
  notes: string[];
  /** How the dips were taken, where a table of holes has only positive ones. The user is asked. */
  positiveDips: DipSense | null;
}

export interface ImportPlan {
  /** In the order of the files given. */
  files: FilePlan[];
  records: Change[];
}

interface PlanOptions {
  /** The answers about positive dips, by the file's place in the list. Down is the default. */
  positiveDips?: Partial<Record<number, DipSense>>;
  onProgress?: OnProgress;
}

const ROWS_AT_ONCE = 100;
/** Splitting a file into cells takes about this share of the time. */
const READING_SHARE = 0.1;

async function forEachWithProgress<T>(
  items: readonly T[],
  onProgress: OnProgress,
  visit: (item: T) => void,
): Promise<void> {
  const tick = progressTicker(onProgress);
  for (let index = 0; index < items.length; index += 1) {
    if (index % ROWS_AT_ONCE === 0) await tick(index, items.length);
    visit(items[index]);
  }
}

function causeOf(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  throw error;
}

function checkWidth({ headings, delimiter }: Sheet, { cells }: SheetRow): void {
  if (cells.length <= headings.length || cells.slice(headings.length).every((cell) => cell === '')) return;
  const advice =
    delimiter === ',' ? 'decimal commas and text with commas' : 'text that has the separator in it';
  throw new Refusal(
    `The row has ${cells.length} cells and the header ${headings.length}. Put quotes around ${advice}.`,
  );
}

/** Returns the sense taken, or null where the signs speak for themselves. */
function orientDips(holes: readonly Fields<'hole'>[], sense: DipSense): DipSense | null {
  const signs = new Set(holes.map((hole) => Math.sign(hole.dipDeg ?? 0)));
  if (!signs.has(1) || signs.has(-1)) return null;
  if (sense === 'down') for (const hole of holes) hole.dipDeg &&= -hole.dipDeg;
  return sense;
}

async function planSheet(
  sheet: Sheet,
  plan: FilePlan,
  staging: Staging,
  dips: DipSense,
  onProgress: OnProgress,
): Promise<void> {
  const { table } = sheet;
  const notes = new Set<string>();
  const note = (text: string): void => void notes.add(text);
  const rows: { line: number; fields: Fields<ImportKind> }[] = [];
  await forEachWithProgress(sheet.rows, stage(onProgress, 0, 0.3), (row) => {
    try {
      checkWidth(sheet, row);
      rows.push({ line: row.line, fields: table.read(new Row(sheet, row.cells, note), staging) });
    } catch (error) {
      plan.refused.push({ line: row.line, message: causeOf(error) });
    }
  });
  if (table.kind === 'hole') {
    plan.positiveDips = orientDips(
      rows.map(({ fields }) => fields as Fields<'hole'>),
      dips,
    );
  }

  const matcher = new Matcher(table, staging, (name) => sheet.matches.has(name));
  await forEachWithProgress(staging.all(table.kind), stage(onProgress, 0.3, 0.35), (record) =>
    matcher.know(record),
  );
  const added: Fields<ImportKind>[] = [];
  await forEachWithProgress(rows, stage(onProgress, 0.35, 0.9), ({ line, fields }) => {
    const verdict = matcher.judge(fields, line);
    if (verdict.is === 'same') plan.sameCount += 1;
    else if (verdict.is !== 'new') plan[verdict.is].push({ line, message: verdict.message });
    else {
      if (verdict.wasDeleted) note('Rows that were imported before and then deleted are imported again.');
      staging.add(table.kind, verdict.id, fields);
      added.push(fields);
    }
  });

  unitNotes(sheet).forEach(note);
  if (sheet.rows.length === 0) note('The table has no rows.');
  plan.refused.sort((a, b) => a.line - b.line);
  plan.newCount = added.length;
  plan.notes = [
    ...notes,
    ...((await table.finish?.(added, staging, progressTicker(stage(onProgress, 0.9, 1)))) ?? []),
  ];
}

function emptyPlan(fileName: string): FilePlan {
  const lists = { different: [], refused: [], unusedColumns: [], notes: [] };
  return { fileName, table: null, refusal: null, newCount: 0, sameCount: 0, positiveDips: null, ...lists };
}

/** What importing these files would do. They may come in any order: points and holes are taken first. */
export async function planImport(
  files: readonly TableFile[],
  project: ImportTarget,
  { positiveDips = {}, onProgress }: PlanOptions = {},
): Promise<ImportPlan> {
  const totalBytes = files.reduce((sum, file) => sum + file.size + 1, 0);
  let done = 0;
  const nextStage = (file: TableFile, share: number): OnProgress =>
    stage(onProgress, done, (done += ((file.size + 1) / totalBytes) * share));

  const plans = files.map((file) => emptyPlan(file.name));
  const sheets: { sheet: Sheet; index: number }[] = [];
  for (const [index, file] of files.entries()) {
    try {
      const sheet = await readSheet(file, nextStage(file, READING_SHARE));
      plans[index].table = { kind: sheet.table.kind, title: sheet.table.title };
      plans[index].unusedColumns = sheet.unused;
      sheets.push({ sheet, index });
    } catch (error) {
      plans[index].refusal = causeOf(error);
    }
  }

  const staging = new Staging(project);
  for (const { sheet, index } of sheets.sort(
    (a, b) => nestingOf(a.sheet.table.kind) - nestingOf(b.sheet.table.kind) || a.index - b.index,
  )) {
    const progress = nextStage(files[index], 1 - READING_SHARE);
    await planSheet(sheet, plans[index], staging, positiveDips[index] ?? 'down', progress);
  }
  return { files: plans, records: staging.added };
}

/** All of the plan's new records are saved, or none. */
export function applyImport(plan: ImportPlan, project: OpenProject, onProgress?: OnProgress): Promise<void> {
  return project.saveAll(plan.records, onProgress);
}

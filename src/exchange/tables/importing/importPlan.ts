// An import is planned first, which changes nothing, and then applied in one step.
import { projectLimitProblem } from '@/records/limits';
import type { Change, OpenProject } from '@/storage/project/openProject';
import { type OnProgress, stage } from '@/util/progress';

import { type Corrections, headerKey, type Remembered } from '../reading/corrections';
import { propose } from '../reading/propose';
import { FileRefusal } from '../refusal';
import { readSheet, type Sheet, type TableFile } from '../sheet/sheet';
import { emptyPlan, type FilePlan, openQuestions, planFile } from './filePlan';
import { type ImportOptions, Staging } from './staging';

export interface ImportPlan {
  /** In the order of the files given. */
  files: FilePlan[];
  /** None while a question is open, or where they would be too many. */
  records: Change[];
}

interface PlanOptions extends ImportOptions {
  /** By the file's place in the list. A file without any is read as is remembered for its header. */
  corrections?: readonly (Corrections | undefined)[];
  remembered?: Remembered;
  onProgress?: OnProgress;
}

/** Each table may need those before it. */
const ORDER = ['codes', 'points', 'holes', 'survey', 'runs', 'domains', 'structures', 'samples', undefined];
/** The first look through a file takes about this share of the time. */
const SAMPLING_SHARE = 0.15;

/** What importing these files would do. They may come in any order. */
export async function planImport(
  files: readonly TableFile[],
  project: OpenProject,
  { corrections: given = [], remembered = [], onProgress, ...options }: PlanOptions = {},
): Promise<ImportPlan> {
  const totalBytes = files.reduce((sum, file) => sum + file.size + 1, 0);
  let done = 0;
  const nextStage = (file: TableFile, share: number): OnProgress =>
    stage(onProgress, done, (done += ((file.size + 1) / totalBytes) * share));

  const staging = new Staging(project, options);
  const plans: FilePlan[] = [];
  const sheets: { sheet: Sheet; index: number; corrections: Corrections; order: number }[] = [];
  for (const [index, file] of files.entries()) {
    try {
      const sheet = await readSheet(file, nextStage(file, SAMPLING_SHARE));
      const corrections = given[index] ?? new Map(remembered).get(headerKey(sheet)) ?? {};
      const order =
        files.length > 1 ? ORDER.indexOf(propose(sheet, staging, corrections).table?.exported.name) : 0;
      sheets.push({ sheet, index, corrections, order });
    } catch (error) {
      if (!(error instanceof FileRefusal)) throw error;
      plans[index] = emptyPlan(file.name, error.message);
    }
  }

  const heldCount = project.allHeads().length;
  for (const { sheet, index, corrections } of sheets.sort((a, b) => a.order - b.order || a.index - b.index)) {
    const file = files[index];
    plans[index] = await planFile(
      file.name,
      sheet,
      corrections,
      staging,
      nextStage(file, 1 - SAMPLING_SHARE),
    );
    const tooMany = projectLimitProblem(heldCount, staging.count);
    if (tooMany) return { files: files.map(({ name }) => emptyPlan(name, tooMany)), records: [] };
  }
  return {
    files: plans,
    records: plans.some((plan) => openQuestions(plan).length > 0) ? [] : staging.changes,
  };
}

/** All of the plan's new records are saved, or none. */
export function applyImport(plan: ImportPlan, project: OpenProject, onProgress?: OnProgress): Promise<void> {
  return project.saveAll(plan.records, onProgress);
}

// A length wins over a percentage. A percentage without its length is kept as given: no length is invented.
import { downTheHole, intervalLabel, isDeeper } from '@/geology/intervals/intervals';
import { roundPct, runPercentages } from '@/geology/intervals/runs/recovery';
import { blocksSaving, runFlagLabel, runFlags } from '@/geology/intervals/runs/runFlags';
import type { RunFields } from '@/records/kinds/run';
import type { Hole, RecordSource } from '@/records/register';
import { addTo } from '@/util/groupBy';
import type { ProgressTick } from '@/util/progress';
import { wholeMm } from '@/util/units';

import { type Cells, column } from '../columns';
import { type Staging } from '../importing/staging';
import { parseCellNumber } from '../reading/numbers';
import type { Row } from '../reading/row';
import { Refusal } from '../refusal';
import { type ExportTable, flaggedNote, flagsCell, type ImportTable } from '../table';
import { HOLE_ID } from './holeRows';
import { withStatedPercentages } from './roundedRuns';
import { checkRunMeasures } from './runMeasures';

const MEASURE_COLUMNS = [
  column(
    'recovered_m',
    'length',
    'recovered recoveredlength corerecovered recovery:m corerecovery:m rec:m tcr:m',
  ),
  column('solid_m', 'length', 'solid solidlength solidcore scr:m'),
  column(
    'pieces_m',
    'length',
    'pieces:m pieces10cm pieceslength rqdpieces rqdlength sumofpieces rqd:m pieces',
  ),
  column('tcr', 'percent', 'tcr totalcorerecovery coreprec recovery:% corerecovery:% recovered:% rec:%'),
  column('scr', 'percent', 'scr solidcorerecovery coresrec solid:% solidcore:%'),
  column('rqd', 'percent', 'rqd rockqualitydesignation corerqd'),
];
const LENGTH_BEHIND: Record<string, keyof RunFields> = { tcr: 'recoveredM', scr: 'solidM', rqd: 'piecesM' };

/** Headings of other tables of intervals, which would otherwise pass for runs. */
const OTHER_INTERVALS = /^(sample|domain|strengthclass|jointcondition)/;

function percentCell(lengthM: number | null, givenPct: number | null, pct: number | null): number | null {
  const cell = lengthM === null ? givenPct : pct;
  return cell === null ? null : roundPct(cell);
}

/** Rounded as runs are compared, so that half a millimetre goes the same way in both. */
function lengthCell(lengthM: number | null): number | null {
  return lengthM === null ? null : wholeMm(lengthM) / 1000;
}

function runCells(run: RunFields): Cells {
  const { tcrPct, scrPct, rqdPct } = runPercentages(run);
  return {
    from_m: lengthCell(run.fromM),
    to_m: lengthCell(run.toM),
    recovered_m: lengthCell(run.recoveredM),
    solid_m: lengthCell(run.solidM),
    pieces_m: lengthCell(run.piecesM),
    tcr: percentCell(run.recoveredM, run.givenTcrPct, tcrPct),
    scr: percentCell(run.solidM, run.givenScrPct, scrPct),
    rqd: percentCell(run.piecesM, run.givenRqdPct, rqdPct),
  };
}

function rowsOf(hole: Hole, records: RecordSource): Cells[] {
  const runs = downTheHole(records.childrenOf('run', hole.id));
  const flags = runFlags(runs, hole);
  return runs.map((run) => ({
    hole_id: hole.name,
    ...runCells(run),
    flags: flagsCell(
      (flags.get(run) ?? []).map((flag) => runFlagLabel(flag, 'm')),
      run.id,
      records,
    ),
  }));
}

function readRun(row: Row, staging: Staging): RunFields {
  const holeName = row.requiredText('hole_id');
  const [fromM, toM] = [row.requiredNumber('from_m'), row.requiredNumber('to_m')];
  if (!isDeeper(toM, fromM)) {
    throw new Refusal(`To (${row.text('to_m')}) must be deeper than From (${row.text('from_m')}).`);
  }
  const [recoveredM, solidM, piecesM] = [
    row.number('recovered_m'),
    row.number('solid_m'),
    row.number('pieces_m'),
  ];
  const run = {
    holeId: staging.parentId('hole', holeName),
    fromM,
    toM,
    recoveredM,
    solidM,
    piecesM,
    pieceLengthsM: null,
    fractureCount: null,
    givenTcrPct: recoveredM === null ? row.number('tcr') : null,
    givenScrPct: solidM === null ? row.number('scr') : null,
    givenRqdPct: piecesM === null ? row.number('rqd') : null,
  };
  // A log to the centimetre with whole percentages is too rough for rounding to be the cause.
  const precise =
    /[.,]\d/.test(row.text('tcr') + row.text('scr') + row.text('rqd')) ||
    [fromM, toM, recoveredM, solidM, piecesM].some((lengthM) => wholeMm(lengthM ?? 0) % 10 !== 0);
  if (!precise) return run;
  const [tcrPct, scrPct, rqdPct] = ['tcr', 'scr', 'rqd'].map((name) => parseCellNumber(row.text(name)));
  return withStatedPercentages(run, { tcrPct, scrPct, rqdPct });
}

async function noteFlags(
  added: readonly RunFields[],
  staging: Staging,
  tick: ProgressTick,
): Promise<string[]> {
  const byHole = new Map<string, RunFields[]>();
  for (const run of added) addTo(byHole, run.holeId, run);
  let [flagged, done] = [0, 0];
  for (const [holeId, runs] of byHole) {
    await tick(done++, byHole.size);
    const flags = runFlags(
      [...staging.project.childrenOf('run', holeId), ...runs],
      staging.get('hole', holeId)!,
    );
    flagged += runs.filter((run) => flags.get(run)?.some(blocksSaving)).length;
  }
  return flaggedNote(flagged);
}

const READ_COLUMNS = [
  HOLE_ID,
  column('from_m', 'length', 'from depthfrom fromdepth mfrom runfrom top depthtop topdepth coretop'),
  column('to_m', 'length', 'to depthto todepth mto runto base bottom depthbase basedepth corebase'),
  ...MEASURE_COLUMNS,
];

export const runsExport: ExportTable = {
  name: 'runs',
  title: 'Runs',
  kind: 'run',
  columns: [...READ_COLUMNS, column('flags', 'text')],
  batches: ({ sites, records }) => sites('hole').map((hole) => () => rowsOf(hole, records)),
};

export const runsImport: ImportTable<'run'> = {
  kind: 'run',
  title: runsExport.title,
  columns: READ_COLUMNS,
  needs: 'runs need hole_id, from_m and to_m, with a length or a percentage such as recovered_m or rqd',
  fits(has, unused) {
    if (!has('hole_id') || !has('from_m') || !has('to_m')) return false;
    if (unused.some((stem) => OTHER_INTERVALS.test(stem))) return false;
    if (!has('recovered_m') && !has('tcr') && unused.some((stem) => /^(core)?rec(overy)?$/.test(stem))) {
      throw new Refusal(
        'Recovery could be a length or a percentage. Name it "Recovery (m)" or "Recovery (%)".',
      );
    }
    return unused.length === 0 || MEASURE_COLUMNS.some(({ name }) => has(name));
  },
  checkColumns: checkRunMeasures,
  read: readRun,
  key: (run) => `${run.holeId} ${wholeMm(run.fromM)} ${wholeMm(run.toM)}`,
  label: (run, staging) => `${staging.get('hole', run.holeId)?.name} ${intervalLabel(run, 'm')}`,
  cells: runCells,
  finish: noteFlags,
  compares: (name, run, has) => has(name) && (!(name in LENGTH_BEHIND) || run[LENGTH_BEHIND[name]] === null),
};

import { downTheHole } from '@/geology/intervals/intervals';
import { fracturesPerM } from '@/geology/intervals/runs/fractures';
import { percentLabel, roundPct, runPercentages } from '@/geology/intervals/runs/recovery';
import { distinctName } from '@/geology/twins';
import type { RunFields } from '@/records/kinds/run';
import type { Hole, RecordSource } from '@/records/register';
import { wholeMm } from '@/util/units';

import { type Cells, cellText, column } from '../columns';
import { type ExportTable, flagsCellsIn } from '../table';

/** A negative percentage that was imported is no measurement, but goes out as it came. */
function percentCell(lengthM: number | null, givenPct: number | null, pct: number | null): number | null {
  const cell = pct ?? (lengthM === null ? givenPct : null);
  return cell === null ? null : roundPct(cell);
}

/** Rounded as runs are compared, so that half a millimetre goes the same way in both. */
function lengthCell(lengthM: number | null): number | null {
  return lengthM === null ? null : wholeMm(lengthM) / 1000;
}

export function runCells(run: RunFields): Cells {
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
    fracture_count: run.fractureCount,
    fractures_per_m: fracturesPerM(run),
    piece_lengths_m: run.pieceLengthsM?.map((lengthM) => cellText(lengthM, 'length')).join('+') ?? null,
  };
}

/** The value of a given percentage that goes out as 100. Import reads it back. */
export function cappedFlag(index: string, givenPct: number | null): string | null {
  return givenPct !== null && roundPct(givenPct) > 100
    ? `${index} measured ${percentLabel(givenPct)} %`
    : null;
}

function rowsOf(hole: Hole, records: RecordSource): Cells[] {
  const [name, flagsOf] = [distinctName(hole, records), flagsCellsIn('run', hole, records)];
  return downTheHole(records.childrenOf('run', hole.id)).map((run) => ({
    hole_id: name,
    ...runCells(run),
    flags: flagsOf(run, [
      run.recoveredM === null ? cappedFlag('TCR', run.givenTcrPct) : null,
      run.solidM === null ? cappedFlag('SCR', run.givenScrPct) : null,
      run.piecesM === null ? cappedFlag('RQD', run.givenRqdPct) : null,
    ]),
  }));
}

export const runsExport: ExportTable = {
  name: 'runs',
  title: 'Runs',
  kind: 'run',
  columns: [
    column('hole_id', 'text'),
    ...['from_m', 'to_m', 'recovered_m', 'solid_m', 'pieces_m'].map((name) => column(name, 'length')),
    ...['tcr', 'scr', 'rqd'].map((name) => column(name, 'percent')),
    column('flags', 'text'),
    column('fracture_count', 'number'),
    column('fractures_per_m', 'frequency'),
    column('piece_lengths_m', 'text'),
  ],
  batches: ({ sites, records }) => sites('hole').map((hole) => () => rowsOf(hole, records)),
};

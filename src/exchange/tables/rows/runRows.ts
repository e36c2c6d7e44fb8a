// A length wins over a percentage. A percentage without its length is kept as given: no length is invented.
import { parsePieces } from '@/geology/intervals/runs/pieces';
import { blocksSaving, runFlags } from '@/geology/intervals/runs/runFlags';
import type { RunFields } from '@/records/kinds/run';
import { wholeMm } from '@/util/units';

import { runCells, runsExport } from '../kinds/runsTable';
import type { ImportTable, RecordReader } from '../reading/importTable';
import { ROW_UNITS } from '../reading/lengthUnits';
import { meaning } from '../reading/meaning';
import type { Reading } from '../reading/reading';
import type { Row } from '../reading/row';
import { says } from '../sheet/words';
import { FLAGS, FROM, HOLE_ID, TO } from './commonMeanings';
import { guessInterval } from './guesses';
import { flagCounter, intervalKey, intervalName, isDownHoles, parentReader, readInterval } from './inHoles';
import { withStatedPercentages } from './roundedRuns';
import { disagree, givenPercentage, MEASURES, settleRunMeasures } from './runMeasures';

const MEASURE_MEANINGS = [
  ...MEASURES.flatMap(([, length, percentage]) => [length, percentage]),
  meaning('fracture_count', 'Fracture count', 'fracture count, fracture number, joint count, fracture!', {
    unit: 'count',
    beside: 'total',
    // "Fractures/m" is a frequency.
    confirm: ({ words, values }) =>
      !words.unit && values.areNumbers && values.numbers.every(Number.isInteger),
  }),
];
const LENGTH_BEHIND: Record<string, keyof RunFields> = { tcr: 'recoveredM', scr: 'solidM', rqd: 'piecesM' };

/** The single pieces, where they still add up to the row's total: that may have been edited since an export. */
function readPieceLengths(row: Row, piecesM: number | null): number[] | null {
  const text = row.text('piece_lengths_m');
  const pieces = text && piecesM !== null ? parsePieces(`${text}+`, 'm') : undefined;
  if (!pieces?.pieceLengthsM) return null;
  return Math.abs(wholeMm(pieces.piecesM!) - wholeMm(piecesM!)) <= pieces.pieceLengthsM.length
    ? pieces.pieceLengthsM
    : null;
}

/** Whether the row has a percentage beside a length that does not give exactly that. */
function differs(row: Row, name: string, lengthM: number | null, runM: number): boolean {
  const pct = lengthM === null ? null : row.numberIfAny(name);
  if (pct === null) return false;
  const measuredPct = (lengthM! / runM) * 100;
  if (Math.abs(measuredPct - pct) < 0.0499 && measuredPct < 100.000001) return false;
  if (disagree(measuredPct, pct))
    row.reading.note(`${row.heading(name)} contradicts its length, and the length is used.`, row.line);
  return true;
}

function withPercentagesOf(row: Row, run: RunFields): RunFields {
  const { fromM, toM, recoveredM, solidM, piecesM } = run;
  const tcr = differs(row, 'tcr', recoveredM, toM - fromM);
  const scr = differs(row, 'scr', solidM, toM - fromM);
  if (!differs(row, 'rqd', piecesM, toM - fromM) && !tcr && !scr) return run;
  // A log to the centimetre with whole percentages is too rough for rounding to be the cause.
  const precise =
    /[.,]\d/.test(row.text('tcr') + row.text('scr') + row.text('rqd')) ||
    [fromM, toM, recoveredM, solidM, piecesM].some((lengthM) => wholeMm(lengthM ?? 0) % 10 !== 0);
  const [tcrPct, scrPct, rqdPct] = ['tcr', 'scr', 'rqd'].map((name) => row.numberIfAny(name) ?? NaN);
  return precise ? withStatedPercentages(run, { tcrPct, scrPct, rqdPct }) : run;
}

function runReader(reading: Reading): RecordReader<'run'> {
  settleRunMeasures(reading);
  const holeOf = parentReader(reading, 'hole');
  return {
    kind: 'run',
    read(row) {
      const { fromM, toM } = readInterval(row);
      const recoveredM = row.number('recovered_m');
      const solidM = row.number('solid_m');
      const piecesM = row.number('pieces_m');
      return withPercentagesOf(row, {
        holeId: holeOf(row),
        fromM,
        toM,
        recoveredM,
        solidM,
        piecesM,
        pieceLengthsM: readPieceLengths(row, piecesM),
        fractureCount: row.number('fracture_count', 0),
        givenTcrPct: recoveredM === null ? givenPercentage(row, 'tcr') : null,
        givenScrPct: solidM === null ? givenPercentage(row, 'scr') : null,
        givenRqdPct: piecesM === null ? givenPercentage(row, 'rqd') : null,
      });
    },
    key: intervalKey,
    label: (run) => intervalName(reading, run),
    cells: runCells,
    columns: runsExport.columns,
    compares: (name, run) =>
      reading.has(name) && (!(name in LENGTH_BEHIND) || run[LENGTH_BEHIND[name]] === null),
    finish: flagCounter(reading, 'run', (all, hole) => {
      const flags = runFlags(all, hole!);
      return (run) => flags.get(run)?.some(blocksSaving);
    }),
  };
}

export const runRows: ImportTable = {
  exported: runsExport,
  fileTerms: 'run recovery rqd',
  meanings: [
    HOLE_ID,
    FROM,
    TO,
    ...MEASURE_MEANINGS,
    meaning('piece_lengths_m', 'Single pieces, as a sum', ''),
    ROW_UNITS,
    FLAGS,
  ],
  needs: 'hole_id, from_m and to_m, with a length or a percentage such as recovered_m or rqd',
  guess: guessInterval,
  isComplete: ({ has, unused }) =>
    has('hole_id') &&
    has('from_m') &&
    has('to_m') &&
    (MEASURE_MEANINGS.some(({ name }) => has(name)) || unused.every((column) => says(column, 'run'))),
  // A domain has an RQD too, but no recovery.
  isLikely: (reading) =>
    isDownHoles(reading) &&
    (reading.holds('recovered_m tcr solid_m scr pieces_m') ||
      (reading.holds('rqd fracture_count') &&
        !reading.unused.some(({ heading }) => /^(domain|strength.?class|joint.?cond)/i.test(heading)))),
  readers: (reading) => [runReader(reading)],
};

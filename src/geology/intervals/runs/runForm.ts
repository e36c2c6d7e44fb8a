// The run editor's rules. The checks themselves are in runFlags; this says them beside the right field.
import type { RunFields } from '@/records/kinds/run';
import type { FieldReader, Findings, FormRules } from '@/util/formRules';
import { numberText } from '@/util/typedNumber';
import { knownAsShownM, lengthLabel, lengthText, type LengthUnit } from '@/util/units';
import { depthValues } from '../intervalForm';
import { type Interval, intervalAdvice, intervalLengthM, onKnownDepths } from '../intervals';
import { SHORTEST_PIECE_M, sumPieces } from './pieces';
import { percentLabel } from './recovery';
import { blocksSaving, flagsAmong, type Measure, MEASURE_INDEX, type MeasureFault } from './runFlags';

interface RunValues {
  from: string;
  to: string;
  recovered: string;
  solid: string;
  pieces: string;
  givenTcr: string;
  givenScr: string;
  givenRqd: string;
}

interface RunContext {
  holeId: string;
  totalDepthM: number | null;
  otherRuns: readonly Interval[];
  unit: LengthUnit;
}

const GIVEN_KEY = { recovered: 'givenTcr', solid: 'givenScr', pieces: 'givenRqd' } as const;
const LENGTH_KEY = { recovered: 'recoveredM', solid: 'solidM', pieces: 'piecesM' } as const;
const MEASURE_NAME: Record<Measure, string> = { recovered: 'Recovered', solid: 'Solid', pieces: 'Pieces' };

/** With no interval, the depths are NaN, which the form shows as blank. */
export function blankRun(holeId: string, { fromM, toM }: Interval = { fromM: NaN, toM: NaN }): RunFields {
  const unmeasured = {
    recoveredM: null,
    solidM: null,
    piecesM: null,
    pieceLengthsM: null,
    fractureCount: null,
  };
  return { holeId, fromM, toM, ...unmeasured, givenTcrPct: null, givenScrPct: null, givenRqdPct: null };
}

/** What became of a typed sum, and of terms that were too short. Nothing for a plain total. */
export function piecesNote(text: string, unit: LengthUnit): string | undefined {
  const sum = sumPieces(text, unit);
  if (!sum || (sum.counted < 2 && sum.tooShortM.length === 0)) return undefined;
  const total = `Sum ${lengthLabel(sum.piecesM, unit)}`;
  if (sum.tooShortM.length === 0) return total;
  const tooShort = sum.tooShortM.map((lengthM) => lengthText(lengthM, unit)).join(', ');
  return `${total}. Under ${lengthLabel(SHORTEST_PIECE_M, unit)}, not counted: ${tooShort}`;
}

function measureAdvice(fault: MeasureFault, run: RunFields, unit: LengthUnit): string {
  const index = MEASURE_INDEX[fault.measure];
  const name = run[LENGTH_KEY[fault.measure]] === null ? index : MEASURE_NAME[fault.measure];
  switch (fault.code) {
    case 'negative':
      return 'Type 0 or more';
    case 'overRecovered':
      return `${name} cannot be more than ${run.recoveredM === null ? 'TCR' : 'recovered'}. Check both`;
    case 'overSolid':
      return `${name} over ${run.solidM === null ? 'SCR' : 'solid'} is unusual, but can be saved`;
    case 'over100':
      return `${index} measures ${percentLabel(fault.measuredPct)} %, and counts as 100`;
    case 'overRun':
      return `Too long for a ${lengthLabel(intervalLengthM(run), unit)} run. Assign the excess to the run it was drilled in`;
  }
}

function readPieces(read: FieldReader<RunValues>): number | null {
  const sum = sumPieces(read.text('pieces'), read.unit);
  if (!sum) read.fail('pieces', 'Type a length of 0 or more, or a sum such as 0.45+0.3');
  return sum?.piecesM ?? null;
}

export function runRules({
  holeId,
  totalDepthM,
  otherRuns,
  unit,
}: RunContext): FormRules<RunFields, RunValues> {
  return {
    toValues: (run) => ({
      ...depthValues(run, unit),
      recovered: lengthText(run.recoveredM, unit),
      solid: lengthText(run.solidM, unit),
      pieces: lengthText(run.piecesM, unit),
      givenTcr: numberText(run.givenTcrPct),
      givenScr: numberText(run.givenScrPct),
      givenRqd: numberText(run.givenRqdPct),
    }),
    parse: (_values, read) => ({
      ...blankRun(holeId),
      fromM: read.requiredLengthM('from', 'Type the depth where the run starts'),
      toM: read.requiredLengthM('to', 'Type the depth where the run ends'),
      recoveredM: read.lengthM('recovered'),
      solidM: read.lengthM('solid'),
      piecesM: readPieces(read),
      givenTcrPct: read.number('givenTcr', { min: 0 }),
      givenScrPct: read.number('givenScr', { min: 0 }),
      givenRqdPct: read.number('givenRqd', { min: 0 }),
    }),
    exact: ({ recoveredM, solidM, piecesM, ...run }) => ({
      ...onKnownDepths(run, otherRuns, totalDepthM, unit),
      recoveredM: knownAsShownM(recoveredM, [solidM, piecesM], unit),
      solidM: knownAsShownM(solidM, [recoveredM, piecesM], unit),
      piecesM: knownAsShownM(piecesM, [solidM, recoveredM], unit),
    }),
    check: (run) => {
      const findings: Findings<RunValues> = { errors: {}, warnings: {} };
      for (const flag of flagsAmong(run, otherRuns, totalDepthM)) {
        const messages = blocksSaving(flag) ? findings.errors : findings.warnings;
        if ('measure' in flag) {
          const key = run[LENGTH_KEY[flag.measure]] === null ? GIVEN_KEY[flag.measure] : flag.measure;
          messages[key] ??= measureAdvice(flag, run, unit);
        } else {
          const { end, message } = intervalAdvice(flag, run, 'run', unit);
          messages[end] ??= message;
        }
      }
      return findings;
    },
  };
}

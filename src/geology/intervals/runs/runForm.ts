// The run editor's rules. The checks themselves are in runFlags; this says them beside the right field.
import type { RunFields } from '@/records/kinds/run';
import type { FieldReader, Findings, FormRules, Typing } from '@/util/formRules';
import { numberText } from '@/util/typedNumber';
import { lengthLabel, lengthText, type LengthUnit, sameAsShown, toMetres } from '@/util/units';
import { depthValues, onKnownDepths } from '../intervalForm';
import { type Interval, intervalAdvice, intervalLabel, intervalLengthM } from '../intervals';
import { longSlip } from '../slips';
import { parsePieces, piecesText } from './pieces';
import { percentLabel } from './recovery';
import { blocksSaving, flagsAmong, type Measure, MEASURE_INDEX, type MeasureFault } from './runFlags';

export interface RunValues {
  from: string;
  to: string;
  recovered: string;
  solid: string;
  pieces: string;
  fractures: string;
  givenTcr: string;
  givenScr: string;
  givenRqd: string;
}

interface RunContext {
  holeId: string;
  totalDepthM: number | null;
  otherRuns: readonly Interval[];
  /** The run is not saved yet. */
  isNew?: boolean;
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

function readPieces(read: FieldReader<RunValues>): ReturnType<typeof parsePieces> {
  const pieces = parsePieces(read.text('pieces'), read.unit);
  if (!pieces) read.fail('pieces', 'Type a length of 0 or more, or a sum such as 0.45+0.3');
  return pieces;
}

/**
 * In feet, a run between two metric depths can look up to 0.01 ft longer or shorter than it is. Its lengths
 * are stretched to match, so that the percentages are those of the numbers on screen.
 */
function exactLengths(
  run: RunFields,
  depths: Interval,
  { start, shown }: Typing<RunFields>,
  unit: LengthUnit,
): Partial<RunFields> {
  if (unit === 'm' || !(intervalLengthM(shown) > 0)) return {};
  const stretch = intervalLengthM(depths) / intervalLengthM(shown);
  const exact = (typedM: number | null): number | null =>
    typedM &&
    (sameAsShown(typedM, [start.recoveredM, start.solidM, start.piecesM], unit) ??
      toMetres(typedM * stretch, 'm'));
  return { recoveredM: exact(run.recoveredM), solidM: exact(run.solidM), piecesM: exact(run.piecesM) };
}

export function runRules({
  holeId,
  totalDepthM,
  otherRuns,
  isNew,
  unit,
}: RunContext): FormRules<RunFields, RunValues> {
  return {
    toValues: (run) => ({
      ...depthValues(run, unit),
      recovered: lengthText(run.recoveredM, unit),
      solid: lengthText(run.solidM, unit),
      pieces: piecesText(run, unit),
      fractures: numberText(run.fractureCount),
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
      ...readPieces(read),
      fractureCount: read.number('fractures', { min: 0, whole: true }),
      givenTcrPct: read.number('givenTcr', { min: 0 }),
      givenScrPct: read.number('givenScr', { min: 0 }),
      givenRqdPct: read.number('givenRqd', { min: 0 }),
    }),
    exact(run, typing) {
      const depths = onKnownDepths(run, typing, otherRuns, totalDepthM, unit);
      return { ...depths, ...exactLengths(run, depths, typing, unit) };
    },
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
      const slip = longSlip(run, otherRuns, unit);
      if (slip) findings.warnings.to = slip;
      return findings;
    },
    question: (run, _values, untouched) =>
      isNew && untouched
        ? {
            title: 'Save a blank run?',
            message: `Nothing is measured in ${intervalLabel(run, unit)} yet. Once saved, it counts as logged.`,
            confirmLabel: 'Save blank run',
          }
        : null,
  };
}

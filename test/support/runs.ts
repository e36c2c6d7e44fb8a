import { blankRun } from '@/geology/intervals/runs/runForm';
import type { RunFields } from '@/records/kinds/run';

type Three = [(number | null)?, (number | null)?, (number | null)?];

/** A run with its recovered, solid and pieces lengths. */
export function measuredRun(
  fromM: number,
  toM: number,
  ...[recoveredM = null, solidM = null, piecesM = null]: Three
): RunFields {
  return { ...blankRun('hole', { fromM, toM }), recoveredM, solidM, piecesM };
}

/** A run as a log that gives only TCR, SCR and RQD imports. */
export function givenRun(
  fromM: number,
  toM: number,
  ...[givenTcrPct = null, givenScrPct = null, givenRqdPct = null]: Three
): RunFields {
  return { ...blankRun('hole', { fromM, toM }), givenTcrPct, givenScrPct, givenRqdPct };
}

import { type CoreBoxFields } from '@/records/kinds/coreBox';
import type { Findings, FormRules } from '@/util/formRules';
import type { LengthUnit } from '@/util/units';
import { depthFindings, depthValues, onKnownDepths } from '../intervalForm';
import { type Interval, intervalLabel } from '../intervals';
import { nextInterval } from '../nextInterval';
import { noRunSlip } from '../slips';
import { MOST_ROWS } from './trayRows';

type CoreBoxValues = Record<'number' | 'from' | 'to' | 'rows', string>;

const USUAL_ROWS = 4;

/** Follows the hole's last box. The first has NaN depths, which the form shows as blank. */
export function nextCoreBox(
  holeId: string,
  boxes: readonly CoreBoxFields[],
  totalDepthM: number | null,
): CoreBoxFields {
  const last = [...boxes].sort((a, b) => b.number - a.number).at(0);
  const interval = nextInterval(boxes, totalDepthM) ?? { fromM: NaN, toM: NaN };
  return { holeId, number: (last?.number ?? 0) + 1, ...interval, rows: last?.rows ?? USUAL_ROWS };
}

export function coreBoxRules(
  holeId: string,
  others: readonly CoreBoxFields[],
  totalDepthM: number | null,
  unit: LengthUnit,
  runs: readonly Interval[] = [],
): FormRules<CoreBoxFields, CoreBoxValues> {
  return {
    toValues: (box) => ({
      number: String(box.number),
      ...depthValues(box, unit),
      rows: String(box.rows),
    }),
    parse: (_values, read) => ({
      holeId,
      number: read.requiredNumber('number', 'Type the number on the box', { min: 1, whole: true }),
      fromM: read.requiredLengthM('from', 'Type the depth where the box starts'),
      toM: read.requiredLengthM('to', 'Type the depth where the box ends'),
      rows: read.requiredNumber('rows', 'Type how many rows hold core', {
        min: 1,
        max: MOST_ROWS,
        whole: true,
      }),
    }),
    exact: (box, typing) => onKnownDepths(box, typing, [...others, ...runs], totalDepthM, unit),
    check: (box) => {
      const findings: Findings<CoreBoxValues> = depthFindings(box, others, totalDepthM, 'box', unit);
      const namesake = others.find(({ number }) => number === box.number);
      if (namesake)
        findings.errors.number = `Box ${box.number} already holds ${intervalLabel(namesake, unit)}`;
      const slip = noRunSlip(box, runs, unit);
      if (slip) findings.warnings.to = slip;
      return findings;
    },
  };
}

// The collar editor's rules.
import { automaticFixQuestion } from '@/coordinates/automaticFix';
import {
  BLANK_POSITION,
  parsePosition,
  positionToValues,
  type PositionValues,
} from '@/coordinates/positionForm';
import type { CoordinateSystem } from '@/coordinates/system';

import type { HoleFields } from '@/records/kinds/hole';
import { DEFAULT_HOLE_STYLE_ID } from '@/records/kinds/markerStyle';
import { type Hole, type RecordSource } from '@/records/register';
import type { Findings, FormRules } from '@/util/formRules';
import { sameName } from '@/util/names';
import { numberText } from '@/util/typedNumber';
import { knownAsShownM, lengthLabel, lengthText, type LengthUnit } from '@/util/units';
import { isBelowTotalDepth } from '../intervals/intervals';
import { readDirection } from '../structures/typedDirection';
import { deepestRecordM } from './loggedDepth';
import { type DipValues, dipValues, readDip } from './typedDip';

export interface HoleValues extends DipValues {
  name: string;
  position: PositionValues;
  azimuth: string;
  totalDepth: string;
  coreLine: HoleFields['coreLine'];
  styleId: string;
}

interface HoleContext {
  records: RecordSource;
  /** Absent for a new hole. */
  saved?: Hole;
  system: CoordinateSystem;
  unit: LengthUnit;
}

export const BLANK_HOLE: HoleFields = {
  ...BLANK_POSITION,
  name: '',
  azimuthDeg: null,
  dipDeg: null,
  totalDepthM: null,
  coreLine: 'bottom',
  styleId: DEFAULT_HOLE_STYLE_ID,
};

// A fault that an import or a merge brought only warns, so that the rest of the collar stays editable.
function checkHole(hole: HoleFields, { records, saved, unit }: HoleContext): Findings<HoleValues> {
  const { errors, warnings }: Findings<HoleValues> = { errors: {}, warnings: {} };
  const twin = records.all('hole').find((other) => other.id !== saved?.id && sameName(other.name, hole.name));
  if (twin) {
    (hole.name === saved?.name ? warnings : errors).name =
      `There is already a hole ${twin.name}. Type another ID`;
  }
  const deepestM = saved ? deepestRecordM(records, saved.id) : 0;
  if (hole.totalDepthM === 0) errors.totalDepth = 'Type more than 0, or leave it blank while drilling';
  else if (isBelowTotalDepth(deepestM, hole.totalDepthM)) {
    (hole.totalDepthM === saved?.totalDepthM ? warnings : errors).totalDepth =
      `This hole is logged to ${lengthLabel(deepestM, unit)}. Type that or more`;
  }
  return { errors, warnings };
}

export function holeRules(context: HoleContext): FormRules<HoleFields, HoleValues> {
  const { records, saved, system, unit } = context;
  return {
    toValues: (hole) => ({
      name: hole.name,
      position: positionToValues(hole, unit),
      azimuth: numberText(hole.azimuthDeg),
      ...dipValues(hole.dipDeg),
      totalDepth: lengthText(hole.totalDepthM, unit),
      coreLine: hole.coreLine,
      styleId: hole.styleId,
    }),
    parse: (values, read) => ({
      ...parsePosition(values.position, read, system),
      name: read.requiredText('name', 'Type the hole ID'),
      azimuthDeg: readDirection(read, 'azimuth'),
      dipDeg: readDip(values, read),
      totalDepthM: read.lengthM('totalDepth', { mayBeThousands: true }),
      coreLine: values.coreLine,
      styleId: values.styleId,
    }),
    exact: ({ totalDepthM }) => ({
      totalDepthM: knownAsShownM(totalDepthM, saved ? [deepestRecordM(records, saved.id)] : [], unit),
    }),
    check: (hole) => checkHole(hole, context),
    question: (_, { position }) => (saved ? null : automaticFixQuestion(position, unit)),
  };
}

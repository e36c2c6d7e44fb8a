// The point editor's rules.
import { automaticFixQuestion } from '@/coordinates/automaticFix';
import type { Position } from '@/coordinates/position';
import {
  BLANK_POSITION,
  parsePosition,
  positionToValues,
  type PositionValues,
} from '@/coordinates/positionForm';
import type { CoordinateSystem } from '@/coordinates/system';

import { DEFAULT_POINT_STYLE_ID } from '@/records/kinds/markerStyle';
import type { PointFields } from '@/records/kinds/point';
import { NO_ROCK_CODES, type RockCodes, rockCodesOf } from '@/records/kinds/rockCodes';
import type { Point } from '@/records/register';
import type { FormRules } from '@/util/formRules';
import { namesakes, nextOwnName } from '@/util/names';
import type { LengthUnit } from '@/util/units';

export interface PointValues extends RockCodes, Pick<PointFields, 'name' | 'description' | 'styleId'> {
  position: PositionValues;
}

interface PointContext {
  points: readonly Point[];
  /** Absent for a new point. */
  saved?: Point;
  system: CoordinateSystem;
  unit: LengthUnit;
}

export function nextPointName(everLogged: readonly Point[], deviceId: string, initials: string): string {
  return nextOwnName(everLogged, deviceId, { prefix: 'P', initials });
}

export function blankPoint(name: string, position: Position = BLANK_POSITION): PointFields {
  return {
    ...position,
    name,
    ...NO_ROCK_CODES,
    description: '',
    styleId: DEFAULT_POINT_STYLE_ID,
  };
}

export function pointRules({
  points,
  saved,
  system,
  unit,
}: PointContext): FormRules<PointFields, PointValues> {
  return {
    toValues: (point) => {
      const { name, description, styleId } = point;
      const position = positionToValues(point, unit);
      return { name, ...rockCodesOf(point), description, styleId, position };
    },
    parse: ({ position, ...values }, read) => ({
      ...values,
      name: read.requiredText('name', 'Type the point ID'),
      ...parsePosition(position, read, system),
      description: read.text('description'),
    }),
    check: ({ name }) => {
      const twin = namesakes(points, name).find((point) => point.id !== saved?.id);
      if (!twin) return {};
      const message = { name: `There is already a point ${twin.name}. Type another ID` };
      // A twin that a merge brought only warns, so that the rest of the point stays editable.
      return name === saved?.name ? { warnings: message } : { errors: message };
    },
    question: (_, { position }) => (saved ? null : automaticFixQuestion(position, unit)),
  };
}

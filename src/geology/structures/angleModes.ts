// The three ways to type a plane, and the way from one to another. Each direction has a field of its own, so
// that a draft means the same whatever the device's notation is when it comes back.
import type { StructureFields } from '@/records/kinds/structure';
import { FieldReader } from '@/util/formRules';
import { numberText } from '@/util/typedNumber';
import type { SurveyedHole } from '../holes/holePath';
import {
  coreAnglesOf,
  dipDirectionOf,
  type PlaneNotation,
  planeOf,
  strikeOf,
  wrapDirection,
} from './orientation';
import { MAX_DIP_DIRECTION_DEG, readDirection } from './typedDirection';

export type AngleMode = 'dip' | 'strike' | 'core';
type AngleKey = 'dipDirDeg' | 'strikeDeg' | 'dipDeg' | 'alphaDeg' | 'betaDeg';
type AngleTexts = Partial<Record<AngleKey, string>>;
export interface AngleValues extends Record<AngleKey, string> {
  mode: AngleMode;
  /** What a change of mode filled in. While that is left as it is, the angles of `from` are the measurement. */
  carried: { from: AngleMode; texts: AngleTexts } | null;
}
type Angles = Pick<StructureFields, Exclude<AngleKey, 'strikeDeg'>>;

export const PLANE_MODES = { dipDirection: 'dip', strike: 'strike' } as const satisfies Record<
  PlaneNotation,
  AngleMode
>;

const KEYS: Record<AngleMode, AngleKey[]> = {
  dip: ['dipDirDeg', 'dipDeg'],
  strike: ['strikeDeg', 'dipDeg'],
  core: ['alphaDeg', 'betaDeg'],
};

export const NO_ANGLES: Angles = { dipDirDeg: null, dipDeg: null, alphaDeg: null, betaDeg: null };

export function angleTexts({ dipDirDeg, dipDeg, alphaDeg, betaDeg }: Angles): Record<AngleKey, string> {
  return {
    dipDirDeg: numberText(dipDirDeg),
    strikeDeg: numberText(dipDirDeg === null ? null : strikeOf(dipDirDeg)),
    dipDeg: numberText(dipDeg),
    alphaDeg: numberText(alphaDeg),
    betaDeg: numberText(betaDeg),
  };
}

/** The pair of angles that a mode shows. The others are blank. */
export function readAngles(mode: AngleMode, read: FieldReader<AngleValues>): Angles {
  if (mode === 'core')
    return { ...NO_ANGLES, alphaDeg: read.number('alphaDeg'), betaDeg: readDirection(read, 'betaDeg') };
  const dipDeg = read.number('dipDeg');
  if (mode === 'dip')
    return { ...NO_ANGLES, dipDirDeg: readDirection(read, 'dipDirDeg', MAX_DIP_DIRECTION_DEG), dipDeg };
  const strikeDeg = readDirection(read, 'strikeDeg');
  return { ...NO_ANGLES, dipDirDeg: strikeDeg === null ? null : dipDirectionOf(strikeDeg), dipDeg };
}

/** Where the angles were measured. */
interface Place {
  hole: SurveyedHole | undefined;
  depthM: number | null;
}

const toTenth = (angleDeg: number): number => Number(angleDeg.toFixed(1));

/** The plane that is typed in one mode, as the texts of another. Null where there is no such plane. */
function converted(
  values: AngleValues,
  from: AngleMode,
  to: AngleMode,
  { hole, depthM }: Place,
): AngleTexts | null {
  const plane = planeOf({ ...readAngles(from, new FieldReader(values, 'm')), depthM }, hole);
  if (!plane || (depthM === null && hole?.path.surveyed)) return null;
  const direction = hole?.path.at(depthM ?? 0);
  const core = hole && direction && coreAnglesOf(plane, { ...direction, coreLine: hole.coreLine });
  if (to === 'core' && !core) return null;
  const texts = angleTexts({
    dipDirDeg: wrapDirection(plane.dipDirDeg),
    dipDeg: toTenth(plane.dipDeg),
    alphaDeg: core ? toTenth(core.alphaDeg) : null,
    betaDeg: core ? wrapDirection(core.betaDeg) : null,
  });
  return Object.fromEntries(KEYS[to].map((key) => [key, texts[key]]));
}

const blanks = (mode: AngleMode): AngleTexts => Object.fromEntries(KEYS[mode].map((key) => [key, '']));

const holds = (values: AngleValues, texts: AngleTexts): boolean =>
  Object.entries(texts).every(([key, text]) => values[key as AngleKey] === text);

/** The mode that the angles on show were worked out from. Null where they were typed. */
function carriedFrom(values: AngleValues): AngleMode | null {
  return values.carried && holds(values, values.carried.texts) ? values.carried.from : null;
}

/** Carries the plane over to another mode. Going back with nothing typed finds the angles as they were. */
export function switchedTo(mode: AngleMode, values: AngleValues, place: Place): Partial<AngleValues> {
  const from = values.mode;
  if (carriedFrom(values) === mode) return { mode, ...blanks(from), carried: null };
  const texts = converted(values, from, mode, place);
  return { mode, ...texts, carried: { from, texts: texts ?? blanks(mode) } };
}

/** A curved hole turns the core, so angles that were carried over are worked out again at a new depth. */
export function movedTo(place: Place, values: AngleValues): Partial<AngleValues> {
  const from = carriedFrom(values);
  if (!from) return {};
  const texts = converted(values, from, values.mode, place) ?? blanks(values.mode);
  return { ...texts, carried: { from, texts } };
}

const NAMES: Record<AngleKey, string> = {
  dipDirDeg: 'dip direction',
  strikeDeg: 'strike',
  dipDeg: 'dip',
  alphaDeg: 'alpha',
  betaDeg: 'beta',
};

/** "alpha 30": angles out of sight that those on show do not stand for, and that a save would drop. */
export function droppedAngles(values: AngleValues, notation: PlaneNotation, place: Place): string {
  const hidden = values.mode === 'core' ? PLANE_MODES[notation] : 'core';
  if (converted(values, hidden, values.mode, place) && converted(values, values.mode, hidden, place))
    return '';
  return KEYS[hidden]
    .filter((key) => values[key].trim() !== '')
    .map((key) => `${NAMES[key]} ${values[key].trim()}`)
    .join(' and ');
}

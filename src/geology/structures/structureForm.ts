// The structure editor's rules. Only the pair of angles that is on show is stored, and typed
// directions are from true north.
import type { HoleFields } from '@/records/kinds/hole';
import type { StructureFields, StructureType } from '@/records/kinds/structure';
import type { Structure } from '@/records/register';
import { FieldReader, type FormRules } from '@/util/formRules';
import { numberText } from '@/util/typedNumber';
import { knownAsShownM, lengthText, type LengthUnit } from '@/util/units';
import type { SurveyedHole } from '../holes/holePath';
import type { Interval } from '../intervals/intervals';
import { noRunSlip } from '../intervals/slips';
import {
  angleTexts,
  type AngleValues,
  droppedAngles,
  movedTo,
  NO_ANGLES,
  PLANE_MODES,
  readAngles,
} from './angleModes';
import type { CompassReading } from './compass';
import { isMeasuredOnCore, type PlaneNotation, wrapDirection } from './orientation';
import { lineSlip, structureErrors } from './structureChecks';
import { readDirection } from './typedDirection';

export type StructureParent = Pick<StructureFields, 'pointId' | 'holeId'>;
/** Which pair of angles a structure stores. */
type StoredMode = 'dip' | 'core';

export interface StructureValues
  extends AngleValues, Pick<StructureFields, 'type' | 'roughness' | 'infill' | 'confidence'> {
  depthM: string;
  trendDeg: string;
  plungeDeg: string;
  widthMm: string;
  veinThicknessCm: string;
  veinMineralogy: string;
  veinDensityPerM: string;
  notes: string;
  /** What is not a vein, yet came with a vein's fields filled in, goes on showing them as they are cleared. */
  keepsVeinFields: boolean;
  /** A compass reading, with the angles that it gave. It lasts while they are left as they are. */
  reading: Pick<StructureFields, 'compass' | 'dipDirDeg' | 'dipDeg'> | null;
}

export interface StructureContext {
  parent: StructureParent;
  hole: HoleFields | undefined;
  surveyedHole?: SurveyedHole;
  /** The hole's runs. A depth outside them warns. */
  runs?: readonly Interval[];
  unit: LengthUnit;
  notation?: PlaneNotation;
  /** The mode of a structure that has no angles yet. */
  usualMode: StoredMode;
}

export function blankStructure(parent: StructureParent, type: StructureType): StructureFields {
  return {
    ...parent,
    type,
    depthM: null,
    ...NO_ANGLES,
    compass: null,
    trendDeg: null,
    plungeDeg: null,
    roughness: null,
    infill: null,
    widthMm: null,
    confidence: null,
    veinThicknessCm: null,
    veinMineralogy: '',
    veinDensityPerM: null,
    notes: '',
  };
}

function modeOf(structure: StructureFields): StoredMode | null {
  if (isMeasuredOnCore(structure)) return 'core';
  return structure.dipDeg !== null || structure.dipDirDeg !== null ? 'dip' : null;
}

type Carried = Pick<StructureFields, 'type' | 'confidence'>;

/** A blank structure with the type and the confidence of the one before it. */
export function structureAfter(parent: StructureParent, { type, confidence }: Carried): StructureFields {
  return { ...blankStructure(parent, type), confidence };
}

/** What a new structure takes from the one last logged on its point or hole. */
export function usualEntry(siblings: readonly Structure[], inHole: boolean): Carried & { mode: StoredMode } {
  let last: Structure | undefined;
  for (const sibling of siblings) if (!last || sibling.createdAt >= last.createdAt) last = sibling;
  if (!inHole) return { type: last?.type ?? 'bedding', mode: 'dip', confidence: null };
  return {
    type: last?.type ?? 'joint',
    mode: (last && modeOf(last)) ?? 'core',
    confidence: last?.confidence ?? null,
  };
}

type VeinValues = Pick<StructureValues, 'veinThicknessCm' | 'veinMineralogy' | 'veinDensityPerM'>;

function describesVein({ veinThicknessCm, veinMineralogy, veinDensityPerM }: VeinValues): boolean {
  return veinThicknessCm + veinMineralogy + veinDensityPerM !== '';
}

export function showsVeinFields(values: StructureValues): boolean {
  return values.type === 'vein' || values.keepsVeinFields || describesVein(values);
}

/** A change of type keeps all that was typed, and keeps it in sight. */
export function typeValues(
  type: StructureType,
  values: VeinValues,
): Pick<StructureValues, 'type' | 'keepsVeinFields'> {
  return { type, keepsVeinFields: type !== 'vein' && describesVein(values) };
}

/** A typed depth, with the angles that follow it. */
export function valuesAtDepth(
  depthText: string,
  values: StructureValues,
  { surveyedHole, unit }: Pick<StructureContext, 'surveyedHole' | 'unit'>,
): Partial<StructureValues> {
  const typed = { depthM: depthText };
  const depthM = new FieldReader(typed, unit).lengthM('depthM');
  return { ...typed, ...movedTo({ hole: surveyedHole, depthM }, values) };
}

export function readingValues(reading: CompassReading, notation: PlaneNotation): Partial<StructureValues> {
  const { dipDirDeg, strikeDeg, dipDeg } = angleTexts({ ...NO_ANGLES, ...reading });
  return { mode: PLANE_MODES[notation], reading, dipDirDeg, strikeDeg, dipDeg };
}

/** A crushed fault zone has no angle to measure, but an empty form must not make a record. */
function isEmpty(structure: StructureFields): boolean {
  const { trendDeg, plungeDeg, roughness, infill, widthMm, notes } = structure;
  return (
    modeOf(structure) === null &&
    notes === '' &&
    (trendDeg ?? plungeDeg ?? roughness ?? infill ?? widthMm) === null
  );
}

export function structureRules(context: StructureContext): FormRules<StructureFields, StructureValues> {
  const { parent, hole, surveyedHole, runs = [], unit, notation = 'dipDirection', usualMode } = context;
  return {
    toValues(structure) {
      const { roughness, infill, confidence, compass, dipDirDeg, dipDeg } = structure;
      const vein = {
        veinThicknessCm: numberText(structure.veinThicknessCm),
        veinMineralogy: structure.veinMineralogy,
        veinDensityPerM: numberText(structure.veinDensityPerM),
      };
      return {
        ...typeValues(structure.type, vein),
        mode: (modeOf(structure) ?? usualMode) === 'core' ? 'core' : PLANE_MODES[notation],
        depthM: lengthText(structure.depthM, unit),
        ...angleTexts(structure),
        carried: null,
        trendDeg: numberText(structure.trendDeg),
        plungeDeg: numberText(structure.plungeDeg),
        roughness,
        infill,
        widthMm: numberText(structure.widthMm),
        confidence,
        ...vein,
        notes: structure.notes,
        reading: compass && {
          compass,
          dipDirDeg: dipDirDeg === null ? null : wrapDirection(dipDirDeg),
          dipDeg,
        },
      };
    },

    parse({ type, mode, reading, roughness, infill, confidence }, read) {
      const angles = readAngles(mode, read);
      const asRead =
        reading?.dipDirDeg === angles.dipDirDeg && numberText(reading.dipDeg) === numberText(angles.dipDeg);
      const structure: StructureFields = {
        ...parent,
        type,
        depthM: parent.holeId === null ? null : read.lengthM('depthM'),
        ...angles,
        compass: asRead ? reading.compass : null,
        trendDeg: readDirection(read, 'trendDeg'),
        plungeDeg: read.number('plungeDeg'),
        roughness,
        infill,
        widthMm: read.number('widthMm'),
        confidence,
        veinThicknessCm: read.number('veinThicknessCm'),
        veinMineralogy: read.text('veinMineralogy'),
        veinDensityPerM: read.number('veinDensityPerM'),
        notes: read.text('notes'),
      };
      if (isEmpty(structure))
        read.fail(mode === 'core' ? 'alphaDeg' : 'dipDeg', 'Type the angle, or a note if there is none');
      return structure;
    },

    exact({ depthM }) {
      const knownM = [hole?.totalDepthM ?? null, ...runs.flatMap(({ fromM, toM }) => [fromM, toM])];
      return { depthM: knownAsShownM(depthM, knownM, unit) };
    },

    check(structure) {
      const offRuns = structure.depthM !== null && noRunSlip(structure.depthM, runs, unit);
      const offPlane = lineSlip(structure, surveyedHole);
      return {
        errors: structureErrors(structure, hole, unit, notation),
        warnings: { ...(offRuns && { depthM: offRuns }), ...(offPlane && { trendDeg: offPlane }) },
      };
    },

    question({ depthM }, values) {
      const dropped = droppedAngles(values, notation, { hole: surveyedHole, depthM });
      if (!dropped) return null;
      return {
        title: `Save without ${dropped}?`,
        message: 'A structure keeps one pair of angles, and those on show do not stand for the others.',
        confirmLabel: 'Save without',
      };
    },
  };
}

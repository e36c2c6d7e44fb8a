// The structure editor's rules. Only the pair of angles that is on show is stored, and typed
// directions are from true north.
import type { HoleFields } from '@/records/kinds/hole';
import type { StructureFields, StructureType } from '@/records/kinds/structure';
import type { Structure } from '@/records/register';
import type { FieldReader, FormRules } from '@/util/formRules';
import { numberText } from '@/util/typedNumber';
import { knownAsShownM, lengthText, type LengthUnit } from '@/util/units';
import type { CompassReading } from './compass';
import { isMeasuredOnCore, wrapDirection } from './orientation';
import { structureErrors } from './structureChecks';

export type AngleMode = 'dip' | 'core';
type StructureParent = Pick<StructureFields, 'pointId' | 'holeId'>;

export interface StructureValues {
  type: StructureType;
  mode: AngleMode;
  depthM: string;
  dipDirDeg: string;
  dipDeg: string;
  alphaDeg: string;
  betaDeg: string;
  veinThicknessCm: string;
  veinMineralogy: string;
  veinDensityPerM: string;
  notes: string;
  /** An imported joint or fault may describe its infill here, and editing it must not drop that. */
  keepsVeinFields: boolean;
  /** A compass reading, with the angles that it gave. It lasts while they are left as they are. */
  reading: Pick<StructureFields, 'compass' | 'dipDirDeg' | 'dipDeg'> | null;
}

interface StructureContext {
  parent: StructureParent;
  hole: HoleFields | undefined;
  unit: LengthUnit;
  /** The mode of a structure that has no angles yet. */
  usualMode: AngleMode;
}

export function blankStructure(parent: StructureParent, type: StructureType): StructureFields {
  return {
    ...parent,
    type,
    depthM: null,
    dipDeg: null,
    dipDirDeg: null,
    alphaDeg: null,
    betaDeg: null,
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

function modeOf(structure: StructureFields): AngleMode | null {
  if (isMeasuredOnCore(structure)) return 'core';
  return structure.dipDeg !== null || structure.dipDirDeg !== null ? 'dip' : null;
}

/** A new structure starts with the type and mode last logged on its point or hole. */
export function usualEntry(
  siblings: readonly Structure[],
  inHole: boolean,
): { type: StructureType; mode: AngleMode } {
  let last: Structure | undefined;
  for (const sibling of siblings) if (!last || sibling.createdAt >= last.createdAt) last = sibling;
  if (!inHole) return { type: last?.type ?? 'bedding', mode: 'dip' };
  return { type: last?.type ?? 'joint', mode: (last && modeOf(last)) ?? 'core' };
}

export function showsVeinFields({ type, keepsVeinFields }: StructureValues): boolean {
  return type === 'vein' || keepsVeinFields;
}

export function readingValues(reading: CompassReading): Partial<StructureValues> {
  return {
    mode: 'dip',
    reading,
    dipDirDeg: numberText(reading.dipDirDeg),
    dipDeg: numberText(reading.dipDeg),
  };
}

function readDirection(read: FieldReader<StructureValues>, key: 'dipDirDeg' | 'betaDeg'): number | null {
  const typed = read.number(key);
  return typed === null ? null : wrapDirection(typed);
}

export function structureRules({
  parent,
  hole,
  unit,
  usualMode,
}: StructureContext): FormRules<StructureFields, StructureValues> {
  return {
    toValues: (structure) => ({
      type: structure.type,
      mode: modeOf(structure) ?? usualMode,
      depthM: lengthText(structure.depthM, unit),
      dipDirDeg: numberText(structure.dipDirDeg),
      dipDeg: numberText(structure.dipDeg),
      alphaDeg: numberText(structure.alphaDeg),
      betaDeg: numberText(structure.betaDeg),
      veinThicknessCm: numberText(structure.veinThicknessCm),
      veinMineralogy: structure.veinMineralogy,
      veinDensityPerM: numberText(structure.veinDensityPerM),
      notes: structure.notes,
      keepsVeinFields:
        structure.type !== 'vein' &&
        (structure.veinThicknessCm !== null ||
          structure.veinDensityPerM !== null ||
          structure.veinMineralogy !== ''),
      reading: structure.compass && {
        compass: structure.compass,
        dipDirDeg: structure.dipDirDeg === null ? null : wrapDirection(structure.dipDirDeg),
        dipDeg: structure.dipDeg,
      },
    }),

    parse(values, read) {
      const structure = blankStructure(parent, values.type);
      if (parent.holeId !== null) structure.depthM = read.lengthM('depthM');
      if (values.mode === 'core') {
        structure.alphaDeg = read.number('alphaDeg');
        structure.betaDeg = readDirection(read, 'betaDeg');
      } else {
        structure.dipDirDeg = readDirection(read, 'dipDirDeg');
        structure.dipDeg = read.number('dipDeg');
        const { reading } = values;
        const asRead =
          reading?.dipDirDeg === structure.dipDirDeg &&
          numberText(reading.dipDeg) === numberText(structure.dipDeg);
        if (asRead) structure.compass = reading.compass;
      }
      if (showsVeinFields(values)) {
        structure.veinThicknessCm = read.number('veinThicknessCm');
        structure.veinMineralogy = read.text('veinMineralogy');
        structure.veinDensityPerM = read.number('veinDensityPerM');
      }
      structure.notes = read.text('notes');

      // A crushed fault zone has no angle to measure, but an empty form must not make a record.
      if (modeOf(structure) === null && structure.notes === '') {
        read.fail(
          values.mode === 'core' ? 'alphaDeg' : 'dipDeg',
          'Type the angle, or a note if there is none',
        );
      }
      return structure;
    },

    exact: ({ depthM }) => ({ depthM: knownAsShownM(depthM, [hole?.totalDepthM ?? null], unit) }),

    check: (structure) => ({ errors: structureErrors(structure, hole, unit) }),
  };
}

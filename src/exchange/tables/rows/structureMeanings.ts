// The columns that describe a structure, and the words for its type.
import { STRUCTURE_CODE_FIELDS } from '@/records/kinds/code';
import type { StructureType } from '@/records/kinds/structure';

import { meaning } from '../reading/meaning';
import type { Reading } from '../reading/reading';
import type { FileColumn } from '../sheet/sheet';
import { says } from '../sheet/words';
import { codeMeaning } from './codeColumns';
import { FROM_A_NORTH, northDrawback, ROW_NORTH } from './position/north';

const TYPE_WORDS: [StructureType, RegExp][] = [
  ['bedding', /^(bedding|beds?|bdg?|bg|b|s0|so)$/],
  ['joint', /^(joints?|jointing|jnt|jt|jn|j)\d*$/],
  ['fault', /^(faults?|flt|ft|fz|f)$/],
  ['shear', /^(shears?|shearzone|shr|sh|sz)$/],
  ['vein', /^(veins?|veinlets?|veining|vn|v)\d*$/],
  ['foliation', /^(foliation|foln?|fo|s[1-4])$/],
];

export function typeNamed(text: string): StructureType {
  const firstWord = /[a-z0-9]+/.exec(text.toLowerCase())?.[0] ?? '';
  return TYPE_WORDS.find(([, words]) => words.test(firstWord))?.[0] ?? 'other';
}

export const namesStructures = (column: FileColumn): boolean =>
  says(column, 'structure') ||
  (says(column, 'type code') && column.values.shareThat((text) => typeNamed(text) !== 'other') > 0.3);

export const COMPASS_POINTS = 'n nne ne ene e ese se sse s ssw sw wsw w wnw nw nnw'.split(' ');

const angle = { unit: 'deg', beside: 'structure true core' } as const;
const direction = { unit: 'deg', beside: `structure line ${FROM_A_NORTH}`, drawback: northDrawback } as const;

export const STRUCTURE_MEANINGS = [
  meaning('type', 'Type of structure', 'structure type, type!, structure!, fracture type, code!', {
    beside: 'code name class 1',
    confirm: (column) => !column.values.areNumbers && (says(column, 'type') || namesStructures(column)),
  }),
  meaning('dip', 'Dip', 'dip, inclination!', angle),
  meaning('dip_dir', 'Dip direction', 'dip direction, dip azimuth, dd!, azimuth!, direction!', direction),
  meaning('strike', 'Strike', 'strike', { ...direction, beside: `${direction.beside} azimuth direction` }),
  meaning('dip_side', 'Side that it dips to', 'quadrant, dip direction, direction!, dd!', {
    beside: 'dip direction',
    confirm: ({ values }) => values.shareThat((text) => COMPASS_POINTS.includes(text.toLowerCase())) > 0.5,
  }),
  meaning('alpha', 'Alpha', 'alpha, core axis', {
    ...angle,
    beside: 'structure core to dip',
    drawback: () => -2,
  }),
  meaning('beta', 'Beta', 'beta', angle),
  meaning('trend', 'Trend', 'trend, plunge direction, plunge azimuth', direction),
  meaning('plunge', 'Plunge', 'plunge', { ...angle, beside: 'line' }),
  ...STRUCTURE_CODE_FIELDS.map((field) => codeMeaning(field)),
  meaning('width_mm', 'Width', 'width', {
    unit: 'mm',
    beside: 'structure joint fracture infill',
    confirm: ({ values }) => values.areNumbers,
  }),
  meaning('confidence', 'Orientation confidence', 'confidence', { beside: 'orientation line' }),
  meaning('vein_thickness_cm', 'Vein thickness', 'vein thickness, vein width, thickness@!', { unit: 'cm' }),
  meaning('vein_mineralogy', 'Vein mineralogy', 'vein mineralogy, mineralogy!'),
  meaning('vein_density_per_m', 'Veins per metre', 'vein density, vein other@', {
    unit: 'count',
    beside: 'other',
  }),
  ROW_NORTH,
];

export const hasPlaneOrLine = ({ has }: Reading): boolean =>
  (has('dip') && (has('dip_dir') || has('strike'))) || (has('trend') && has('plunge'));

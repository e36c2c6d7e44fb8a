// The sides of a conflict, field by field, in the words and the unit of the forms.
import { codeWithLabel } from '@/geology/codes/codeLists';
import { recordTitle } from '@/geology/recordTitle';
import { DIRECTION_NAMES, directionIn, type PlaneNotation } from '@/geology/structures/orientation';
import { agreeOn, fieldGroupsOf, valueIn } from '@/records/fieldChanges';
import { CODE_FIELDS, type CodeField } from '@/records/kinds/code';
import { FRACTURE_CLASSES } from '@/records/kinds/domain';
import { BUILT_IN_STYLES } from '@/records/kinds/markerStyle';
import { SAMPLE_TYPE_LABELS } from '@/records/kinds/sample';
import { STRUCTURE_TYPE_LABELS } from '@/records/kinds/structure';
import type { PackedVertices } from '@/records/kinds/track';
import type { AnyRecord } from '@/records/register';
import type { OpenProject } from '@/storage/project/openProject';
import { lengthLabel, type LengthUnit } from '@/util/units';
import { capitalised } from '@/util/wording';

export interface ComparedField {
  /** Of the field, or of the group of fields that differ together. */
  name: string;
  label: string;
  texts: string[];
  differs: boolean;
}

const BLANK = '–';

/** A key's ending is its unit. Lengths, which end in M, follow the user's setting. */
const KEY = /^(.+?)(PerM|Mm|M|Cm|Kg|Deg|Pct|Px|Id)?$/;
const UNITS: Record<string, string> = {
  PerM: ' per m',
  Mm: ' mm',
  Cm: ' cm',
  Kg: ' kg',
  Deg: '°',
  Pct: ' %',
  Px: ' px',
};

/** Where the key's own words will not do. */
const LABELS: Record<string, string> = {
  lat: 'Latitude',
  lon: 'Longitude',
  elevM: 'Elevation',
  source: 'Position from',
  styleId: 'Marker style',
  crs: 'Coordinate system',
  coreLine: 'Orientation line',
  magneticDipDirDeg: 'Magnetic dip direction',
  extraLithology: 'Also',
  extraMineralization: 'Also',
  extraAlteration: 'Also',
  intervalId: 'Linked interval',
  ownerId: 'Belongs to',
  givenTcrPct: 'TCR, as imported',
  givenScrPct: 'SCR, as imported',
  givenRqdPct: 'RQD, as imported',
  typedRqdPct: 'RQD, as typed',
  ...Object.fromEntries(FRACTURE_CLASSES.map(({ key, label }) => [key, `Fractures, ${label}`])),
};
const CHOICES: Record<string, Record<string, string>> = {
  type: { ...STRUCTURE_TYPE_LABELS, ...SAMPLE_TYPE_LABELS },
  source: { gps: 'GPS', manual: 'Typed' },
  styleId: Object.fromEntries(BUILT_IN_STYLES.map(({ id, name }) => [id, name])),
};

function labelOf(key: string): string {
  return LABELS[key] ?? capitalised(KEY.exec(key)![1].replace(/[A-Z]/g, ' $&').toLowerCase());
}

function textOf(project: OpenProject, key: string, value: unknown, unit: LengthUnit): string {
  if (value === null || value === undefined || value === '') return BLANK;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (key === 'vertices') return `${(value as PackedVertices).count} in all`;
  if (Array.isArray(value))
    return value.some((item) => typeof item === 'object')
      ? `${value.length} in all`
      : value.map((item) => textOf(project, key, item, unit)).join(', ') || BLANK;
  if (typeof value === 'object')
    return Object.entries(value)
      .map(([part, item]) => `${labelOf(part)}: ${textOf(project, part, item, unit)}`)
      .join('\n');
  const ending = KEY.exec(key)![2];
  if (typeof value === 'number')
    return ending === 'M' ? lengthLabel(value, unit) : `${Number(value.toFixed(8))}${UNITS[ending] ?? ''}`;

  const text = String(value);
  if (CODE_FIELDS.includes(key as CodeField))
    return codeWithLabel(key as CodeField, text, project.all('code'));
  const linked = ending === 'Id' ? project.index.find(text) : undefined;
  if (!linked) return CHOICES[key]?.[text] ?? text;
  if ('name' in linked) return linked.name;
  return linked.purged ? 'Purged' : capitalised(recordTitle(linked, unit));
}

/** Each field that holds something. Those that differ come first, with the fields that belong to them. */
export function comparedFields(
  project: OpenProject,
  sides: readonly AnyRecord[],
  unit: LengthUnit,
  notation: PlaneNotation = 'dipDirection',
): ComparedField[] {
  const nameOf = (key: string): string => (key === 'dipDirDeg' ? DIRECTION_NAMES[notation] : labelOf(key));
  const valueOf = (side: AnyRecord, key: string): unknown =>
    side.kind === 'structure' && key === 'dipDirDeg'
      ? directionIn(notation, side.dipDirDeg ?? null)
      : valueIn(side, key);
  const compared = (name: string, keys: readonly string[], differs: boolean): ComparedField => {
    const linesOf = (side: AnyRecord): string[] =>
      keys.flatMap((key) => {
        const text = textOf(project, key, valueOf(side, key), unit);
        if (text === BLANK) return [];
        return nameOf(key) === nameOf(name) ? text : `${nameOf(key)}: ${text}`;
      });
    return {
      name,
      label: nameOf(name),
      differs,
      texts: sides.map((side) => linesOf(side).join('\n') || BLANK),
    };
  };
  return fieldGroupsOf(sides)
    .flatMap(({ name, keys }) =>
      sides.every((side) => agreeOn(keys, side, sides[0]))
        ? keys.map((key) => compared(key, [key], false))
        : compared(name, keys, true),
    )
    .filter(({ texts, differs }) => differs || texts[0] !== BLANK)
    .sort((a, b) => Number(b.differs) - Number(a.differs));
}

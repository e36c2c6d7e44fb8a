// The sides of a conflict, field by field, in the words and the unit of the forms.
import sameContent from 'fast-deep-equal';

import { codeWithLabel } from '@/geology/codes/codeLists';
import { recordTitle } from '@/geology/recordTitle';
import { CODE_FIELDS, type CodeField } from '@/records/kinds/code';
import { FRACTURE_CLASSES } from '@/records/kinds/domain';
import { BUILT_IN_STYLES } from '@/records/kinds/markerStyle';
import { SAMPLE_TYPE_LABELS } from '@/records/kinds/sample';
import { STRUCTURE_TYPE_LABELS } from '@/records/kinds/structure';
import { type AnyRecord, fieldsOf } from '@/records/register';
import type { OpenProject } from '@/storage/project/openProject';
import { lengthLabel, type LengthUnit } from '@/util/units';
import { capitalised } from '@/util/wording';

interface ComparedField {
  label: string;
  texts: string[];
  differs: boolean;
}

const BLANK = '–';

/** A key's ending is its unit. Lengths, which end in M, follow the user's setting. */
const KEY = /^(.+?)(PerM|M|Cm|Kg|Deg|Pct|Px|Id)?$/;
const UNITS: Record<string, string> = {
  PerM: ' per m',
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
  dipDirDeg: 'Dip direction',
  magneticDipDirDeg: 'Magnetic dip direction',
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
  if (Array.isArray(value))
    return value.some((item) => typeof item === 'object')
      ? `${value.length} in all`
      : value.join(', ') || BLANK;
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

/** Each field that holds something, with those that differ first. */
export function comparedFields(
  project: OpenProject,
  sides: readonly AnyRecord[],
  unit: LengthUnit,
): ComparedField[] {
  const contents = sides.map((side) => fieldsOf(side) as Record<string, unknown>);
  // An optional field may be on one side only.
  return [...new Set(contents.flatMap(Object.keys))]
    .map((key) => ({
      label: labelOf(key),
      texts: contents.map((content) => textOf(project, key, content[key], unit)),
      differs: contents.some((content) => !sameContent(content[key], contents[0][key])),
    }))
    .filter(({ texts }) => texts.some((text) => text !== BLANK))
    .sort((a, b) => Number(b.differs) - Number(a.differs));
}

import { findCode } from '@/geology/codes/codeLists';
import { ROCK_CODE_FIELDS, type CodeField } from '@/records/kinds/code';
import { DEFAULT_POINT_STYLE_ID } from '@/records/kinds/markerStyle';
import type { PointFields } from '@/records/kinds/point';
import { NO_ROCK_CODES } from '@/records/kinds/rockCodes';

import { BARE_NAMES, type Cells, column } from '../columns';
import { importKey, type Staging } from '../importing/staging';
import type { ExportTable, ImportTable } from '../table';
import { derivedCells, POSITION_COLUMNS, positionCells, readPosition, siteRules } from './positionColumns';

export const POINT_ID_ALIASES =
  'pointid point pointname pointno stationid station siteid site outcrop waypoint';

function pointCells(point: PointFields): Cells {
  const { name, lithology, mineralization, alteration, weathering, description } = point;
  return {
    point_id: name,
    ...positionCells(point),
    lithology,
    mineralization,
    alteration,
    weathering,
    description,
  };
}

/** The code as its list spells it, if it is listed. */
function listedCode(field: CodeField, code: string, staging: Staging): string | undefined {
  return findCode(field, code, staging.all('code'))?.code;
}

/** An unknown code becomes a custom code, spelled as it first appears. */
function addCustomCodes(points: readonly PointFields[], staging: Staging): string[] {
  const added = new Map<string, { field: CodeField; code: string }>();
  for (const point of points) {
    for (const field of ROCK_CODE_FIELDS) {
      const code = point[field];
      if (code === null || listedCode(field, code, staging)) continue;
      const key = `${field} ${importKey(code)}`;
      if (!added.has(key)) added.set(key, { field, code });
      point[field] = added.get(key)!.code;
    }
  }
  for (const [key, { field, code }] of added) {
    let place = 0;
    while (staging.isTaken('code', staging.idFor('code', key, place))) place += 1;
    staging.add('code', staging.idFor('code', key, place), { field, code, label: '' });
  }
  const codes = [...added.values()].map(({ code }) => code);
  const more = codes.length > 10 ? ` and ${codes.length - 10} more` : '';
  return codes.length > 0 ? [`New custom codes: ${codes.slice(0, 10).join(', ')}${more}.`] : [];
}

export const pointsTable: ExportTable & ImportTable<'point'> = {
  name: 'points',
  title: 'Points',
  kind: 'point',
  columns: [
    column('point_id', 'text', `${POINT_ID_ALIASES} ${BARE_NAMES.join(' ')}`),
    ...POSITION_COLUMNS,
    column('lithology', 'text', 'lithology lith lithcode litho rocktype rock'),
    column('mineralization', 'text', 'mineralization mineralisation mincode'),
    column('alteration', 'text', 'alteration altcode'),
    column('weathering', 'text', 'weathering weath weathcode'),
    column('description', 'text', 'description desc notes comments comment remarks'),
    column('flags', 'text'),
  ],
  batches: (source) =>
    source.sites('point').map((point) => () => [{ ...pointCells(point), ...derivedCells(point, source) }]),

  ...siteRules('point_id', 'points'),
  read(row, staging) {
    const code = (field: CodeField): string | null =>
      row.text(field) === '' ? null : (listedCode(field, row.text(field), staging) ?? row.text(field));
    return {
      name: row.requiredText('point_id'),
      ...readPosition(row, staging.system),
      ...NO_ROCK_CODES,
      lithology: code('lithology'),
      mineralization: code('mineralization'),
      alteration: code('alteration'),
      weathering: code('weathering'),
      description: row.text('description'),
      styleId: DEFAULT_POINT_STYLE_ID,
    };
  },
  cells: pointCells,
  finish: addCustomCodes,
};

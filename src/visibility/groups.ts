// A group sorts records by one property. A record with no value falls under NO_VALUE, and one with
// several values shows while any of them is on.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { codeWithLabel } from '@/geology/codes/codeLists';
import {
  type HoleSummary,
  LOGGING_STATE_LABELS,
  LOGGING_STATES,
  summariseHole,
} from '@/geology/holes/holeSummary';
import { RQD_CLASS_LABELS, RQD_CLASSES, rqdClassOf } from '@/geology/intervals/runs/recovery';
import { CODE_FIELD_LABELS, ROCK_CODE_FIELDS } from '@/records/kinds/code';
import { markerStylesOf } from '@/records/kinds/markerStyle';
import { STRUCTURE_TYPE_LABELS, STRUCTURE_TYPES } from '@/records/kinds/structure';
import type { Hole, Point, RecordSource } from '@/records/register';
import { compareNames } from '@/util/names';

import type { Marker, MarkerKind } from './view';

export const NO_VALUE = '';

export interface Group<M extends Marker = Marker> {
  /** Stored in views: never rename one. */
  key: string;
  title: string;
  /** Every record has a value, so the group needs no "(none)" row. */
  alwaysSet?: boolean;
  valuesOf(marker: M, source: RecordSource): string | null | string[];
  labelOf(value: string, source: RecordSource): string;
  /** The value in a reason, where the label would be long. */
  shortLabelOf?(value: string): string;
  /** By label where absent. */
  compare?(a: string, b: string): number;
}

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

/** YYYY-MM-DD in the phone's time zone. By hand, as date-fns is too slow for 10,000 records without a JIT. */
export function localDay(time: string | number): string {
  const date = new Date(time);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

export function dayLabel(day: string): string {
  return format(parseISO(day), 'd MMM yyyy');
}

export function summaryOf(hole: Hole, source: RecordSource): HoleSummary {
  return summariseHole(source.childrenOf('run', hole.id), hole);
}

function fixedValues(
  order: readonly string[],
  labels: Record<string, string>,
): Pick<Group, 'labelOf' | 'compare'> {
  return {
    labelOf: (value) => labels[value] ?? value,
    compare: (a, b) => order.indexOf(a) - order.indexOf(b),
  };
}

const codeGroups = ROCK_CODE_FIELDS.map((field): Group<Point> => ({
  key: field,
  title: CODE_FIELD_LABELS[field],
  valuesOf: (point) => point[field],
  labelOf: (code, source) => codeWithLabel(field, code, source.all('code')),
  shortLabelOf: (code) => code,
}));

const structureType: Group = {
  key: 'structureType',
  title: 'Structure type',
  valuesOf: (marker, source) => source.childrenOf('structure', marker.id).map((structure) => structure.type),
  ...fixedValues(STRUCTURE_TYPES, STRUCTURE_TYPE_LABELS),
};

const style: Group = {
  key: 'style',
  title: 'Marker style',
  alwaysSet: true,
  valuesOf: (marker) => marker.styleId,
  labelOf: (id, source) =>
    markerStylesOf(source.all('markerStyle')).find((known) => known.id === id)?.name ?? 'Deleted style',
};

const day: Group = {
  key: 'day',
  title: 'Day logged',
  alwaysSet: true,
  valuesOf: (marker) => localDay(marker.createdAt),
  labelOf: dayLabel,
  compare: (a, b) => compareNames(b, a),
};

const device: Group = {
  key: 'device',
  title: 'Device',
  alwaysSet: true,
  valuesOf: (marker) => marker.createdBy,
  labelOf: (id, source) => source.get('device', id)?.name ?? id,
};

const positionSource: Group = {
  key: 'source',
  title: 'GPS or manual',
  alwaysSet: true,
  valuesOf: (marker) => marker.source,
  ...fixedValues(['gps', 'manual'], { gps: 'GPS', manual: 'Manual' }),
};

const rqdClass: Group<Hole> = {
  key: 'rqdClass',
  title: 'RQD class',
  valuesOf(hole, source) {
    const { rqdPct } = summaryOf(hole, source);
    return rqdPct === null ? null : rqdClassOf(rqdPct);
  },
  ...fixedValues(RQD_CLASSES, RQD_CLASS_LABELS),
};

const loggingState: Group<Hole> = {
  key: 'loggingState',
  title: 'Logging state',
  alwaysSet: true,
  valuesOf: (hole, source) => summaryOf(hole, source).state,
  ...fixedValues(LOGGING_STATES, LOGGING_STATE_LABELS),
};

export const GROUPS: Record<MarkerKind, readonly Group[]> = {
  point: [...codeGroups, structureType, style, day, device, positionSource],
  hole: [rqdClass, loggingState, structureType, style, day, device],
};

export function valueLabel(group: Group, value: string, source: RecordSource): string {
  return value === NO_VALUE ? '(none)' : group.labelOf(value, source);
}

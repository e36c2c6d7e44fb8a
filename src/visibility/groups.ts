// A group sorts records by one property. A record may have several values, from its own codes or from
// what is logged under it, and one with none falls under NO_VALUE.
import { codeWithLabel } from '@/geology/codes/codeLists';
import { LOGGING_STATE_LABELS, LOGGING_STATES, summariseHole } from '@/geology/holes/holeSummary';
import { RQD_CLASS_LABELS, RQD_CLASSES, rqdClassOf } from '@/geology/intervals/runs/recovery';
import { CODE_FIELD_LABELS, ROCK_CODE_FIELDS } from '@/records/kinds/code';
import { STRENGTH_GRADES, STRENGTHS } from '@/records/kinds/domain';
import { markerStylesOf, styleOrDefault } from '@/records/kinds/markerStyle';
import { codesOf } from '@/records/kinds/rockCodes';
import { SAMPLE_STATUSES } from '@/records/kinds/sample';
import { STRUCTURE_TYPE_LABELS, STRUCTURE_TYPES } from '@/records/kinds/structure';
import type { Domain, Hole, Point, RecordSource } from '@/records/register';
import { compareNames } from '@/util/names';
import { capitalised } from '@/util/wording';

import { dayLabel } from './logs/days';
import type { MarkerLog, Reach, Work } from './logs/markerLog';
import { MARKER_KINDS, type MarkerKind } from './view';

export const NO_VALUE = '';

export interface Group {
  /** Stored in views: never rename one. */
  key: string;
  title: string;
  /** Every record has a value, so the group needs no "(none)" row. */
  alwaysSet?: boolean;
  /** The kinds whose records have one value at most, so that "any or all" does not arise. */
  singleFor?: readonly MarkerKind[];
  /** It looks only at the depth window and, unless it is what chooses it, the chosen rock. */
  followsWindow?: boolean;
  /** Listed in this order, whether or not a record has them. */
  fixedValues?: readonly string[];
  /** At least one, each once, and the main one first. */
  valuesOf(log: MarkerLog, reach: Reach): readonly string[];
  /** For a group that is asked of one domain, or one piece of work, together with others. */
  valuesOfRock?(rock: Domain | Point): readonly string[];
  valuesOfWork?(work: Work): readonly string[];
  /** Its values occur together, so "all" means in one domain. Otherwise it means anywhere in the hole. */
  assemblage?: boolean;
  labelOf(value: string, source: RecordSource): string;
  /** The value in a reason, where the label would be long. */
  shortLabelOf?(value: string): string;
  /** By label where absent. */
  compare?(a: string, b: string): number;
}

const NONE = [NO_VALUE];

/** The values of some items, the one with most weight first and NO_VALUE last. */
function byWeight<T>(
  items: readonly T[],
  valuesOf: (item: T) => readonly string[],
  weightOf?: (item: T) => number,
): readonly string[] {
  if (items.length < 2) return items.length === 0 ? NONE : valuesOf(items[0]);
  const weights = new Map<string, number>();
  items.forEach((item) => {
    const weight = weightOf ? weightOf(item) : 1;
    valuesOf(item).forEach((value) =>
      weights.set(value, value === NO_VALUE ? -Infinity : (weights.get(value) ?? 0) + weight),
    );
  });
  return Array.from(weights.keys()).sort((a, b) => weights.get(b)! - weights.get(a)!);
}

function fixed(
  values: readonly string[],
  labelOf: (value: never) => string | undefined,
): Pick<Group, 'fixedValues' | 'labelOf' | 'compare'> {
  return {
    fixedValues: values,
    labelOf: (value) => labelOf(value as never) ?? value,
    compare: (a, b) => values.indexOf(a) - values.indexOf(b),
  };
}

/** A hole's main value is the one that fills most of the window. */
function ofRock(
  codesOfRock: (rock: Domain | Point) => readonly string[],
): Pick<Group, 'followsWindow' | 'valuesOf' | 'valuesOfRock'> {
  const valuesOfRock = (rock: Domain | Point): readonly string[] => {
    const codes = codesOfRock(rock);
    return codes.length === 0 ? NONE : codes;
  };
  return {
    followsWindow: true,
    valuesOfRock,
    valuesOf(log, reach) {
      const { fromM: topM = 0, toM: bottomM = Infinity } = reach.window ?? {};
      return byWeight(
        log.rock(reach),
        valuesOfRock,
        (rock) => Math.min((rock as Domain).toM, bottomM) - Math.max((rock as Domain).fromM, topM),
      );
    },
  };
}

const codeGroups = ROCK_CODE_FIELDS.map((field): Group => ({
  key: field,
  title: CODE_FIELD_LABELS[field],
  ...ofRock((rock) => codesOf(rock, field)),
  singleFor: field === 'weathering' ? ['point'] : [],
  assemblage: field === 'mineralization' || field === 'alteration',
  labelOf: (code, source) => codeWithLabel(field, code, source.all('code')),
  shortLabelOf: (code) => code,
}));

const strength: Group = {
  key: 'strength',
  title: 'Strength',
  ...ofRock((rock) => (rock.kind === 'domain' && rock.strength ? [rock.strength] : NONE)),
  ...fixed(
    STRENGTHS,
    (grade: keyof typeof STRENGTH_GRADES) => `${grade} ${STRENGTH_GRADES[grade]?.label ?? ''}`,
  ),
  shortLabelOf: (grade) => grade,
};

const structureType: Group = {
  key: 'structureType',
  title: 'Structure type',
  followsWindow: true,
  valuesOf: (log, reach) => byWeight(log.structures(reach), ({ type }) => [type]),
  ...fixed(STRUCTURE_TYPES, (type) => STRUCTURE_TYPE_LABELS[type]),
};

const sampleStatus: Group = {
  key: 'sampleStatus',
  title: 'Sample status',
  followsWindow: true,
  // The least advanced comes first, as it is what is still to do.
  valuesOf(log, reach) {
    const samples = log.samples(reach);
    return samples.length === 0
      ? NONE
      : SAMPLE_STATUSES.filter((status) => samples.some((sample) => sample.status === status));
  },
  ...fixed(SAMPLE_STATUSES, capitalised),
};

const style: Group = {
  key: 'style',
  title: 'Marker style',
  singleFor: MARKER_KINDS,
  alwaysSet: true,
  valuesOf: ({ marker: { styleId, kind } }, { source, ownFieldsOnly }) => [
    ownFieldsOnly ? styleId : styleOrDefault(markerStylesOf(source.all('markerStyle')), styleId, kind).id,
  ],
  labelOf: (id, source) =>
    markerStylesOf(source.all('markerStyle')).find((known) => known.id === id)?.name ?? 'Deleted style',
};

const latestFirst = (a: string, b: string): number => compareNames(b, a);

const day: Group = {
  key: 'day',
  title: 'Day logged',
  alwaysSet: true,
  valuesOf: (log, reach) => [...new Set(log.work(reach).map((work) => work.day))].sort().reverse(),
  valuesOfWork: (work) => [work.day],
  labelOf: dayLabel,
  compare: latestFirst,
};

export const DEVICE_GROUP: Group = {
  key: 'device',
  title: 'Device',
  alwaysSet: true,
  valuesOf: (log, reach) => byWeight(log.work(reach), (work) => [work.device]),
  valuesOfWork: (work) => [work.device],
  labelOf: (id, source) => source.get('device', id)?.name ?? id,
};

const positionSource: Group = {
  key: 'source',
  title: 'GPS or manual',
  singleFor: MARKER_KINDS,
  alwaysSet: true,
  valuesOf: ({ marker }) => [marker.source],
  ...fixed(['gps', 'manual'], (source) => ({ gps: 'GPS', manual: 'Manual' })[source]),
};

const rqdClass: Group = {
  key: 'rqdClass',
  title: 'RQD class',
  singleFor: MARKER_KINDS,
  followsWindow: true,
  valuesOf(log, reach) {
    const rqdPct = log.rqdPct(reach);
    return rqdPct === null ? NONE : [rqdClassOf(rqdPct)];
  },
  ...fixed(RQD_CLASSES, (name) => RQD_CLASS_LABELS[name]),
};

const loggingState: Group = {
  key: 'loggingState',
  title: 'Logging state',
  singleFor: MARKER_KINDS,
  alwaysSet: true,
  valuesOf: ({ marker }, { source }) => [
    summariseHole(source.childrenOf('run', marker.id), marker as Hole).state,
  ],
  ...fixed(LOGGING_STATES, (state) => LOGGING_STATE_LABELS[state]),
};

export const GROUPS: Record<MarkerKind, readonly Group[]> = {
  point: [...codeGroups, structureType, sampleStatus, style, day, DEVICE_GROUP, positionSource],
  hole: [
    ...codeGroups,
    rqdClass,
    strength,
    structureType,
    sampleStatus,
    loggingState,
    style,
    day,
    DEVICE_GROUP,
  ],
};

/** Undefined for null, and for a key that the kind lacks. */
export function groupWithKey(kind: MarkerKind, key: string | null): Group | undefined {
  return GROUPS[kind].find((group) => group.key === key);
}

export function valueLabel(group: Group, value: string, source: RecordSource): string {
  return value === NO_VALUE ? '(none)' : group.labelOf(value, source);
}

export function shortValueLabel(group: Group, value: string, source: RecordSource): string {
  return (value !== NO_VALUE && group.shortLabelOf?.(value)) || valueLabel(group, value, source);
}

type Row = { value: string; label: string };

/** The order of a group's values in the sheet and the legend. "(none)" is last. */
export function rowOrder({ compare }: Group): (a: Row, b: Row) => number {
  return (a, b) =>
    Number(a.value === NO_VALUE) - Number(b.value === NO_VALUE) ||
    (compare ? compare(a.value, b.value) : compareNames(a.label, b.label));
}

// What is wrong or doubtful in stored records. A fault blocks a form, but only flags what arrives by import or
// merge. Everything else warns.
import { DISPUTE_LABELS } from '@/records/dispute';
import {
  type AnyRecord,
  type CoreBox,
  type Hole,
  type Kind,
  KINDS,
  type RecordSource,
  type Run,
  type Stored,
} from '@/records/register';
import { groupBy } from '@/util/groupBy';
import type { LengthUnit } from '@/util/units';

import { surveyed } from './holes/holePath';
import { surveyFlags } from './holes/survey/surveyFlags';
import { intervalFaults } from './intervals/intervals';
import { blocksSaving, type RunFlag, runFlagLabel, runFlags } from './intervals/runs/runFlags';
import { longSlips, noRunSlip } from './intervals/slips';
import { flagsInHole } from './samples/sampleChecks';
import { lineSlip, structureFlags } from './structures/structureChecks';

export type BrokenRules = [record: AnyRecord, messages: string[]];

interface Flag {
  message: string;
  /** It breaks a rule. Otherwise it is only doubtful. */
  faulty: boolean;
}

export interface ItemToCheck extends Flag {
  record: AnyRecord;
  /** An interval's top. Null for a record with no depth, such as a standard. */
  depthM: number | null;
}

interface HoleContext {
  hole: Hole;
  runs: readonly Run[];
  source: RecordSource;
  unit: LengthUnit;
}

/** Given all of one kind in a hole, since an overlap lies between records. Returns what gives each one's flags. */
type HoleCheck<R> = (records: readonly R[], context: HoleContext) => (record: R) => Flag[];

const fault = (message: string): Flag => ({ message, faulty: true });

const warnings = (...messages: (string | false | undefined)[]): Flag[] =>
  messages.flatMap((message) => (message ? { message, faulty: false } : []));

const labelled = (flags: RunFlag[] | undefined, unit: LengthUnit): Flag[] =>
  (flags ?? []).map((flag) => ({ message: runFlagLabel(flag, unit), faulty: blocksSaving(flag) }));

const checkBoxes: HoleCheck<CoreBox> = (boxes, { hole, runs, unit }) => {
  const faults = intervalFaults(boxes, hole.totalDepthM);
  const byNumber = groupBy(boxes, ({ number }) => number);
  return (box) => [
    ...labelled(faults.get(box), unit),
    ...(byNumber.get(box.number)!.length > 1 ? [fault('Number used twice')] : []),
    ...warnings(noRunSlip(box, runs, unit)),
  ];
};

/** Null for a kind with no rule that ties it to its hole. */
const HOLE_CHECKS: { [K in Kind]: HoleCheck<Stored<K>> | null } = {
  run(runs, { hole, unit }) {
    const [flags, long] = [runFlags(runs, hole), longSlips(runs, unit)];
    return (run) => [...labelled(flags.get(run), unit), ...warnings(long.get(run))];
  },
  structure(_, { hole, runs, source, unit }) {
    const surveyedHole = surveyed(hole, source);
    return (structure) => [
      ...structureFlags(structure, hole, unit).map(fault),
      ...warnings(
        structure.depthM !== null && noRunSlip(structure.depthM, runs, unit),
        lineSlip(structure, surveyedHole),
      ),
    ];
  },
  domain(domains, { hole, unit }) {
    const faults = intervalFaults(domains, hole.totalDepthM);
    return (domain) => labelled(faults.get(domain), unit);
  },
  surveyStation(stations, { hole, unit }) {
    const flags = surveyFlags(stations, hole, unit);
    return (station) => flags.get(station) ?? [];
  },
  coreBox: checkBoxes,
  sample(_, { hole, source, unit }) {
    return (sample) => {
      const { faults, doubts } = flagsInHole(sample, hole, source, unit);
      return [...faults.map(fault), ...warnings(...doubts)];
    };
  },
  project: null,
  device: null,
  collection: null,
  specimen: null,
  point: null,
  hole: null,
  layer: null,
  shape: null,
  media: null,
  code: null,
  markerStyle: null,
  track: null,
};

export const CHECKED_KINDS = KINDS.filter((kind) => HOLE_CHECKS[kind]);

/** What gives the flags of each of a hole's records of one kind. Undefined for a kind with no checks. */
export function flagsOfKind<K extends Kind>(
  kind: K,
  hole: Hole,
  source: RecordSource,
  unit: LengthUnit,
): ((record: Stored<K>) => Flag[]) | undefined {
  const context = { hole, runs: source.childrenOf('run', hole.id), source, unit };
  return HOLE_CHECKS[kind]?.(source.childrenOf(kind, hole.id), context);
}

/** Every record of a hole that has checks, with its flags. */
function flagsIn(hole: Hole, source: RecordSource, unit: LengthUnit): [AnyRecord, Flag[]][] {
  return KINDS.flatMap(<K extends Kind>(kind: K): [AnyRecord, Flag[]][] => {
    const flagsOf = flagsOfKind(kind, hole, source, unit);
    return flagsOf ? source.childrenOf(kind, hole.id).map((record) => [record, flagsOf(record)]) : [];
  });
}

export function brokenRulesIn(hole: Hole, source: RecordSource, unit: LengthUnit): BrokenRules[] {
  return flagsIn(hole, source, unit).flatMap(([record, flags]): BrokenRules[] => {
    const messages = flags.filter(({ faulty }) => faulty).map(({ message }) => message);
    return messages.length > 0 ? [[record, messages]] : [];
  });
}

/** A hole's faults, gaps, likely slips and unsettled merges, down the hole. A record may come more than once. */
export function toCheckIn(hole: Hole, source: RecordSource, unit: LengthUnit): ItemToCheck[] {
  const items = flagsIn(hole, source, unit).flatMap(([record, flags]) => {
    const depthM = 'fromM' in record ? record.fromM : 'depthM' in record ? record.depthM : null;
    const dispute = source.disputeOf?.(record.id);
    return [...flags, ...warnings(dispute && DISPUTE_LABELS[dispute])].map(
      ({ message, faulty }): ItemToCheck => ({ record, depthM, message, faulty }),
    );
  });
  return items.sort((a, b) => (a.depthM ?? Number.MAX_VALUE) - (b.depthM ?? Number.MAX_VALUE));
}

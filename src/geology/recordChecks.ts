// The rules that stored records break. They block a form, but only flag what arrives by import or merge.
import { UNIQUELY_NAMED_KINDS } from '@/records/definitions';
import {
  type AnyRecord,
  type CoreBox,
  type Domain,
  type Hole,
  type Kind,
  KINDS,
  type RecordSource,
  type Stored,
} from '@/records/register';
import { namesakes } from '@/util/names';
import type { LengthUnit } from '@/util/units';

import { type IntervalFault, intervalFaultLabel, intervalFaults } from './intervals/intervals';
import { blocksSaving, runFlagLabel, runFlags } from './intervals/runs/runFlags';
import { depthFaults } from './samples/sampleChecks';
import { structureFlags } from './structures/structureChecks';

export type BrokenRules = [record: AnyRecord, messages: string[]];

/** Checks all of one kind in a hole together, since an overlap lies between records. */
type HoleCheck<K extends Kind> = (
  records: readonly Stored<K>[],
  hole: Hole,
  source: RecordSource,
  unit: LengthUnit,
) => BrokenRules[];

const faultLabels = (faults: IntervalFault[], unit: LengthUnit): string[] =>
  faults.filter(blocksSaving).map((fault) => intervalFaultLabel(fault, unit));

const checkIntervals = (
  records: readonly (Domain | CoreBox)[],
  hole: Hole,
  _: RecordSource,
  unit: LengthUnit,
): BrokenRules[] =>
  Array.from(intervalFaults(records, hole.totalDepthM), ([record, faults]) => [
    record,
    faultLabels(faults, unit),
  ]);

/** Null for a kind with no rule that ties it to its hole. */
const HOLE_CHECKS: { [K in Kind]: HoleCheck<K> | null } = {
  run: (runs, hole, _, unit) =>
    Array.from(runFlags(runs, hole), ([run, flags]) => [
      run,
      flags.filter(blocksSaving).map((flag) => runFlagLabel(flag, unit)),
    ]),
  structure: (structures, hole, _, unit) =>
    structures.map((structure) => [structure, structureFlags(structure, hole, unit)]),
  domain: checkIntervals,
  coreBox: checkIntervals,
  sample: (samples, _, source, unit) =>
    samples.map((sample) => [sample, faultLabels(depthFaults(sample, sample.id, source), unit)]),
  surveyStation: null,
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

export function brokenRulesIn(hole: Hole, source: RecordSource, unit: LengthUnit): BrokenRules[] {
  const check = <K extends Kind>(kind: K): BrokenRules[] =>
    HOLE_CHECKS[kind]?.(source.childrenOf(kind, hole.id), hole, source, unit) ?? [];
  return KINDS.flatMap(check).filter(([, messages]) => messages.length > 0);
}

/** The records that share a name which should be theirs alone. */
export function sharedNames(source: RecordSource): BrokenRules[] {
  return UNIQUELY_NAMED_KINDS.flatMap((kind) => {
    const all = source.all(kind) as readonly (AnyRecord & { name: string })[];
    return all
      .filter(({ name }) => namesakes(all, name).length > 1)
      .map((record): BrokenRules => [record, [`Another ${kind} has this name`]]);
  });
}

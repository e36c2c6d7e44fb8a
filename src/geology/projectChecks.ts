// The rules that are broken anywhere in a project. A hole is checked again only when something in it has changed.
import { UNIQUELY_NAMED_KINDS } from '@/records/definitions';
import type { AnyRecord, Hole, Kind, RecordSource } from '@/records/register';
import { prepareNames, withSharedNames } from '@/util/names';
import { type ProgressTick, tickStage } from '@/util/progress';
import type { LengthUnit } from '@/util/units';

import { type BrokenRules, brokenRulesIn, CHECKED_KINDS } from './recordChecks';

const named = (source: RecordSource, kind: Kind): readonly (AnyRecord & { name: string })[] =>
  source.all(kind) as readonly (AnyRecord & { name: string })[];

const known = new WeakMap<Hole, { inputs: unknown[]; broken: BrokenRules[] }>();

function checked(hole: Hole, source: RecordSource, unit: LengthUnit): BrokenRules[] {
  const inputs = [unit, ...CHECKED_KINDS.map((kind) => source.childrenOf(kind, hole.id))];
  const before = known.get(hole);
  if (before?.inputs.every((input, place) => input === inputs[place])) return before.broken;
  const broken = brokenRulesIn(hole, source, unit);
  known.set(hole, { inputs, broken });
  return broken;
}

/** Names that should be one record's alone, and then each hole's faults. */
export function allBrokenRules(source: RecordSource, unit: LengthUnit): BrokenRules[] {
  return [
    ...UNIQUELY_NAMED_KINDS.flatMap((kind) =>
      withSharedNames(named(source, kind)).map((record): BrokenRules => [
        record,
        [`Another ${kind} has this name`],
      ]),
    ),
    ...source.all('hole').flatMap((hole) => checked(hole, source, unit)),
  ];
}

/** Does the work of `allBrokenRules` in steps, between which the screen can draw. */
export async function prepareChecks(
  source: RecordSource,
  unit: LengthUnit,
  tick: ProgressTick,
): Promise<void> {
  for (const [place, kind] of UNIQUELY_NAMED_KINDS.entries())
    await prepareNames(named(source, kind), tickStage(tick, place / 10, (place + 1) / 10));
  const holes = source.all('hole');
  const holeTick = tickStage(tick, UNIQUELY_NAMED_KINDS.length / 10, 1);
  for (const [place, hole] of holes.entries()) {
    // The first question about a kind groups all its records by hole.
    for (const kind of place === 0 ? CHECKED_KINDS : []) {
      source.childrenOf(kind, hole.id);
      await holeTick(0, 1);
    }
    checked(hole, source, unit);
    await holeTick(place + 1, holes.length);
  }
}

// What visibility needs to know about the records, worked out once and reused for every switch and after
// every save. Records are referred to by their place in `markers`, so that a switch is a few passes over numbers.
import { kindsUnder } from '@/records/definitions';
import type { Kind, LiveRecords } from '@/records/register';

import { type Group, GROUPS, valueLabel } from './groups';
import { KeptMap } from './logs/keptMap';
import { LogKeeper } from './logs/logKeeper';
import type { MarkerLog, Reach } from './logs/markerLog';
import type { Marker, MarkerKind } from './view';

/** Few markers have values that no other has, so a choice is judged once for each distinct list of values. */
export interface Membership {
  /** May hold lists that no marker has any more. */
  lists: readonly (readonly string[])[];
  /** For each marker, the place of its values in `lists`. */
  listOf: readonly number[];
}

/** Each group is prepared in so many steps, of a few milliseconds each in a season's project. */
const PREPARING_STEPS = 40;
/** Prepared first, then the text, then the other groups. */
const MOST_ASKED = ['lithology', 'rqdClass'];

/** What outlives a save. */
interface Memory {
  keeper: LogKeeper;
  answers: Map<string, { inputs: readonly unknown[]; kept: unknown }>;
  latest?: MarkerIndex;
}

/** The markers of one kind, at one revision of the records. */
export class MarkerIndex {
  readonly markers: readonly Marker[];
  private currentLogs?: readonly MarkerLog[];
  private places?: ReadonlyMap<string, number>;
  private listed?: { ids: readonly string[]; places: number[] };
  private readonly labels = new Map<string, string>();

  constructor(
    readonly source: LiveRecords,
    readonly kind: MarkerKind,
    readonly revision: number,
    private readonly memory: Memory,
  ) {
    this.markers = source.all(kind);
  }

  get logs(): readonly MarkerLog[] {
    return (this.currentLogs ??= this.memory.keeper.logsOf(this.markers));
  }

  placeOf(id: string): number | undefined {
    const place = (this.places ??= this.memory.keeper.placesOf(this.markers)).get(id);
    return place !== undefined && place < this.markers.length ? place : undefined;
  }

  /** Ids of records that are gone are passed over. The last list is remembered, as most switches leave it alone. */
  placesOf(ids: readonly string[]): number[] {
    if (this.listed?.ids !== ids) this.listed = { ids, places: ids.flatMap((id) => this.placeOf(id) ?? []) };
    return this.listed.places;
  }

  labelOf(group: Group, value: string): string {
    const key = `${group.key}/${value}`;
    let label = this.labels.get(key);
    if (label === undefined) this.labels.set(key, (label = valueLabel(group, value, this.source)));
    return label;
  }

  membershipOf(group: Group, reach: Reach): Membership {
    const { lists, listOf } = this.keptMembership(group, reach);
    return { lists, listOf: listOf.of(this.logs) };
  }

  /** Does one short step of what a first question would have to wait for. False when none is left. */
  prepareSome(reach: Reach): boolean {
    const count = Math.ceil(this.logs.length / PREPARING_STEPS);
    const advance = (group: Group): boolean =>
      this.keptMembership(group, reach).listOf.advance(this.logs, count);
    const groups = GROUPS[this.kind];
    return (
      groups.filter(({ key }) => MOST_ASKED.includes(key)).some(advance) ||
      this.remembered('text', reach, [], () => new KeptMap((log: MarkerLog) => log.text)).advance(
        this.logs,
        count,
      ) ||
      groups.some(advance)
    );
  }

  /** Whether each marker passes a test, which is made again only when one of `inputs` changes. */
  passing(
    name: string,
    reach: Reach,
    inputs: readonly unknown[],
    makeTest: () => (log: MarkerLog) => boolean,
  ): readonly boolean[] {
    return this.remembered(name, reach, inputs, () => new KeptMap(makeTest())).of(this.logs);
  }

  private keptMembership(
    group: Group,
    reach: Reach,
  ): { lists: Membership['lists']; listOf: KeptMap<MarkerLog, number> } {
    return this.remembered(`group ${group.key}`, reach, [], () => {
      const lists: (readonly string[])[] = [];
      const places = new Map<string, number>();
      const listOf = new KeptMap((log: MarkerLog) => {
        const values = group.valuesOf(log, reach);
        const key = values.length === 1 ? values[0] : values.join('\n');
        let place = places.get(key);
        if (place === undefined) places.set(key, (place = lists.push(values) - 1));
        return place;
      });
      return { lists, listOf };
    });
  }

  private remembered<T>(name: string, reach: Reach, own: readonly unknown[], make: () => T): T {
    const { source, memory } = this;
    const { window, chosenRock, ownFieldsOnly } = reach;
    const inputs = [
      window?.fromM,
      window?.toM,
      chosenRock?.key,
      ownFieldsOnly,
      source.all('code'),
      source.all('markerStyle'),
      ...own,
    ];
    let answer = memory.answers.get(name);
    if (
      answer?.inputs.length !== inputs.length ||
      answer.inputs.some((input, place) => input !== inputs[place])
    )
      memory.answers.set(name, (answer = { inputs, kept: make() }));
    return answer.kept as T;
  }
}

/** A marker, all that can be logged under it, and the records that give its values their names. */
const kindsRead = (kind: MarkerKind): Kind[] => [kind, ...kindsUnder(kind), 'code', 'markerStyle', 'device'];
const READS: Record<MarkerKind, Kind[]> = { point: kindsRead('point'), hole: kindsRead('hole') };

const memories = new WeakMap<LiveRecords, Partial<Record<MarkerKind, Memory>>>();

/** The same index until a record that it reads changes. */
export function markerIndexOf(source: LiveRecords, kind: MarkerKind): MarkerIndex {
  const revision = READS[kind].reduce((sum, read) => sum + source.revisionOf(read), 0);
  const byKind = memories.get(source) ?? {};
  memories.set(source, byKind);
  const memory: Memory = (byKind[kind] ??= { keeper: new LogKeeper(source), answers: new Map() });
  if (memory.latest?.revision !== revision) memory.latest = new MarkerIndex(source, kind, revision, memory);
  return memory.latest;
}

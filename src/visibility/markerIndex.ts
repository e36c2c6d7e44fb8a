// What visibility needs to know about the records, worked out once and reused for every switch.
// Records are referred to by their place in `markers`, so that a switch is a few passes over numbers.
import { kindsUnder } from '@/records/definitions';
import type { Kind, LiveRecords } from '@/records/register';

import { answersAlike, filterTest, type PlaceAndDay } from './filters';
import { type Group, NO_VALUE, valueLabel } from './groups';
import type { FilterKey, Filters, Marker, MarkerKind } from './view';

interface Membership {
  placesByValue: Map<string, number[]>;
  /** Some record has more than one value. */
  overlaps: boolean;
}

export class MarkerIndex {
  readonly markers: readonly Marker[];
  private places?: Map<string, number>;
  private listed?: { ids: readonly string[]; places: number[] };
  private readonly labels = new Map<string, string>();
  private readonly memberships = new Map<Group, Membership>();
  private readonly failures = new Map<
    FilterKey,
    { setting: unknown; placeAndDay: PlaceAndDay; places: number[] }
  >();

  constructor(
    readonly source: LiveRecords,
    readonly kind: MarkerKind,
  ) {
    this.markers = source.all(kind);
  }

  placeOf(id: string): number | undefined {
    if (!this.places) {
      const places = (this.places = new Map());
      this.markers.forEach((marker, place) => places.set(marker.id, place));
    }
    return this.places.get(id);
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

  membershipOf(group: Group): Membership {
    let membership = this.memberships.get(group);
    if (!membership) this.memberships.set(group, (membership = this.sortInto(group)));
    return membership;
  }

  /** The places of the records that one filter turns away. */
  failing(key: FilterKey, filters: Filters, placeAndDay: PlaceAndDay): number[] {
    const known = this.failures.get(key);
    if (known && known.setting === filters[key] && answersAlike(key, known.placeAndDay, placeAndDay))
      return known.places;
    const passes = filterTest(key, filters, { source: this.source, ...placeAndDay });
    const places: number[] = [];
    this.markers.forEach((marker, place) => passes(marker) || places.push(place));
    this.failures.set(key, { setting: filters[key], placeAndDay, places });
    return places;
  }

  private sortInto(group: Group): Membership {
    const membership: Membership = { placesByValue: new Map(), overlaps: false };
    const file = (value: string, place: number): void => {
      const places = membership.placesByValue.get(value);
      if (!places) membership.placesByValue.set(value, [place]);
      else if (places[places.length - 1] !== place) places.push(place);
    };
    this.markers.forEach((marker, place) => {
      const values = group.valuesOf(marker, this.source) ?? NO_VALUE;
      if (typeof values === 'string') file(values, place);
      else if (values.length === 0) file(NO_VALUE, place);
      else {
        membership.overlaps ||= values.length > 1;
        for (const value of values) file(value, place);
      }
    });
    return membership;
  }
}

/** A marker, all that can be logged under it, and the records that give its values their names. */
const kindsRead = (kind: MarkerKind): Kind[] => [kind, ...kindsUnder(kind), 'code', 'markerStyle', 'device'];
const READS: Record<MarkerKind, Kind[]> = { point: kindsRead('point'), hole: kindsRead('hole') };

const kept = new WeakMap<
  LiveRecords,
  Partial<Record<MarkerKind, { revision: number; markerIndex: MarkerIndex }>>
>();

/** The same index until a record that it reads changes. */
export function markerIndexOf(source: LiveRecords, kind: MarkerKind): MarkerIndex {
  const revision = READS[kind].reduce((sum, read) => sum + source.revisionOf(read), 0);
  const byKind = kept.get(source) ?? {};
  kept.set(source, byKind);
  if (byKind[kind]?.revision !== revision)
    byKind[kind] = { revision, markerIndex: new MarkerIndex(source, kind) };
  return byKind[kind].markerIndex;
}

// The one answer to "shown, or hidden for these reasons". The map, taps, lists, counts, the stereonet
// and exports all ask here. A record is shown when it is pinned, or when nothing hides it.
import type { LiveRecords } from '@/records/register';
import type { LengthUnit } from '@/util/units';

import { countsByList } from './counting';
import { appliedFilters, followedBy, type PlaceAndDay } from './filters';
import { EVERY_VALUE, isOn } from './groupChoice';
import { type Group, NO_VALUE, rowOrder } from './groups';
import type { MarkerLog, Reach } from './logs/markerLog';
import { type MarkerIndex, markerIndexOf } from './markerIndex';
import { hidingReasons, OWN_EYE, reasonTexts } from './reasons';
import { reachOf } from './together';
import type { Choices, Marker, MarkerKind } from './view';

export interface GroupRow {
  value: string;
  label: string;
  on: boolean;
  shownCount: number;
  total: number;
}

/** What one kind of record looks like under one set of choices. */
export class ShownSet {
  readonly kind: MarkerKind;
  readonly markers: readonly Marker[];
  /** 1 for shown, by place in `markers`. */
  readonly shown: Uint8Array;
  readonly shownCount: number;
  /** `reach.window` is the depth window, if one applies. */
  readonly reach: Reach;
  private readonly reasons: Int32Array;
  private readonly rows = new Map<Group, GroupRow[]>();

  constructor(
    readonly markerIndex: MarkerIndex,
    readonly choices: Choices,
    private readonly placeAndDay: PlaceAndDay,
  ) {
    this.kind = markerIndex.kind;
    this.markers = markerIndex.markers;
    this.reach = reachOf(this.kind, choices, markerIndex.source);
    const reasons = (this.reasons = hidingReasons(markerIndex, choices, this.reach, placeAndDay));
    const shown = (this.shown = new Uint8Array(reasons.length));
    for (const id of choices.pinnedIds) {
      const place = markerIndex.placeOf(id);
      if (place !== undefined) shown[place] = 1;
    }
    let shownCount = 0;
    for (let place = 0, total = reasons.length; place < total; place++) {
      if (reasons[place] === 0) shown[place] = 1;
      shownCount += shown[place];
    }
    this.shownCount = shownCount;
  }

  get total(): number {
    return this.markers.length;
  }

  /** Still the answer, though the user may have moved or the day turned. */
  holdsFor(choices: Choices, placeAndDay: PlaceAndDay): boolean {
    return (
      choices === this.choices &&
      appliedFilters(this.kind, choices).every(
        (key) => followedBy(key, this.placeAndDay) === followedBy(key, placeAndDay),
      )
    );
  }

  has(id: string): boolean {
    return this.markerIndex.placeOf(id) !== undefined;
  }

  isShown(id: string): boolean {
    return this.shown[this.markerIndex.placeOf(id) ?? -1] === 1;
  }

  /** The switch, a group or a filter is against it, so only a pin can show it. */
  needsPin(id: string): boolean {
    return (this.reasons[this.markerIndex.placeOf(id) ?? -1] & ~OWN_EYE) !== 0;
  }

  /** Shown only because of its pin. */
  isPinned(id: string): boolean {
    return this.isShown(id) && this.needsPin(id);
  }

  shownMarkers(): Marker[] {
    return this.markers.filter((_, place) => this.shown[place] === 1);
  }

  /** The record with all that is logged under it. */
  logOf(id: string): MarkerLog | undefined {
    return this.markerIndex.logs[this.markerIndex.placeOf(id) ?? -1];
  }

  /** As in `MarkerIndex`. */
  prepareSome(): boolean {
    return this.markerIndex.prepareSome(this.reach);
  }

  /** What hides the record, or would but for its pin. */
  reasonsFor(id: string, unit: LengthUnit): string[] {
    const bits = this.reasons[this.markerIndex.placeOf(id) ?? -1];
    return bits ? reasonTexts(bits, this.logOf(id)!, this.choices, this.reach, unit) : [];
  }

  /** By place in `markers`: the first of each record's values that is on, or else its first. */
  mainValuesOf(group: Group): string[] {
    const choice = this.choices.groups[group.key] ?? EVERY_VALUE;
    const { lists, listOf } = this.markerIndex.membershipOf(group, this.reach);
    const mains = lists.map((values) => values.find((value) => isOn(choice, value)) ?? values[0]);
    return listOf.map((list) => mains[list]);
  }

  /** The fixed values, the project's own, those chosen even if no record has them now, then "(none)". */
  rowsOf(group: Group): GroupRow[] {
    let rows = this.rows.get(group);
    if (!rows) this.rows.set(group, (rows = this.countRows(group)));
    return rows;
  }

  private countRows(group: Group): GroupRow[] {
    const { markerIndex } = this;
    const choice = this.choices.groups[group.key] ?? EVERY_VALUE;
    const rows = new Map<string, GroupRow>();
    const rowOf = (value: string): GroupRow => {
      let row = rows.get(value);
      if (!row)
        rows.set(
          value,
          (row = {
            value,
            label: markerIndex.labelOf(group, value),
            on: isOn(choice, value),
            shownCount: 0,
            total: 0,
          }),
        );
      return row;
    };
    [...(group.fixedValues ?? []), ...choice.values, ...(group.alwaysSet ? [] : [NO_VALUE])].forEach(rowOf);

    const membership = markerIndex.membershipOf(group, this.reach);
    const { totals, shownCounts } = countsByList(membership, this.shown);
    membership.lists.forEach((values, list) => {
      if (!totals[list]) return;
      values.forEach((value) => {
        const row = rowOf(value);
        row.total += totals[list];
        row.shownCount += shownCounts[list];
      });
    });
    return Array.from(rows.values()).sort(rowOrder(group));
  }
}

const latest = new WeakMap<MarkerIndex, ShownSet>();

/** The same object for the same records, choices, place and day, however many screens ask. */
export function shownSetOf(
  source: LiveRecords,
  kind: MarkerKind,
  choices: Choices,
  placeAndDay: PlaceAndDay,
): ShownSet {
  const markerIndex = markerIndexOf(source, kind);
  let shownSet = latest.get(markerIndex);
  if (!shownSet?.holdsFor(choices, placeAndDay))
    latest.set(markerIndex, (shownSet = new ShownSet(markerIndex, choices, placeAndDay)));
  return shownSet;
}

export function usesDistance({ filters, filtersPaused }: Choices): boolean {
  return filters.withinM !== undefined && !filtersPaused;
}

export type ShownSets = Record<MarkerKind, ShownSet>;

// The one answer to "shown, or hidden for these reasons". The map, taps, lists, counts, the stereonet
// and exports all ask here. A record is shown when it is pinned, or when nothing hides it.
import type { LiveRecords } from '@/records/register';
import { compareNames } from '@/util/names';
import type { LengthUnit } from '@/util/units';

import { answersAlike, describeFilter, FILTER_KEYS, filtersInUse, type PlaceAndDay } from './filters';
import { type Group, GROUPS, NO_VALUE, valueLabel } from './groups';
import { type MarkerIndex, markerIndexOf } from './markerIndex';
import { type Choices, type FilterKey, type Marker, MARKER_KIND_LABELS, type MarkerKind } from './view';

// A record's reasons are the bits of one number.
const OWN_EYE = 1;
const MASTER = 2;
const filterBit = (key: FilterKey): number => 4 << FILTER_KEYS.indexOf(key);
const groupBit = (place: number): number => 4 << (FILTER_KEYS.length + place);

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
  private readonly reasons: Int32Array;
  private readonly rows = new Map<Group, GroupRow[]>();

  constructor(
    private readonly markerIndex: MarkerIndex,
    readonly choices: Choices,
    private readonly placeAndDay: PlaceAndDay,
  ) {
    this.kind = markerIndex.kind;
    this.markers = markerIndex.markers;
    const reasons = (this.reasons = hidingReasons(markerIndex, choices, placeAndDay));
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
      appliedFilters(this.kind, choices).every((key) => answersAlike(key, this.placeAndDay, placeAndDay))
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

  /** "Lithology GRT", "Drillholes off": what hides the record, or would but for its pin. */
  reasonsFor(id: string, unit: LengthUnit): string[] {
    const place = this.markerIndex.placeOf(id);
    if (place === undefined) return [];
    const bits = this.reasons[place];
    const { source } = this.markerIndex;
    const groupReason = (group: Group): string => {
      const values = [...new Set([group.valuesOf(this.markers[place], source) ?? []].flat())];
      const labels = values.map((value) => group.shortLabelOf?.(value) ?? group.labelOf(value, source));
      return `${group.title} ${labels.join(', ') || valueLabel(group, NO_VALUE, source)}`;
    };
    return [
      ...(bits & OWN_EYE ? ['Its own eye'] : []),
      ...GROUPS[this.kind].filter((_, index) => bits & groupBit(index)).map(groupReason),
      ...FILTER_KEYS.filter((key) => bits & filterBit(key)).map(
        (key) => `Filter: ${describeFilter(key, this.choices.filters, unit)}`,
      ),
      ...(bits & MASTER ? [`${MARKER_KIND_LABELS[this.kind]} off`] : []),
    ];
  }

  /** The project's own values, those that are off even if no record has them now, then "(none)". */
  rowsOf(group: Group): GroupRow[] {
    let rows = this.rows.get(group);
    if (!rows) this.rows.set(group, (rows = this.countRows(group)));
    return rows;
  }

  private countRows(group: Group): GroupRow[] {
    const { shown, markerIndex } = this;
    const { placesByValue } = markerIndex.membershipOf(group);
    const off = new Set(this.choices.hiddenValues[group.key]);
    const values = new Set([...placesByValue.keys(), ...off, ...(group.alwaysSet ? [] : [NO_VALUE])]);
    return Array.from(values, (value): GroupRow => {
      const places = placesByValue.get(value) ?? [];
      let shownCount = 0;
      for (let index = places.length - 1; index >= 0; index--) shownCount += shown[places[index]];
      return {
        value,
        label: markerIndex.labelOf(group, value),
        on: !off.has(value),
        shownCount,
        total: places.length,
      };
    }).sort(
      (a, b) =>
        Number(a.value === NO_VALUE) - Number(b.value === NO_VALUE) ||
        (group.compare ? group.compare(a.value, b.value) : compareNames(a.label, b.label)),
    );
  }
}

function appliedFilters(kind: MarkerKind, { filters, filtersPaused }: Choices): FilterKey[] {
  return filtersPaused ? [] : filtersInUse(kind, filters);
}

function hidingReasons(markerIndex: MarkerIndex, choices: Choices, placeAndDay: PlaceAndDay): Int32Array {
  const reasons = new Int32Array(markerIndex.markers.length).fill(choices.on ? 0 : MASTER);
  const mark = (places: readonly number[], bit: number): void => {
    for (let index = places.length - 1; index >= 0; index--) reasons[places[index]] |= bit;
  };

  GROUPS[markerIndex.kind].forEach((group, index) => {
    const off = new Set(choices.hiddenValues[group.key]);
    if (off.size === 0) return;
    const bit = groupBit(index);
    const { placesByValue, overlaps } = markerIndex.membershipOf(group);
    off.forEach((value) => mark(placesByValue.get(value) ?? [], bit));
    if (!overlaps) return;
    placesByValue.forEach((places, value) => {
      if (!off.has(value)) for (const place of places) reasons[place] &= ~bit;
    });
  });

  for (const key of appliedFilters(markerIndex.kind, choices)) {
    mark(markerIndex.failing(key, choices.filters, placeAndDay), filterBit(key));
  }
  mark(markerIndex.placesOf(choices.hiddenIds), OWN_EYE);
  return reasons;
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

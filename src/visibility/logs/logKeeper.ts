import { parentIdOf } from '@/records/definitions';
import { type LiveRecords, recordWithId } from '@/records/register';

import type { Marker } from '../view';
import { KeptMap } from './keptMap';
import { MarkerLog } from './markerLog';

/** Keeps the logs of one kind of marker, and after a save replaces only those that it touched. */
export class LogKeeper {
  private readonly logs: KeptMap<Marker, MarkerLog>;
  private changesSeen = 0;
  private listed: { markers: readonly Marker[]; places: Map<string, number> } = {
    markers: [],
    places: new Map(),
  };

  constructor(private readonly source: LiveRecords) {
    this.logs = new KeptMap((marker) => new MarkerLog(source, marker));
  }

  logsOf(markers: readonly Marker[]): readonly MarkerLog[] {
    const logs = this.logs.of(markers);
    const touched = this.touchedIds();
    if (touched.size === 0) return logs;
    const places = this.placesOf(markers);
    const stale = [...touched]
      .flatMap((id) => places.get(id) ?? [])
      .filter((place) => place < markers.length);
    return this.logs.redo(stale);
  }

  /** Each id's place. After an edit or an addition it is the same map, so it may also know later markers. */
  placesOf(markers: readonly Marker[]): ReadonlyMap<string, number> {
    const { listed } = this;
    if (listed.markers === markers) return listed.places;
    const unmoved = listed.markers.every(
      (marker, place) => marker === markers[place] || marker.id === markers[place]?.id,
    );
    const places = unmoved ? listed.places : new Map<string, number>();
    for (let place = places.size; place < markers.length; place++) places.set(markers[place].id, place);
    this.listed = { markers, places };
    return places;
  }

  /** The ids of everything above a record that has changed since the last call. */
  private touchedIds(): Set<string> {
    const ids = new Set<string>();
    const changed = this.source.changedParentIds();
    while (this.changesSeen < changed.length) {
      let id: string | null = changed[this.changesSeen++];
      while (id !== null && !ids.has(id)) {
        ids.add(id);
        const parent = recordWithId(this.source, id);
        id = parent ? parentIdOf(parent) : null;
      }
    }
    return ids;
  }
}

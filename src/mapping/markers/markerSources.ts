// One kind's markers and traces. They are sent to the map once, in bulk. A switch then changes only
// which are shown, and a save sends only the few records that differ from the bulk.
import type { Feature } from 'geojson';

import { placeAlong } from '@/coordinates/geodesic';
import type { LatLon } from '@/coordinates/position';
import { toeOffset } from '@/geology/holes/holeGeometry';
import { type MarkerStyle, markerStylesOf, styleOrDefault } from '@/records/kinds/markerStyle';
import type { ShownSet } from '@/visibility/shownSet';
import type { Marker, MarkerKind } from '@/visibility/view';

import { lonLat, pointFeature, type ShapeSource, shapeSource } from '../description';

const MAX_RECENT = 200;

/** Above the end of a hole. Null for a point, and for a hole that is vertical or of unknown course. */
export function toeInPlan(marker: Marker): LatLon | null {
  if (marker.kind === 'point') return null;
  const toe = toeOffset(marker);
  const acrossM = toe ? Math.hypot(toe.eastM, toe.northM) : 0;
  return acrossM > 0 ? placeAlong(marker, marker.azimuthDeg!, acrossM) : null;
}

interface Batch {
  markers: readonly Marker[];
  source: ShapeSource;
  /** Each marker's index in the shown set's list. */
  places: number[];
}

export class MarkerSources {
  readonly ids: [bulk: string, recent: string];
  private storedStyles?: readonly MarkerStyle[];
  private markers?: readonly Marker[];
  private batches: Batch[] = [];
  private latest?: { shownSet: ShownSet; sources: ShapeSource[] };

  constructor(private readonly kind: MarkerKind) {
    this.ids = [kind, `${kind}-recent`];
  }

  sourcesFor(shownSet: ShownSet, storedStyles: readonly MarkerStyle[], ghosts: boolean): ShapeSource[] {
    const restyled = storedStyles !== this.storedStyles;
    this.storedStyles = storedStyles;
    // An edited marker's old copy stays in the bulk batch as hidden, so it would show when hidden markers
    // are drawn faded.
    const wouldShowOldCopies = (): boolean => ghosts && this.batches[0].places.includes(-1);
    if (
      restyled ||
      (shownSet.markers !== this.markers && !this.patch(shownSet.markers)) ||
      wouldShowOldCopies()
    ) {
      const places = shownSet.markers.map((_, place) => place);
      this.batches = [this.batchOf(0, shownSet.markers, places), this.batchOf(1, shownSet.markers, [])];
    } else if (this.latest?.shownSet === shownSet) return this.latest.sources;
    this.markers = shownSet.markers;

    const sources = this.batches.map(({ source, places }) => {
      const shown = new Uint8Array(places.length);
      for (let number = 0; number < places.length; number++)
        shown[number] = shownSet.shown[places[number]] ?? 0;
      return { ...source, shown };
    });
    this.latest = { shownSet, sources };
    return sources;
  }

  /** Rebuilds only the recent batch. False if too many markers have changed for that. */
  private patch(markers: readonly Marker[]): boolean {
    const [bulk] = this.batches;
    const unsent = new Map<Marker, number>();
    markers.forEach((marker, place) => unsent.set(marker, place));
    const places = bulk.markers.map((marker) => {
      const place = unsent.get(marker) ?? -1;
      unsent.delete(marker);
      return place;
    });
    if (unsent.size > MAX_RECENT) return false;
    this.batches = [{ ...bulk, places }, this.batchOf(1, markers, [...unsent.values()])];
    return true;
  }

  private batchOf(which: 0 | 1, all: readonly Marker[], places: number[]): Batch {
    const styles = markerStylesOf(this.storedStyles ?? []);
    const markers = places.map((place) => all[place]);
    const features: Feature[] = [];
    markers.forEach((marker, n) => {
      const { shape, color, sizePx } = styleOrDefault(styles, marker.styleId, this.kind);
      const { name } = marker;
      features.push({ ...pointFeature(marker, { n, name, shape, color, sizePx }), id: n + 1 });
      const toe = toeInPlan(marker);
      if (!toe) return;
      features.push({
        type: 'Feature',
        id: n + 1,
        properties: { n, name, shape: 'trace', color },
        geometry: { type: 'LineString', coordinates: [lonLat(marker), lonLat(toe)] },
      });
    });
    return { markers, places, source: shapeSource(this.ids[which], features) };
  }
}

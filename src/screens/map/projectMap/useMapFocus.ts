// What the user is doing on the map. Only one card, sheet or bar shows at the bottom at a time.
import { useMemo, useState } from 'react';

import { VISIBILITY_SHEET_SHARE } from '@/components/visibility/VisibilitySheet';
import type { LatLon } from '@/coordinates/position';
import type { MapTouch } from '@/device/map/mapViewProps';
import { markersAt, markersInBox } from '@/mapping/markers/picking';
import type { XY } from '@/mapping/viewport';
import type { Stored } from '@/records/register';
import type { ShownShapes } from '@/screens/map/layers/useShownShapes';
import type { Group } from '@/visibility/groups';
import type { ShownSets } from '@/visibility/shownSet';
import { type Marker, MARKER_KINDS, type MarkerKind } from '@/visibility/view';

import type { MapCamera } from './useMapCamera';

export type Focus =
  | { on: 'map' }
  | { on: 'visibility'; kind?: MarkerKind; group?: Group }
  | { on: 'layers' }
  | { on: 'draw' }
  | { on: 'marker'; marker: Marker }
  | { on: 'stack'; markers: Marker[] }
  | { on: 'place'; place: LatLon }
  | { on: 'shape'; shape: Stored<'shape'>; place: LatLon }
  | { on: 'selection'; ids: string[]; boxing: boolean };

const ON_MAP: Focus = { on: 'map' };
/** The most of the map that a card may cover. */
const CARD_SHARE = 0.55;
export const LAYERS_SHARE = 0.55;
const NO_PLACES: LatLon[] = [];

export interface MapFocus {
  focus: Focus;
  changeFocus: (focus: Focus) => void;
  selectedIds: string[];
  /** What to draw a ring around. */
  ringed: readonly (Marker | LatLon)[];
  onTap: (touch: MapTouch) => void;
  onLongPress: (touch: MapTouch) => void;
  onBox: (from: XY, to: XY) => void;
}

/** A panel's switches change the map, so what was in its middle stays in sight above the panel. */
function panelShare({ on }: Focus): number {
  if (on === 'layers') return LAYERS_SHARE;
  return on === 'visibility' ? VISIBILITY_SHEET_SHARE : 0;
}

/** Markers are held by id and looked up, as one may be edited, moved or deleted meanwhile. */
function markersWith(ids: readonly string[], shownSets: ShownSets): Marker[] {
  const wanted = new Set(ids);
  return MARKER_KINDS.flatMap((kind) => shownSets[kind].markers.filter(({ id }) => wanted.has(id)));
}

function ringedBy(focus: Focus, shownSets: ShownSets): (Marker | LatLon)[] {
  if ('place' in focus) return [focus.place];
  if (focus.on === 'selection') return markersWith(focus.ids, shownSets);
  if (focus.on !== 'marker') return NO_PLACES;
  const { id, kind } = focus.marker;
  return shownSets[kind].isShown(id) ? markersWith([id], shownSets) : NO_PLACES;
}

export function useMapFocus(shownSets: ShownSets, shapes: ShownShapes, camera: MapCamera): MapFocus {
  const [chosen, setFocus] = useState<Focus>(ON_MAP);
  // A record may be deleted while its card is open.
  const focus =
    chosen.on === 'marker' && !shownSets[chosen.marker.kind].has(chosen.marker.id) ? ON_MAP : chosen;

  function changeFocus(next: Focus): void {
    if (next.on === 'marker') camera.keepInView(next.marker, CARD_SHARE);
    else if ('place' in next) camera.keepInView(next.place, CARD_SHARE);
    else if (next.on === 'stack') camera.keepInView(next.markers[0], CARD_SHARE);
    else if (panelShare(next) !== panelShare(focus))
      camera.shiftAbovePanel(panelShare(next) - panelShare(focus));
    setFocus(next);
  }

  const selectedIds =
    focus.on === 'selection'
      ? focus.ids.filter((id) => MARKER_KINDS.some((kind) => shownSets[kind].has(id)))
      : [];
  const select = (ids: string[]): void =>
    setFocus({ on: 'selection', ids: [...new Set(ids)], boxing: false });
  const add = (markers: Marker[]): void => select([...selectedIds, ...markers.map(({ id }) => id)]);

  return {
    focus,
    changeFocus,
    selectedIds,
    ringed: useMemo(() => ringedBy(focus, shownSets), [focus, shownSets]),
    onTap({ at, place }) {
      const markers = markersAt(shownSets, camera.viewportNow(), at);
      if (focus.on === 'selection') {
        const tapped = new Set(markers.map(({ id }) => id));
        const others = selectedIds.filter((id) => !tapped.has(id));
        if (others.length < selectedIds.length) select(others);
        else add(markers);
      } else if (markers.length > 1) changeFocus({ on: 'stack', markers });
      else if (markers.length === 1) changeFocus({ on: 'marker', marker: markers[0] });
      else if (focus.on === 'map' || focus.on === 'layers' || focus.on === 'shape') {
        const shape = shapes.under(at);
        if (shape) changeFocus({ on: 'shape', shape, place });
        else if (focus.on === 'shape') changeFocus(ON_MAP);
      } else if (focus.on !== 'visibility') changeFocus(ON_MAP);
    },
    onLongPress({ place }) {
      if (focus.on !== 'selection') changeFocus({ on: 'place', place });
    },
    onBox: (from, to) => add(markersInBox(shownSets, camera.viewportNow(), from, to)),
  };
}

// What the user is doing on the map. Only one card, sheet or bar shows at the bottom at a time.
import { useMemo, useState } from 'react';

import { VISIBILITY_SHEET_SHARE } from '@/components/visibility/VisibilitySheet';
import type { LatLon } from '@/coordinates/position';
import type { MapTouch } from '@/device/map/mapViewProps';
import { markersAt, markersInBox } from '@/mapping/markers/picking';
import type { XY } from '@/mapping/viewport';
import type { ShownSets } from '@/visibility/shownSet';
import type { Marker, MarkerKind } from '@/visibility/view';

import type { MapCamera } from './useMapCamera';

export type Focus =
  | { on: 'map' }
  | { on: 'visibility'; kind?: MarkerKind }
  | { on: 'layers' }
  | { on: 'draw' }
  | { on: 'marker'; marker: Marker }
  | { on: 'stack'; markers: Marker[] }
  | { on: 'place'; place: LatLon }
  | { on: 'selection'; markers: Marker[]; boxing: boolean };

const ON_MAP: Focus = { on: 'map' };
const CARD_SHARE = 0.46;
const CHOOSER_SHARE = 0.55;
export const LAYERS_SHARE = 0.55;
const NO_PLACES: LatLon[] = [];

export interface MapFocus {
  focus: Focus;
  changeFocus: (focus: Focus) => void;
  /** The places to draw a ring around. */
  ringed: readonly LatLon[];
  onTap: (touch: MapTouch) => void;
  onLongPress: (touch: MapTouch) => void;
  onBox: (from: XY, to: XY) => void;
}

/** A panel's switches change the map, so what was in its middle stays in sight above the panel. */
function panelShare({ on }: Focus): number {
  if (on === 'layers') return LAYERS_SHARE;
  return on === 'visibility' ? VISIBILITY_SHEET_SHARE : 0;
}

function ringedBy(focus: Focus, shownSets: ShownSets): LatLon[] {
  if (focus.on === 'place') return [focus.place];
  if (focus.on === 'selection') return focus.markers;
  if (focus.on !== 'marker') return NO_PLACES;
  const { id, kind } = focus.marker;
  return shownSets[kind].isShown(id)
    ? shownSets[kind].markers.filter((marker) => marker.id === id)
    : NO_PLACES;
}

export function useMapFocus(shownSets: ShownSets, camera: MapCamera): MapFocus {
  const [chosen, setFocus] = useState<Focus>(ON_MAP);
  // A record may be deleted while its card is open.
  const focus =
    chosen.on === 'marker' && !shownSets[chosen.marker.kind].has(chosen.marker.id) ? ON_MAP : chosen;

  function changeFocus(next: Focus): void {
    if (next.on === 'marker') camera.keepInView(next.marker, CARD_SHARE);
    else if (next.on === 'place') camera.keepInView(next.place, CARD_SHARE);
    else if (next.on === 'stack') camera.keepInView(next.markers[0], CHOOSER_SHARE);
    else if (panelShare(next) !== panelShare(focus))
      camera.shiftAbovePanel(panelShare(next) - panelShare(focus));
    setFocus(next);
  }

  const selected = focus.on === 'selection' ? focus.markers : [];
  const select = (markers: Marker[]): void =>
    setFocus({ on: 'selection', markers: [...new Set(markers)], boxing: false });

  return {
    focus,
    changeFocus,
    ringed: useMemo(() => ringedBy(focus, shownSets), [focus, shownSets]),
    onTap({ at }) {
      const markers = markersAt(shownSets, camera.viewportNow(), at);
      if (focus.on === 'selection') {
        const others = selected.filter((marker) => !markers.includes(marker));
        select(others.length < selected.length ? others : [...selected, ...markers]);
      } else if (markers.length > 1) changeFocus({ on: 'stack', markers });
      else if (markers.length === 1) changeFocus({ on: 'marker', marker: markers[0] });
      else if (focus.on !== 'visibility' && focus.on !== 'layers') changeFocus({ on: 'map' });
    },
    onLongPress({ place }) {
      if (focus.on !== 'selection') changeFocus({ on: 'place', place });
    },
    onBox: (from, to) => select([...selected, ...markersInBox(shownSets, camera.viewportNow(), from, to)]),
  };
}

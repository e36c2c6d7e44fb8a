// Which markers lie under a finger, in a box or near the screen. It asks the shown set and never the
// drawn map, so a hidden marker cannot be picked, even when it is drawn faded.
import type { LatLon } from '@/coordinates/position';
import type { ShownSet, ShownSets } from '@/visibility/shownSet';
import { type Marker, MARKER_KINDS } from '@/visibility/view';

import { toPlace, toScreen, toWorld, type Viewport, worldWidth, type XY } from '../viewport';

/** Half a gloved fingertip. */
const REACH_PX = 24;
/** Markers this much further from the tap than the nearest one are ignored. */
const STACK_PX = 10;

const worldsByList = new WeakMap<readonly Marker[], XY[]>();

export function worldsOf(markers: readonly Marker[]): XY[] {
  let worlds = worldsByList.get(markers);
  if (!worlds) worldsByList.set(markers, (worlds = markers.map(toWorld)));
  return worlds;
}

/** The indexes in `shownSet.markers` of the shown markers within a square around a position. */
export function shownAround(shownSet: ShownSet, place: LatLon, zoom: number, reachPx: number): number[] {
  const { shown } = shownSet;
  const worlds = worldsOf(shownSet.markers);
  const { x, y } = toWorld(place);
  const reach = reachPx / worldWidth(zoom);
  const found: number[] = [];
  for (let index = 0; index < worlds.length; index++) {
    if (shown[index] === 0) continue;
    const world = worlds[index];
    const east = world.x > x ? world.x - x : x - world.x;
    if (world.y >= y - reach && world.y <= y + reach && (east <= reach || east >= 1 - reach))
      found.push(index);
  }
  return found;
}

function shownNear(
  shownSets: ShownSets,
  viewport: Viewport,
  at: XY,
  reachPx: number,
): (XY & { marker: Marker })[] {
  return MARKER_KINDS.flatMap((kind) =>
    shownAround(shownSets[kind], toPlace(viewport, at), viewport.zoom, reachPx).map((index) => {
      const marker = shownSets[kind].markers[index];
      return { marker, ...toScreen(viewport, marker) };
    }),
  );
}

/** Nearest first. More than one where they are stacked. */
export function markersAt(shownSets: ShownSets, viewport: Viewport, at: XY): Marker[] {
  const near = shownNear(shownSets, viewport, at, REACH_PX)
    .map(({ marker, x, y }) => ({ marker, awayPx: Math.hypot(x - at.x, y - at.y) }))
    .sort((a, b) => a.awayPx - b.awayPx);
  return near
    .filter(({ awayPx }) => awayPx <= Math.min(REACH_PX, near[0].awayPx + STACK_PX))
    .map(({ marker }) => marker);
}

/** The corners may be any two opposite ones. */
export function markersInBox(shownSets: ShownSets, viewport: Viewport, from: XY, to: XY): Marker[] {
  const middle = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
  const half = { x: Math.abs(to.x - middle.x), y: Math.abs(to.y - middle.y) };
  return shownNear(shownSets, viewport, middle, Math.hypot(half.x, half.y))
    .filter(({ x, y }) => Math.abs(x - middle.x) <= half.x && Math.abs(y - middle.y) <= half.y)
    .map(({ marker }) => marker);
}

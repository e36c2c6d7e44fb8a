// The shown markers near the screen, in screen points from its centre.
import type { ShownSet } from '@/visibility/shownSet';
import type { Marker } from '@/visibility/view';

import { styleFinder } from '../markers/markerFeatures';
import { markerRadiusPx } from '../markers/markerLayers';
import { shownAround, worldsOf } from '../markers/picking';
import { type CameraGoal, type MapSize, toWorld, turned, worldWidth } from '../viewport';
import type { Disc } from './textPlacer';

/** With more markers than this around the screen, each cell of a grid annotates one. */
const MAX_WITHOUT_THINNING = 150;
const CELL_PX = 72;
/** Labels reach this far past the corners, so that a drag finds them there. */
const MARGIN_PX = 60;

export interface AnnotatedArea extends CameraGoal, MapSize {
  /** The direction that is up the screen. Text stays upright, so its sides are the screen's. */
  upDeg: number;
}

export interface Spot extends Disc {
  marker: Marker;
  /** In the shown set's markers. */
  place: number;
  /** Of a grid that is fixed to the ground, so that the same markers keep their labels as the map is dragged. */
  cell: number;
}

/** How far from the centre to annotate. */
export function reachPxOf({ width, height }: MapSize): number {
  return Math.hypot(width, height) / 2 + MARGIN_PX;
}

export function spotsOf(shownSet: ShownSet, area: AnnotatedArea): Spot[] {
  const { centre, zoom, upDeg } = area;
  const worlds = worldsOf(shownSet.markers);
  const styleOf = styleFinder(shownSet.reach.source);
  const middle = toWorld(centre);
  const east = turned({ x: worldWidth(zoom), y: 0 }, -upDeg);
  const cells = Math.ceil(worldWidth(Math.round(zoom * 2) / 2) / CELL_PX);
  return shownAround(shownSet, centre, zoom, reachPxOf(area)).map((place) => {
    const marker = shownSet.markers[place];
    const world = worlds[place];
    const across = world.x - middle.x - Math.round(world.x - middle.x);
    const down = world.y - middle.y;
    return {
      marker,
      place,
      x: across * east.x - down * east.y,
      y: across * east.y + down * east.x,
      radiusPx: markerRadiusPx(styleOf(marker)),
      cell: Math.floor(world.y * cells) * cells + Math.floor(world.x * cells),
    };
  });
}

/** Those that have something to draw. Of too many, only the first in each cell. */
export function thinned(spots: readonly Spot[], draws: (spot: Spot) => boolean): Spot[] {
  if (spots.length <= MAX_WITHOUT_THINNING) return spots.filter(draws);
  const taken = new Set<number>();
  return spots.filter((spot) => !taken.has(spot.cell) && draws(spot) && taken.add(spot.cell));
}
